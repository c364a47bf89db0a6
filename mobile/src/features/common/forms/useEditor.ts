import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { router, type Href } from 'expo-router';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod/v3';
import { navigateBack } from '../navigation';
import { useReportFailure } from '../toasts';

/** A form on its own screen. `Input` is what the fields hold, and `Output` is the parsed result. */
export interface Editor<Input extends FieldValues, Output> {
  /** Read it with `useWatch` and `useFormState`; React Compiler memoizes `watch` and `formState`. */
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates, then calls `onValid`. It does nothing during another submit or after `close`. */
  submit(onValid: (values: Output) => void | Promise<void>): void;
  /** Leaves without the question about unsaved changes: back, or on to `nextHref`. */
  close(nextHref?: Href): void;
  isClosing(): boolean;
}

export function useEditor<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<Input>,
): Editor<Input, Output> {
  const reportFailure = useReportFailure();
  const isSubmittingRef = useRef(false);
  const isClosingRef = useRef(false);
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  return {
    form,
    submit(onValid) {
      if (isSubmittingRef.current || isClosingRef.current) return;
      isSubmittingRef.current = true;
      form
        .handleSubmit((values) => {
          Keyboard.dismiss();
          return onValid(values);
        })()
        .catch(reportFailure)
        .finally(() => {
          isSubmittingRef.current = false;
        });
    },
    close(nextHref) {
      if (isClosingRef.current) return;
      isClosingRef.current = true;
      if (nextHref) router.replace(nextHref);
      else navigateBack();
    },
    isClosing: () => isClosingRef.current,
  };
}

import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { Button, IconButton } from '@/design/Button';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';
import { StackScreen } from '../StackScreen';
import { DiscardGuard } from './DiscardGuard';
import type { Editor } from './useEditor';

interface EditorScreenProps<Input extends FieldValues, Output> {
  editor: Editor<Input, Output>;
  title: string;
  submitLabel: string;
  /** Saves, and calls `editor.close()` if the save succeeded. */
  onSubmit: (values: Output) => void | Promise<void>;
  /** Adds a delete button to the header. */
  deleteAction?: { label: string; onPress: () => void };
  /** Shown in the header when there is no `deleteAction`. */
  headerAction?: ReactNode;
  /** Pinned above the submit button: a warning or a second button. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Provides the form to the fields inside it, which find their value by `name`. */
export function EditorScreen<Input extends FieldValues, Output>({
  editor,
  title,
  submitLabel,
  onSubmit,
  deleteAction,
  headerAction,
  footer,
  children,
}: EditorScreenProps<Input, Output>): ReactElement {
  const { t } = useI18n();
  const { isDirty, errors } = useFormState({ control: editor.form.control });

  const deleteButton = deleteAction && (
    <IconButton
      icon={Trash}
      color="error"
      accessibilityLabel={deleteAction.label}
      onPress={() => !editor.isClosing() && deleteAction.onPress()}
    />
  );

  const pinnedContent = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="captionStrong" color="error" align="center">
          {t('common.validation.checkFields')}
        </Text>
      )}
      {footer}
      <Button label={submitLabel} onPress={() => editor.submit(onSubmit)} />
    </>
  );

  return (
    <FormProvider {...editor.form}>
      <StackScreen title={title} headerAction={deleteButton ?? headerAction} footer={pinnedContent}>
        {children}
      </StackScreen>
      <DiscardGuard hasChanges={isDirty} isClosing={editor.isClosing} />
    </FormProvider>
  );
}

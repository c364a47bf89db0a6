import type { RefCallback } from 'react';
import { useController } from 'react-hook-form';

interface BoundField<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  /** Lets a failed submit focus the first invalid input. */
  inputRef: RefCallback<{ focus: () => void }>;
}

/** Binds a control to the field `name` of the enclosing `EditorScreen`. */
export function useField<Value>(name: string): BoundField<Value> {
  const { field, fieldState } = useController({ name });
  const { value, onChange, ref: inputRef } = field;
  return { value, onChange, inputRef, error: fieldState.error?.message };
}

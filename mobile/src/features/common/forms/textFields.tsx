import type { ReactElement } from 'react';
import { NoteCard } from '@/design/NoteCard';
import { TextField, type TextFieldProps } from '@/design/TextField';
import { useI18n } from '@/i18n/useI18n';
import { DecimalInput } from './DecimalInput';
import { useField } from './useField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'> {
  name: string;
}

export function FormTextField({ name, ...props }: FormTextFieldProps): ReactElement {
  const { value, onChange, error, inputRef } = useField<string>(name);
  return (
    <TextField {...props} ref={inputRef} value={value} onChangeText={onChange} error={error} />
  );
}

/** Holds the typed text; the form's schema parses it. Prefill it with `formatInput`. */
export function FormDecimalField({ name, ...props }: FormTextFieldProps): ReactElement {
  const { value, onChange, error, inputRef } = useField<string>(name);
  return (
    <DecimalInput {...props} ref={inputRef} value={value} onChangeText={onChange} error={error} />
  );
}

export function FormNoteCard({ name = 'note' }: { name?: string }): ReactElement {
  const { t } = useI18n();
  const { value, onChange, error, inputRef } = useField<string>(name);
  return (
    <NoteCard
      ref={inputRef}
      label={t('common.note')}
      placeholder={t('common.notePlaceholder')}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

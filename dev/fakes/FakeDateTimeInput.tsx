import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { DateTimeInputProps } from '@/services/dateTimeInput/DateTimeInputProps';
import { formatDateTimeText, parseDateTimeText } from './dateTimeText';

/**
 * A text field that takes `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm` and then closes, like
 * Android's dialog. It ignores `minimumDate` and `maximumDate`, so tests can reach validation.
 */
export function FakeDateTimeInput({
  mode,
  value,
  accessibilityLabel,
  onChange,
  onClose,
}: DateTimeInputProps): ReactNode {
  function submitText(text: string): void {
    const parsedValue = parseDateTimeText(text, value);
    if (!parsedValue) throw new Error(`"${text}" is not YYYY-MM-DD, HH:mm or YYYY-MM-DDTHH:mm`);
    onChange(parsedValue);
    onClose();
  }

  return (
    <TextInput
      testID="dateTimeInput"
      accessibilityLabel={accessibilityLabel}
      defaultValue={formatDateTimeText(value, mode)}
      onChangeText={submitText}
    />
  );
}

import type { CSSProperties, ReactNode } from 'react';
import { fontFamily } from '@/design/tokens';
import type { DateTimeInputProps } from '@/services/dateTimeInput/DateTimeInputProps';
import { formatDateTimeText, parseDateTimeText } from '../fakes/dateTimeText';

export function BrowserDateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  accentColor,
  onChange,
  renderSheet,
}: DateTimeInputProps): ReactNode {
  function submitText(text: string): void {
    const parsedValue = parseDateTimeText(text, value);
    if (parsedValue) onChange(parsedValue);
  }

  return renderSheet(
    <input
      data-testid="dateTimeInput"
      aria-label={accessibilityLabel}
      type={mode === 'datetime' ? 'datetime-local' : mode}
      defaultValue={formatDateTimeText(value, mode)}
      min={minimumDate && formatDateTimeText(minimumDate, mode)}
      max={maximumDate && formatDateTimeText(maximumDate, mode)}
      onChange={(event) => submitText(event.target.value)}
      style={{ ...inputStyle, borderColor: accentColor }}
    />,
  );
}

const inputStyle: CSSProperties = {
  padding: 16,
  borderWidth: 1.5,
  borderStyle: 'solid',
  borderRadius: 14,
  background: 'transparent',
  fontFamily: fontFamily.semibold,
  fontSize: 18,
};

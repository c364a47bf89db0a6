import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import {
  getRecordedDate,
  getRecordedTime,
  toInstant,
  toLocalDate,
  toRecordedDateTime,
  toTimeOfDay,
  type LocalDate,
  type RecordedDateTime,
  type TimeOfDay,
} from '@/core/calendar';
import { PickerField, type FieldProps } from '@/design/Field';
import type { DateStyle } from '@/i18n/createDateFormatter';
import { useI18n } from '@/i18n/useI18n';
import { useToday } from '../clock';
import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';
import { useField } from './useField';

interface FormDateFieldProps extends Omit<FieldProps, 'error'> {
  name: string;
}

/** Midday exists on every date, whatever daylight saving does. */
const MIDDAY = '12:00';

/** Holds a `LocalDate`, or `null`, for which it shows `emptyText`. */
export function FormDateField({
  name,
  minDate,
  maxDate,
  dateStyle,
  emptyText = '',
  ...field
}: FormDateFieldProps & {
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Without it, the field shows "Today", "Yesterday" or a short date. */
  dateStyle?: DateStyle;
  emptyText?: string;
}): ReactElement {
  const { formatDate, formatDay } = useI18n();
  const today = useToday();
  const { value, onChange, error } = useField<LocalDate | null>(name);
  const formatValue = (date: LocalDate) =>
    dateStyle ? formatDate(date, dateStyle, today) : formatDay(date, today);
  const initialDate = minDate && minDate > today ? minDate : today;

  return (
    <PickerButton
      field={{ ...field, error, valueText: value === null ? emptyText : formatValue(value) }}
      mode="date"
      value={toInstant(value ?? initialDate, MIDDAY)}
      minimumDate={minDate ? toInstant(minDate, '00:00') : undefined}
      maximumDate={maxDate ? toInstant(maxDate, '23:59') : undefined}
      onChange={(instant) => onChange(toLocalDate(instant))}
    />
  );
}

/** Holds a `TimeOfDay`. */
export function FormTimeField({ name, ...field }: FormDateFieldProps): ReactElement {
  const { formatTime } = useI18n();
  const { value, onChange, error } = useField<TimeOfDay>(name);
  return (
    <PickerButton
      field={{ ...field, error, valueText: formatTime(value) }}
      mode="time"
      value={toInstant(DATE_WITHOUT_CLOCK_CHANGE, value)}
      onChange={(instant) => onChange(toTimeOfDay(instant))}
    />
  );
}

/** On a day when daylight saving starts, a time in the gap could not be picked. */
const DATE_WITHOUT_CLOCK_CHANGE = '2024-06-15';

/** Holds a `RecordedDateTime` up to the end of today. */
export function FormDateTimeField({ name, ...field }: FormDateFieldProps): ReactElement {
  const { formatDateTime } = useI18n();
  const today = useToday();
  const { value, onChange, error } = useField<RecordedDateTime>(name);
  const wallClockInstant = toInstant(getRecordedDate(value), getRecordedTime(value));

  function changeDateTime(instant: Date): void {
    // An entry recorded in another time zone keeps its offset unless its time really changes.
    if (instant.getTime() !== wallClockInstant.getTime()) onChange(toRecordedDateTime(instant));
  }

  return (
    <PickerButton
      field={{ ...field, error, valueText: formatDateTime(value, today) }}
      mode="datetime"
      value={wallClockInstant}
      maximumDate={toInstant(today, '23:59')}
      onChange={changeDateTime}
    />
  );
}

interface PickerButtonProps extends Omit<DateTimePickerProps, 'title' | 'onClose'> {
  field: FieldProps & { valueText: string };
}

function PickerButton({ field, ...picker }: PickerButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PickerField {...field} onPress={openPicker} />
      {isOpen && (
        <DateTimePicker {...picker} title={field.label} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

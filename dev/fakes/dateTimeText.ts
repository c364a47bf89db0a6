import { toInstant, toLocalDate, toTimeOfDay } from '@/core/calendar';
import type { DateTimeInputProps } from '@/services/dateTimeInput/DateTimeInputProps';

const DATE_TIME_PATTERN = /^(?:(\d{4}-\d\d-\d\d)(?:T|$))?(\d\d:\d\d)?$/;

/** Returns `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`, the formats of HTML inputs. */
export function formatDateTimeText(value: Date, mode: DateTimeInputProps['mode']): string {
  if (mode === 'date') return toLocalDate(value);
  if (mode === 'time') return toTimeOfDay(value);
  return `${toLocalDate(value)}T${toTimeOfDay(value)}`;
}

/** The part that `text` omits comes from `baseValue`. Returns `null` for any other format. */
export function parseDateTimeText(text: string, baseValue: Date): Date | null {
  const [, date, timeOfDay] = DATE_TIME_PATTERN.exec(text) ?? [];
  if (!date && !timeOfDay) return null;
  return toInstant(date ?? toLocalDate(baseValue), timeOfDay ?? toTimeOfDay(baseValue));
}

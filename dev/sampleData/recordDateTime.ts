import { addMinutes } from 'date-fns/addMinutes';
import {
  toInstant,
  toRecordedDateTime,
  type LocalDate,
  type RecordedDateTime,
  type TimeOfDay,
} from '@/core/calendar';

export function recordDateTime(
  date: LocalDate,
  timeOfDay: TimeOfDay,
  delayMinutes = 0,
): RecordedDateTime {
  return toRecordedDateTime(addMinutes(toInstant(date, timeOfDay), Math.round(delayMinutes)));
}

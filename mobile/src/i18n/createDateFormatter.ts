import {
  addDays,
  countDaysBetween,
  getRecordedDate,
  getRecordedTime,
  type LocalDate,
  type RecordedDateTime,
  type TimeOfDay,
} from '@/core/calendar';
import type { Translate } from './catalogTypes';

const DATE_STYLES = {
  /** Jan 11 */
  short: { month: 'short', day: 'numeric' },
  /** Mon, Jan 11 */
  shortWithWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Monday, January 11 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 11, 2027 */
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Jan 2027 */
  monthWithYear: { year: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  uses24HourClock: boolean;
  /** Given `today`, a date in another year also shows its year. */
  formatDate(date: LocalDate, style: DateStyle, today?: LocalDate): string;
  formatTime(timeOfDay: TimeOfDay): string;
  /** `weekday` is 0 (Sunday) to 6. */
  formatWeekday(weekday: number, width: 'narrow' | 'short' | 'long'): string;
  /** "Today", "Yesterday", "Tomorrow", or else the date in `style`. */
  formatDay(date: LocalDate, today: LocalDate, style?: DateStyle): string;
  /** "Today", "Yesterday", "Tomorrow", "3 days ago" or "In 3 days". */
  formatDayDistance(date: LocalDate, today: LocalDate): string;
  /** "Today, 9:41 AM", in the wall-clock time at which it was recorded. */
  formatDateTime(dateTime: RecordedDateTime, today: LocalDate, style?: DateStyle): string;
}

const A_SUNDAY = '2023-01-01';

export function createDateFormatter(
  t: Translate,
  localeTag: string,
  deviceUses24HourClock: boolean | null,
): DateFormatter {
  // Constructing an Intl formatter is slow on Hermes.
  const formats = new Map<string, Intl.DateTimeFormat>();
  const uses24HourClock =
    deviceUses24HourClock ??
    !new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions().hour12;

  /** Formats wall-clock fields as they are: both the parse and the format use UTC. */
  function formatFields(date: LocalDate, time: TimeOfDay, options: Intl.DateTimeFormatOptions) {
    const key = JSON.stringify(options);
    const format =
      formats.get(key) ?? new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
    formats.set(key, format);
    return format.format(new Date(`${date}T${time}:00Z`));
  }

  function formatDate(date: LocalDate, style: DateStyle, today = date): string {
    const isOtherYear = date.slice(0, 4) !== today.slice(0, 4);
    const options = DATE_STYLES[style];
    return formatFields(date, '00:00', isOtherYear ? { ...options, year: 'numeric' } : options);
  }

  function formatTime(timeOfDay: TimeOfDay): string {
    const hourCycle = uses24HourClock ? 'h23' : 'h12';
    return formatFields(A_SUNDAY, timeOfDay, { hour: 'numeric', minute: '2-digit', hourCycle });
  }

  function findDayName(dayCount: number): string | null {
    if (dayCount === 0) return t('common.today');
    if (dayCount === -1) return t('common.yesterday');
    return dayCount === 1 ? t('common.tomorrow') : null;
  }

  function formatDay(date: LocalDate, today: LocalDate, style: DateStyle = 'short'): string {
    return findDayName(countDaysBetween(today, date)) ?? formatDate(date, style, today);
  }

  return {
    uses24HourClock,
    formatDate,
    formatTime,
    formatDay,
    formatWeekday: (weekday, width) =>
      formatFields(addDays(A_SUNDAY, weekday), '00:00', { weekday: width }),
    formatDayDistance: (date, today) => {
      const dayCount = countDaysBetween(today, date);
      const key = dayCount < 0 ? 'common.daysAgo' : 'common.inDays';
      return findDayName(dayCount) ?? t(key, { count: Math.abs(dayCount) });
    },
    formatDateTime: (dateTime, today, style) =>
      t('common.dayAndTime', {
        day: formatDay(getRecordedDate(dateTime), today, style),
        time: formatTime(getRecordedTime(dateTime)),
      }),
  };
}

import { formatISO } from 'date-fns/formatISO';

/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;
/**
 * ISO 8601 with the UTC offset at the time of recording, such as `2027-01-11T21:00:00+01:00`.
 * String order is wall-clock order; `new Date(value)` gives the instant.
 */
export type RecordedDateTime = string;

/** Both ends are inclusive. */
export interface DateRange {
  fromDate: LocalDate;
  toDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

const EPOCH_WEEKDAY = 4;

/** Counts days from 1970-01-01. A date-only ISO string parses as UTC, so no zone is involved. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

/** The `dayCount` days up to and including `toDate`. */
export function getRangeEndingOn(toDate: LocalDate, dayCount: number): DateRange {
  return { fromDate: addDays(toDate, 1 - dayCount), toDate };
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 (Sunday) to 6. */
export function getWeekday(date: LocalDate): number {
  return (((toEpochDay(date) + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Records `instant` with the device's current UTC offset. */
export function toRecordedDateTime(instant: Date): RecordedDateTime {
  return formatISO(instant);
}

export function getRecordedDate(dateTime: RecordedDateTime): LocalDate {
  return dateTime.slice(0, 10);
}

export function getRecordedTime(dateTime: RecordedDateTime): TimeOfDay {
  return dateTime.slice(11, 16);
}

/** The date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** The wall-clock time of `instant` in the device's time zone. */
export function toTimeOfDay(instant: Date): TimeOfDay {
  return getRecordedTime(toRecordedDateTime(instant));
}

/**
 * Resolves a wall-clock time in the device's time zone. By ECMAScript's rule, a time skipped by
 * daylight saving moves forward by the gap, and a repeated time resolves to its first instant.
 */
export function toInstant(date: LocalDate, timeOfDay: TimeOfDay): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    getDayOfMonth(date),
    Number(timeOfDay.slice(0, 2)),
    Number(timeOfDay.slice(3, 5)),
  );
}

import { DAYS_PER_WEEK, type LocalDate } from '@/core/calendar';
import type { Schedule } from '@/core/model';
import { getAmountOnDate } from '@/core/occurrences';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { getScheduleStatus } from '@/core/scheduleStatus';
import type { I18n } from '@/i18n/createI18n';

const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const MONDAY_TO_FRIDAY = '1,2,3,4,5';

/** The seven weekdays in the order of the device's calendar. */
export function listWeekdaysFrom(firstWeekday: number): number[] {
  return WEEKDAY_KEYS.map((_, offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}

/** "5 mg · Mondays", with the amount that applies on `today` or on a later start date. */
export function formatSchedule(i18n: I18n, details: ScheduleDetails, today: LocalDate): string {
  return i18n.t('schedules.summary.amountAndDays', {
    amount: formatCurrentAmount(i18n, details, today),
    days: formatDays(i18n, details.schedule),
  });
}

/** One line for all the schedules of a compound. */
export function formatSchedules(
  i18n: I18n,
  schedules: ScheduleDetails[],
  today: LocalDate,
): string {
  const { t } = i18n;
  const statuses = schedules.map(({ schedule }) => getScheduleStatus(schedule, today));
  const running = schedules.filter((_, index) => statuses[index] === 'running');
  const [first] = running;
  if (first === undefined) {
    if (statuses.includes('paused')) return t('schedules.summary.paused');
    return t(statuses.includes('ended') ? 'schedules.summary.ended' : 'schedules.summary.none');
  }

  const summaries = running.map((details) => formatSchedule(i18n, details, today));
  if (running.length > 2) return t('schedules.summary.scheduleCount', { count: running.length });
  if (first.schedule.type === 'daily' && summaries[0] === summaries[1]) {
    const amount = formatCurrentAmount(i18n, first, today);
    return t('schedules.summary.amountAndDays', {
      amount,
      days: t('schedules.summary.twiceDaily'),
    });
  }
  return summaries.join(' + ');
}

function formatCurrentAmount(
  { formatAmount }: I18n,
  { schedule, titrationSteps, compound }: ScheduleDetails,
  today: LocalDate,
): string {
  const date = schedule.startDate > today ? schedule.startDate : today;
  return formatAmount(getAmountOnDate(schedule, titrationSteps, date), compound.unit);
}

function formatDays({ t, formatWeekday, firstWeekday }: I18n, schedule: Schedule): string {
  const { type, weekdays, intervalDays } = schedule;
  if (type === 'everyN') return t('schedules.summary.interval', { count: intervalDays ?? 1 });
  if (type === 'daily' || weekdays.length === DAYS_PER_WEEK) return t('schedules.summary.daily');
  if ([...weekdays].sort().join() === MONDAY_TO_FRIDAY) return t('schedules.summary.weekdays');

  const weekdayKey = WEEKDAY_KEYS.find((_, weekday) => weekdays.includes(weekday));
  if (weekdayKey && weekdays.length === 1) return t(`schedules.summary.weekly.${weekdayKey}`);
  return listWeekdaysFrom(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'short'))
    .join(t('common.listSeparator'));
}

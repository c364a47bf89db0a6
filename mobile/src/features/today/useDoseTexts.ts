import { isOverdue } from '@/core/dueDoses';
import type { ShownDose } from '@/db/todayOverview';
import { useNow, useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';

export interface DoseTexts {
  isOverdue: boolean;
  title: string;
  /** "8:00 AM" */
  time: string;
  /** Like `time` for today's dose; otherwise "Yesterday, 8:00 AM". */
  dayAndTime: string;
  /** Like `time` for today's dose; otherwise "Yesterday". */
  dayOrTime: string;
  site: string | null;
  newStep: string | null;
  recentDose: string | null;
  logLabel: string;
  skipLabel: string;
}

/** The texts that every presentation of a scheduled dose shares. */
export function useDoseTexts(dose: ShownDose): DoseTexts {
  const { t, formatAmount, formatDateTime, formatDay, formatTime } = useI18n();
  const today = useToday();
  const isDoseOverdue = isOverdue(dose, useNow());
  const { compound, date, schedule, suggestedZone, previousStep, recentDoseAt } = dose;
  const name = compound.name;
  const amount = formatAmount(dose.amount, compound.unit);
  const time = formatTime(schedule.timeOfDay);
  const day = formatDay(date, today, 'shortWithWeekday');
  const dayAndTime = date === today ? time : t('common.dayAndTime', { day, time });
  const site = suggestedZone ? t(`common.zones.${suggestedZone}`) : null;
  const newStep = previousStep
    ? t('today.dose.newStep', { amount: formatAmount(previousStep.amount, previousStep.unit) })
    : null;
  const recentDose = recentDoseAt
    ? t('doses.lastDose', { dateTime: formatDateTime(recentDoseAt, today) })
    : null;
  const details = [isDoseOverdue && t('today.dose.overdue'), dayAndTime, site, newStep, recentDose]
    .filter(Boolean)
    .join(t('common.listSeparator'));

  return {
    isOverdue: isDoseOverdue,
    title: t('today.dose.title', { name, amount }),
    time,
    dayAndTime,
    dayOrTime: date === today ? time : day,
    site,
    newStep,
    recentDose,
    logLabel: t('today.dose.logLabel', { name, amount, details }),
    skipLabel: t('today.dose.skipLabel', { name, time: dayAndTime }),
  };
}

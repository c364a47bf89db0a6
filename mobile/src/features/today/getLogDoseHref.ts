import type { Href } from 'expo-router';
import type { ShownDose } from '@/db/todayOverview';

/**
 * Log Dose, linked to the occurrence of `dose` and with its suggested zone selected. With
 * `isBackFill`, a passed dose is dated at its scheduled time instead of now.
 */
export function getLogDoseHref(
  { compound, schedule, date, suggestedZone }: ShownDose,
  { isBackFill = false } = {},
): Href {
  return {
    pathname: '/doses/new',
    params: {
      compoundId: compound.id,
      scheduleId: schedule.id,
      scheduledDate: date,
      ...(suggestedZone && { siteZone: suggestedZone }),
      ...(isBackFill && { backFill: '1' }),
    },
  };
}

import type { Href } from 'expo-router';
import type { ShownDose } from '@/db/todayOverview';

/** Log Dose, linked to the occurrence of `dose` and with its suggested zone selected. */
export function getLogDoseHref({ compound, schedule, date, suggestedZone }: ShownDose): Href {
  const link = { compoundId: compound.id, scheduleId: schedule.id, scheduledDate: date };
  return {
    pathname: '/doses/new',
    params: suggestedZone ? { ...link, siteZone: suggestedZone } : link,
  };
}

import { router } from 'expo-router';
import { use, useEffect, useEffectEvent } from 'react';
import { getReminderIdentifier } from '@/core/reminderPlan';
import { readTodayOverview } from '@/db/todayOverview';
import { LockedContext } from '@/design/LockedContext';
import { useReportFailure } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { getLogDoseHref } from '@/features/today/getLogDoseHref';

/** A tap opens Log Dose if its notification is for one dose that Today shows, and Today otherwise. */
export function useReminderTaps(): void {
  const { database, notifications } = useServices();
  const isLocked = use(LockedContext);
  const reportFailure = useReportFailure();

  function openReminder(identifier: string): void {
    const { dueDoses } = readTodayOverview(database, new Date());
    const dose = dueDoses.find((dueDose) => getReminderIdentifier([dueDose]) === identifier);
    if (dose) {
      // An open form for this occurrence is reused, and one for another is kept below.
      router.push(getLogDoseHref(dose), {
        dangerouslySingular: (_, { scheduleId, scheduledDate }) => `${scheduleId}@${scheduledDate}`,
      });
      return;
    }
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  const onTap = useEffectEvent((identifier: string) => {
    try {
      openReminder(identifier);
    } catch (error) {
      reportFailure(error);
    }
  });

  // The scheduler holds a tap until it has a subscriber, so a tap waits for the unlock.
  useEffect(() => {
    if (isLocked) return;
    return notifications.subscribeToTaps((identifier) => onTap(identifier));
  }, [isLocked, notifications]);
}

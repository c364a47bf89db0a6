import { router } from 'expo-router';
import { useRef } from 'react';
import { skipOccurrence } from '@/db/doseLogs';
import type { ShownDose } from '@/db/todayOverview';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { getLogDoseHref } from './getLogDoseHref';

const DOUBLE_TAP_MILLISECONDS = 500;

export interface DoseActions {
  openLogDose(dose: ShownDose): void;
  skipDose(dose: ShownDose): void;
}

/** Call it once for a whole list, so that its rows share the double-tap guard. */
export function useDoseActions({ isBackFill = false } = {}): DoseActions {
  const { t } = useI18n();
  const { createId } = useServices();
  const mutate = useLogbookMutation();
  const lastSkipTime = useRef(0);

  function skipDose(dose: ShownDose): void {
    const now = new Date();
    // After a skip, the next dose moves under the finger, and a double tap would skip it too.
    if (Math.abs(now.getTime() - lastSkipTime.current) < DOUBLE_TAP_MILLISECONDS) return;
    lastSkipTime.current = now.getTime();
    const { compound, schedule } = dose;
    const skip = { id: createId(), compound, scheduleId: schedule.id, occurrence: dose, now };
    mutate((database) => skipOccurrence(database, skip), {
      message: t('today.dose.skipped', { name: compound.name }),
    });
  }

  return { openLogDose: (dose) => router.navigate(getLogDoseHref(dose, { isBackFill })), skipDose };
}

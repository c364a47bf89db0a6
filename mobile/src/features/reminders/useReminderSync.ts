import { useMutation, useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnLogbookChange } from '@/features/common/logbookChanges';
import { logError } from '@/features/common/logError';
import { useOnForeground } from '@/features/common/useOnForeground';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { createReminderApplier } from './createReminderApplier';
import { createReminderTexts } from './createReminderTexts';
import { useReminderPermission } from './useReminderPermission';

const SYNC_MUTATION_KEY = ['reminderSync'];

/** Applies the plan on launch, on foreground, after a write, and when language or permission change. */
export function useReminderSync(): void {
  const { database, notifications } = useServices();
  const i18n = useI18n();
  const { data: permission, isPending, refetch: refetchPermission } = useReminderPermission();
  const [applyReminders] = useState(() => createReminderApplier(database, notifications));
  const { mutate } = useMutation({
    mutationKey: SYNC_MUTATION_KEY,
    mutationFn: applyReminders,
    onError: logError,
  });

  useEffect(() => {
    if (!isPending) mutate(createReminderTexts(i18n));
  }, [mutate, i18n, permission, isPending]);

  useOnLogbookChange(() => mutate(createReminderTexts(i18n)));

  useOnForeground(() => {
    void refetchPermission();
    mutate(createReminderTexts(i18n));
  });
}

/** Today shows this as a banner: a toast would replace the Undo of the write that caused the run. */
export function useHasReminderSyncFailed(): boolean {
  const statuses = useMutationState({
    filters: { mutationKey: SYNC_MUTATION_KEY },
    select: ({ state }) => state.status,
  });
  return statuses.at(-1) === 'error';
}

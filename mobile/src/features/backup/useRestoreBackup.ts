import { router } from 'expo-router';
import { toLocalDate } from '@/core/calendar';
import type { ReportProgress } from '@/core/progress';
import { useNotifyLogbookChanged } from '@/features/common/logbookChanges';
import { logError } from '@/features/common/logError';
import { useShowToast } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { useRequestReminderPermission } from '@/features/reminders/useReminderPermission';
import { useI18n } from '@/i18n/useI18n';
import { deleteOrphanedPhotos } from './deleteOrphanedPhotos';
import type { ValidBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

/** Returns the function that restores a backup and opens Today. It rejects if nothing changed. */
export function useRestoreBackup(): (
  backup: ValidBackup,
  reportProgress: ReportProgress,
) => Promise<void> {
  const { t } = useI18n();
  const services = useServices();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  const requestReminderPermission = useRequestReminderPermission();
  const showToast = useShowToast();

  return async (backup, reportProgress) => {
    await restoreBackup(services, backup, toLocalDate(new Date()), reportProgress);
    deleteOrphanedPhotos(services);
    notifyLogbookChanged();
    services.playSaveHaptic().catch(logError);
    showToast({ message: t('backup.restore.done') });
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    // A new phone has not been asked yet, and would otherwise stay silent.
    const { schedules } = backup.document.tables;
    if (schedules.some(({ active, remindersOn }) => active && remindersOn)) {
      await requestReminderPermission();
    }
  };
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useReportFailure } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import type { NotificationPermission } from '@/services/notifications/NotificationScheduler';

const PERMISSION_QUERY_KEY = ['reminderPermission'];

/** `ReminderSync` reads it again on foreground, since it can change in the system settings. */
export function useReminderPermission(): UseQueryResult<NotificationPermission> {
  const { notifications } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => notifications.getPermission() });
}

/**
 * Returns the function to call when a reminder is switched on. The system shows its prompt only
 * while the permission is undetermined. The function reports its own failure and never rejects.
 */
export function useRequestReminderPermission(): () => Promise<void> {
  const { notifications } = useServices();
  const { t } = useI18n();
  const queryClient = useQueryClient();
  const reportFailure = useReportFailure();
  return () =>
    notifications.requestPermission(t('reminders.channelName')).then((permission) => {
      queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
    }, reportFailure);
}

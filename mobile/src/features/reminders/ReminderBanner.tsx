import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '@/design/Notice';
import { useNotifyLogbookChanged } from '@/features/common/logbookChanges';
import { useReportFailure } from '@/features/common/toasts';
import { useServices } from '@/features/common/useServices';
import { useI18n } from '@/i18n/useI18n';
import { useReminderPermission, useRequestReminderPermission } from './useReminderPermission';
import { useHasReminderSyncFailed } from './useReminderSync';

interface ReminderBannerProps {
  /** A missing permission matters only while a schedule has reminders on. */
  needsPermission: boolean;
}

/** Says why reminders will not arrive, with the action that fixes it. Otherwise renders nothing. */
export function ReminderBanner({ needsPermission }: ReminderBannerProps): ReactElement | null {
  const { t } = useI18n();
  const { openSystemSettings } = useServices();
  const { data: permission = 'granted' } = useReminderPermission();
  const hasSyncFailed = useHasReminderSyncFailed();
  const requestPermission = useRequestReminderPermission();
  const notifyLogbookChanged = useNotifyLogbookChanged();
  const reportFailure = useReportFailure();
  const lacksPermission = needsPermission && permission !== 'granted';
  if (!lacksPermission && !hasSyncFailed) return null;

  const cause = lacksPermission ? permission : 'failed';
  const actions = {
    denied: () => openSystemSettings().catch(reportFailure),
    undetermined: requestPermission,
    // Every logbook change applies the plan again.
    failed: notifyLogbookChanged,
  };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t(`reminders.banner.${cause}.title`)}
      message={t(`reminders.banner.${cause}.message`)}
      action={{ label: t(`reminders.banner.${cause}.action`), onPress: actions[cause] }}
    />
  );
}

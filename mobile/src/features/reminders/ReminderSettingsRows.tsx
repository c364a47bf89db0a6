import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { Divider } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { SwitchRow } from '@/design/SwitchRow';
import { useReportFailure } from '@/features/common/toasts';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';

export function ReminderSettingsRows(): ReactElement {
  const { t } = useI18n();
  const { openExactAlarmSettings } = useServices().notifications;
  const { showReminderDetails } = useSettings();
  const updateSettings = useUpdateSettings();
  const reportFailure = useReportFailure();
  return (
    <>
      <SwitchRow
        title={t('reminders.settings.detailsTitle')}
        subtitle={t('reminders.settings.detailsHint')}
        leading={<IconTile icon={Bell} size="small" />}
        value={showReminderDetails}
        onChange={(value) => updateSettings({ showReminderDetails: value })}
      />
      {openExactAlarmSettings && (
        <>
          <Divider />
          <ItemRow
            title={t('reminders.settings.exactAlarmsTitle')}
            subtitle={t('reminders.settings.exactAlarmsHint')}
            leading={<IconTile icon={AlarmClock} size="small" />}
            onPress={() => openExactAlarmSettings().catch(reportFailure)}
          />
        </>
      )}
    </>
  );
}

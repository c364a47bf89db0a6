import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Notice } from '@/design/Notice';
import { SwitchRow } from '@/design/SwitchRow';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useReportFailure } from '@/features/common/toasts';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useSettings } from '@/features/common/useSettings';
import { PRO_FEATURES } from '@/features/pro/proFeatures';
import { useI18n } from '@/i18n/useI18n';
import type { HealthClient } from '@/services/health/HealthClient';
import { requestSync } from './syncRequests';
import { useSyncStatus } from './useSyncStatus';

export function HealthSyncControls({ health }: { health: HealthClient }): ReactElement {
  const { t } = useI18n();
  const { healthSyncOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const reportFailure = useReportFailure();
  const status = useSyncStatus();
  const permissionRequest = useMutation({
    mutationFn: () => health.requestPermission(),
    onSuccess: (isGranted) => {
      // With no `lastHealthSync`, the next sync reads all of Health.
      if (isGranted) updateSettings({ healthSyncOn: true, lastHealthSync: null });
    },
    onError: (error) => reportFailure(error),
  });
  const isDenied = status.state === 'denied' || permissionRequest.data === false;
  const { icon, color } = PRO_FEATURES.health;

  function switchSync(isOn: boolean): void {
    if (isOn) permissionRequest.mutate();
    else updateSettings({ healthSyncOn: false });
  }

  return (
    <>
      <Card
        style={{ paddingTop: spacing.xs, paddingBottom: healthSyncOn ? spacing.lg : spacing.xs }}
      >
        <SwitchRow
          title={t('health.switch')}
          subtitle={status.text}
          leading={<IconTile icon={icon} color={color} />}
          value={healthSyncOn}
          disabled={permissionRequest.isPending}
          onChange={switchSync}
        />
        {status.state === 'failed' && <Notice tone="warning" message={t('health.failed')} />}
        {healthSyncOn && (
          <>
            <Button
              label={t('health.syncNow')}
              icon={RefreshCw}
              variant="secondary"
              size="small"
              isBusy={status.state === 'syncing'}
              onPress={() => requestSync({ readsAllSamples: true })}
            />
            <Text variant="caption" color="secondaryText">
              {t('health.readHint')}
            </Text>
          </>
        )}
      </Card>
      {isDenied && (
        <Notice tone="warning" title={t('health.deniedTitle')} message={t('health.denied')} />
      )}
    </>
  );
}

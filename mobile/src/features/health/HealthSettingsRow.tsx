import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Pill } from '@/design/Pill';
import { useHasPro } from '@/features/common/useProAccess';
import { useServices } from '@/features/common/useServices';
import { PRO_FEATURES } from '@/features/pro/proFeatures';
import { useI18n } from '@/i18n/useI18n';
import { useSyncStatus } from './useSyncStatus';

/** Renders nothing where Apple Health does not exist. */
export function HealthSettingsRow(): ReactElement | null {
  const { t } = useI18n();
  const { health } = useServices();
  const hasPro = useHasPro();
  const status = useSyncStatus();
  if (!health) return null;

  const { icon, href } = PRO_FEATURES.health;
  return (
    <ItemRow
      title={t('health.title')}
      subtitle={hasPro ? status.text : t('pro.features.health.summary')}
      leading={<IconTile icon={icon} size="small" />}
      badge={hasPro ? undefined : <Pill label={t('common.pro')} />}
      onPress={() => router.navigate(href)}
    />
  );
}

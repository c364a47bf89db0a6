import { router } from 'expo-router';
import Gem from 'lucide-react-native/icons/gem';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Pill } from '@/design/Pill';
import { useHasPro } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { useRestorePurchases } from './entitlementHooks';
import { usePlanStatusText } from './usePlanStatusText';

export function PlanSettingsRows(): ReactElement {
  const { t } = useI18n();
  const hasPro = useHasPro();
  const statusText = usePlanStatusText();
  const { restore, isRestoring } = useRestorePurchases();
  return (
    <View>
      <ItemRow
        title={t('pro.name')}
        subtitle={statusText}
        leading={<IconTile icon={Gem} size="small" />}
        badge={hasPro ? undefined : <Pill label={t('pro.status.upgrade')} />}
        onPress={() => router.navigate('/paywall')}
      />
      <Divider />
      <ItemRow
        title={t('pro.restore.title')}
        subtitle={isRestoring ? t('pro.restore.checking') : undefined}
        leading={<IconTile icon={RefreshCw} size="small" />}
        trailing={null}
        disabled={isRestoring}
        onPress={restore}
      />
    </View>
  );
}

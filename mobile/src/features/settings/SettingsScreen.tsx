import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandMark } from '@/design/BrandMark';
import { CardList } from '@/design/Card';
import { GroupHeading } from '@/design/Heading';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { BackupCard } from '@/features/backup/BackupCard';
import { TabScreen } from '@/features/common/TabScreen';
import { useServices } from '@/features/common/useServices';
import { DeleteAllRow } from '@/features/deleteAll/DeleteAllRow';
import { RotationWindowRow } from '@/features/doses/RotationWindowRow';
import { CsvExportRow } from '@/features/export/CsvExportRow';
import { HealthSettingsRow } from '@/features/health/HealthSettingsRow';
import { InsightsConsentRow } from '@/features/insights/InsightsConsentRow';
import { LockSettingsRow } from '@/features/lock/LockSettingsRow';
import { PlanSettingsRows } from '@/features/pro/PlanSettingsRows';
import { ReminderSettingsRows } from '@/features/reminders/ReminderSettingsRows';
import { WeightUnitRow } from '@/features/weight/WeightUnitRow';
import { useI18n } from '@/i18n/useI18n';

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const { health } = useServices();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <BackupCard />
      <CardList>
        <ItemRow
          title={t('backup.restore.title')}
          subtitle={t('backup.restore.rowHint')}
          leading={<IconTile icon={ArchiveRestore} size="small" />}
          onPress={() => router.navigate('/restore')}
        />
        <CsvExportRow />
      </CardList>
      <SettingsGroup title={t('settings.groups.privacy')}>
        <LockSettingsRow />
        <InsightsConsentRow />
        <ItemRow
          title={t('settings.privacy.rowTitle')}
          leading={<IconTile icon={EyeOff} size="small" />}
          onPress={() => router.navigate('/settings/privacy')}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.logging')}>
        <RotationWindowRow />
        <WeightUnitRow />
        {health && <HealthSettingsRow />}
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.reminders')}>
        <ReminderSettingsRows />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.plan')}>
        <PlanSettingsRows />
      </SettingsGroup>
      <SettingsGroup title={t('settings.groups.about')}>
        <ItemRow
          title={t('settings.language.title')}
          subtitle={t('settings.language.hint')}
          detail={t('settings.language.name')}
          leading={<IconTile icon={Languages} size="small" />}
        />
        <ItemRow
          title={t('settings.disclaimer.title')}
          subtitle={t('onboarding.disclaimer.title')}
          leading={<IconTile icon={Info} size="small" />}
          onPress={() => router.navigate('/settings/disclaimer')}
        />
      </SettingsGroup>
      <CardList>
        <DeleteAllRow />
      </CardList>
      <VersionFooter />
    </TabScreen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <>
      <GroupHeading title={title} />
      <CardList>{children}</CardList>
    </>
  );
}

function VersionFooter(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  const { appVersion } = useServices();
  return (
    <Column gap="xs" align="center" style={styles.footer}>
      <BrandMark size={36} color={colors.accent} />
      <Text variant="captionStrong">{t('settings.version', { version: appVersion })}</Text>
      <Text variant="caption" color="secondaryText" align="center">
        {t('settings.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg },
});

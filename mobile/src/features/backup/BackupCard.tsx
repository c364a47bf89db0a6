import { LinearGradient } from 'expo-linear-gradient';
import Share from 'lucide-react-native/icons/share';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRecordedDate, toRecordedDateTime } from '@/core/calendar';
import { Button } from '@/design/Button';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { ShareFileSheet } from '@/features/archive/ShareFileSheet';
import { useToday } from '@/features/common/clock';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useServices } from '@/features/common/useServices';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { describeBackupError } from './describeBackupError';
import { writeBackup } from './writeBackup';

export function BackupCard(): ReactElement {
  const i18n = useI18n();
  const { t, formatDay } = i18n;
  const { colors, isDark } = useTheme();
  const services = useServices();
  const today = useToday();
  const { lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const title = lastBackupAt
    ? t('backup.card.lastTitle', { date: formatDay(getRecordedDate(lastBackupAt), today) })
    : t('backup.card.neverTitle');

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={styles.card}
    >
      <Row align="flex-start">
        <IconTile icon={lastBackupAt ? ShieldCheck : ShieldAlert} color="onGradient" size="large" />
        <Column gap="xs" fill>
          <Text variant="cardTitle" color="onGradient" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="onGradient">
            {t('backup.card.lostPhoneNote')}
          </Text>
        </Column>
      </Row>
      <Button
        label={t('backup.card.action')}
        icon={Share}
        variant={isDark ? 'primary' : 'secondary'}
        onPress={() => setIsSheetVisible(true)}
      />
      <ShareFileSheet
        isVisible={isSheetVisible}
        title={t('backup.create.title')}
        message={t('backup.create.message')}
        actionLabel={t('backup.create.action')}
        progressLabel={t('backup.create.progress')}
        writeFile={(reportProgress) => writeBackup(services, new Date(), reportProgress)}
        describeError={(error) => describeBackupError(error, i18n)}
        onShared={() => updateSettings({ lastBackupAt: toRecordedDateTime(new Date()) })}
        onClose={() => setIsSheetVisible(false)}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.lg, borderRadius: radius.card },
});

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Column, Row } from '@/design/Layout';
import { ProgressBar } from '@/design/ProgressBar';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useI18n } from '@/i18n/useI18n';

interface TaskProgressProps {
  label: string;
  fraction: number;
}

export function TaskProgress({ label, fraction }: TaskProgressProps): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  useAnnouncement(label);
  return (
    <Column>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Column fill>
          <Text variant="bodyStrong">{label}</Text>
        </Column>
        <Text variant="label" color="secondaryText" aria-hidden>
          {t('backup.percent', { percent: Math.floor(fraction * 100) })}
        </Text>
      </Row>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
    </Column>
  );
}

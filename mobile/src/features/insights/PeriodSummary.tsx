import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InsightsSeries } from '@/core/insightsContract';
import { Column, Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useIsLargeText } from '@/design/useIsLargeText';
import { useI18n } from '@/i18n/useI18n';

const SERIES_NAMES = ['doses', 'checkIns', 'weights', 'labs'] as const;

/** The top of the Generate card: how much an insight would draw on. */
export function PeriodSummary({ series }: { series: InsightsSeries }): ReactElement {
  const { t, formatNumber } = useI18n();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  return (
    <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.summary}>
      <Column gap="xs">
        <Text variant="headline" color="onGradient" role="heading">
          {t('insights.summary.title')}
        </Text>
        <Text color="onGradient">{t('insights.summary.hint')}</Text>
      </Column>
      <Row align="flex-start" wrap>
        {SERIES_NAMES.map((seriesName) => {
          const name = t(`insights.summary.${seriesName}`);
          const total = formatNumber(series[seriesName].length);
          return (
            <View
              key={seriesName}
              accessible
              accessibilityLabel={t('insights.summary.countLabel', { name, total })}
              style={[styles.count, isLargeText && styles.halfWidth]}
            >
              <Text variant="headline" color="onGradient">
                {total}
              </Text>
              <Text variant="captionStrong" color="onGradient">
                {name}
              </Text>
            </View>
          );
        })}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.lg,
    padding: 20,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  count: { flexGrow: 1 },
  halfWidth: { minWidth: '45%' },
});

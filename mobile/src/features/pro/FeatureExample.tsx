import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BrandMark } from '@/design/BrandMark';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Numeral } from '@/design/Numeral';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';
import { PRO_FEATURES, type PromptedFeature } from './proFeatures';

const CHART_VIEW_BOX = '0 0 260 80';
const TREND_POINTS = [
  [8, 68],
  [89, 54],
  [171, 40],
  [252, 10],
];
const TORSO_PATHS = [
  'M12 110C10 84 12 62 28 57l14-5h16l14 5c16 5 18 27 16 53z',
  'M21 110c2-26-5-47 10-53l12-5h14l12 5c15 6 8 27 10 53z',
];

function InsightsExample(): ReactElement {
  const { t } = useI18n();
  const { icon, color } = PRO_FEATURES.insights;
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <IconTile icon={icon} color={color} size="small" />
        <Text variant="captionStrong" color="secondaryText">
          {t('pro.example.insightTitle')}
        </Text>
      </Row>
      <Text variant="cardTitle">{t('pro.example.insight')}</Text>
    </Card>
  );
}

function LabTrendsExample(): ReactElement {
  const { t, formatChange, formatNumber } = useI18n();
  const { colors } = useTheme();
  const stroke = { stroke: colors.accent, strokeWidth: 2.5 };
  return (
    <Card style={styles.card}>
      <Row justify="space-between">
        <Column gap="none" fill>
          <Text variant="caption" color="secondaryText">
            {t('pro.example.marker')}
          </Text>
          <Numeral value={formatNumber(650)} unit="ng/dL" />
        </Column>
        <Pill label={formatChange(150)} icon={ArrowUpRight} />
      </Row>
      <View style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={CHART_VIEW_BOX}>
          <Path d={`M${TREND_POINTS.join('L')}`} fill="none" {...stroke} />
          {TREND_POINTS.map(([x, y]) => (
            <Circle key={x} cx={x} cy={y} r={4.5} fill={colors.surface} {...stroke} />
          ))}
        </Svg>
      </View>
    </Card>
  );
}

function PhotosExample(): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <Row>
      {TORSO_PATHS.map((torsoPath, index) => (
        <Card key={torsoPath} style={[styles.card, styles.photoCard]}>
          <View style={[styles.photo, { backgroundColor: colors.accentContainer }]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 110" opacity={index ? 1 : 0.45}>
              <Circle cx={50} cy={32} r={15} fill={colors.accent} />
              <Path d={torsoPath} fill={colors.accent} />
            </Svg>
          </View>
          <Text variant="captionStrong" align="center">
            {t('pro.example.week', { number: index ? 12 : 1 })}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

function HealthExample(): ReactElement {
  const { formatAmount, regionWeightUnit } = useI18n();
  const { colors } = useTheme();
  const { icon, color } = PRO_FEATURES.health;
  return (
    <Card style={styles.card}>
      <Row gap="xl" justify="center" style={styles.apps}>
        <BrandMark size={52} color={colors.accent} />
        <Icon icon={ArrowLeftRight} color="secondaryText" size={24} />
        <IconTile icon={icon} color={color} size="large" />
      </Row>
      <Text variant="cardTitle" align="center">
        {formatAmount(regionWeightUnit === 'kg' ? 80 : 176, regionWeightUnit)}
      </Text>
    </Card>
  );
}

const EXAMPLES: Record<PromptedFeature, ComponentType> = {
  insights: InsightsExample,
  labTrends: LabTrendsExample,
  photos: PhotosExample,
  health: HealthExample,
};

/** A drawing of `feature` with made-up values. */
export function FeatureExample({ feature }: { feature: PromptedFeature }): ReactElement {
  const Example = EXAMPLES[feature];
  return <Example />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, borderRadius: 18 },
  chart: { aspectRatio: 260 / 80 },
  photoCard: { flex: 1, padding: spacing.sm },
  photo: { aspectRatio: 100 / 110, overflow: 'hidden', borderRadius: radius.tile - 2 },
  apps: { paddingTop: spacing.sm },
});

import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { Column, Row } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { useI18n } from '@/i18n/useI18n';
import { FeatureExample } from './FeatureExample';
import { PRO_FEATURES, type PromptedFeature } from './proFeatures';

const BENEFIT_KEYS = ['first', 'second', 'third'] as const;

/** A card that takes the place of `feature` for a free user. The paywall returns to its screen. */
export function UpgradePrompt({ feature }: { feature: PromptedFeature }): ReactElement {
  const { t } = useI18n();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <LinearGradient
        aria-hidden
        colors={[colors.gradientStart, colors.gradientEnd]}
        end={{ x: 1, y: 1 }}
        style={styles.example}
      >
        <Text variant="captionStrong" color="onGradient">
          {t('pro.example.label')}
        </Text>
        <FeatureExample feature={feature} />
      </LinearGradient>
      <Column gap="sm" style={styles.texts}>
        <Row>
          <Pill label={t('pro.name')} icon={PRO_FEATURES[feature].icon} />
        </Row>
        <Text variant="headline" role="heading">
          {t(`pro.features.${feature}.headline`)}
        </Text>
        {BENEFIT_KEYS.map((key) => (
          <Row key={key} gap="sm" align="flex-start">
            <Icon icon={Check} color="accent" />
            <Text color="secondaryText">{t(`pro.features.${feature}.benefits.${key}`)}</Text>
          </Row>
        ))}
      </Column>
      <View style={styles.action}>
        <Button
          label={t('pro.upgrade')}
          onPress={() => router.navigate({ pathname: '/paywall', params: { feature } })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.lg },
  example: {
    gap: spacing.sm,
    padding: 20,
    paddingTop: spacing.md,
    borderRadius: radius.card - spacing.xs,
  },
  texts: { paddingHorizontal: spacing.md },
  action: { padding: spacing.sm, paddingTop: spacing.xs },
});

import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '@/design/BrandMark';
import { IconButton } from '@/design/Button';
import { Column, Row } from '@/design/Layout';
import { ScreenFrame } from '@/design/ScreenFrame';
import { Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { navigateBack } from '@/features/common/navigation';
import { useI18n } from '@/i18n/useI18n';

interface PaywallFrameProps {
  headline: string;
  headerAction?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A gradient header that the first card overlaps, with a pinned footer. */
export function PaywallFrame({
  headline,
  headerAction,
  footer,
  children,
}: PaywallFrameProps): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  const header = (
    <View style={[styles.header, { marginTop: -insets.top, paddingTop: insets.top }]}>
      <Row justify="space-between">
        <IconButton
          icon={X}
          color="onGradient"
          accessibilityLabel={t('common.close')}
          onPress={navigateBack}
        />
        {headerAction}
      </Row>
    </View>
  );

  return (
    <ScreenFrame header={header} footer={footer} isScrollable={false} hasBottomInset>
      {isFocused && <StatusBar style="light" />}
      <ScrollView focusable bounces={false}>
        <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.hero}>
          <Row gap="sm">
            <BrandMark size={22} color={colors.onGradient} />
            <Text variant="bodyStrong" color="onGradient">
              {t('pro.name')}
            </Text>
          </Row>
          <Text variant="screenTitle" color="onGradient" role="heading" align="center">
            {headline}
          </Text>
        </LinearGradient>
        <Column style={styles.content}>{children}</Column>
      </ScrollView>
    </ScreenFrame>
  );
}

const CARD_OVERLAP = 56;

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    // Covers the seam that pixel rounding can leave above the gradient.
    marginBottom: -1,
    zIndex: 1,
    paddingLeft: spacing.sm,
    paddingRight: 20,
    backgroundColor: colors.gradientStart,
  },
  hero: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xs,
    paddingBottom: CARD_OVERLAP + spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));

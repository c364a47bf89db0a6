import { LinearGradient } from 'expo-linear-gradient';
import { Redirect, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toRecordedDateTime } from '@/core/calendar';
import { BrandMark } from '@/design/BrandMark';
import { Button } from '@/design/Button';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { MaxFontScaleContext, Text } from '@/design/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { MAX_PINNED_FONT_SCALE, spacing } from '@/design/tokens';
import { useUpdateSettings } from '@/features/common/useLogbookMutation';
import { useSettings } from '@/features/common/useSettings';
import { useI18n } from '@/i18n/useI18n';
import { RestoreLink } from './RestoreLink';
import { WelcomeDrawing } from './WelcomeDrawing';

const DISCLAIMER_POINTS = [
  { key: 'records', icon: NotebookPen },
  { key: 'adults', icon: Stethoscope },
  { key: 'privacy', icon: ShieldCheck },
] as const;

/** On a shorter screen the drawing would push part of the disclaimer out of view. */
const MIN_HEIGHT_FOR_DRAWING = 700;

/** The disclaimer. The stored settings decide the step, so a relaunch resumes where it stopped. */
export function WelcomeScreen(): ReactElement {
  const { t } = useI18n();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForDrawing = height >= MIN_HEIGHT_FOR_DRAWING * fontScale;
  const { disclaimerAcceptedAt } = useSettings();
  const updateSettings = useUpdateSettings();
  if (disclaimerAcceptedAt !== null) return <Redirect href="/welcome/protocol" />;

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      locations={[0, 0.5]}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {isFocused && <StatusBar style="light" />}
      <ScrollView focusable bounces={false} contentContainerStyle={styles.content}>
        <Column gap="xs" align="center" justify="center" style={styles.hero}>
          <Row gap="sm">
            <BrandMark size={36} color={colors.onGradient} />
            <Text variant="screenTitle" color="onGradient">
              {t('onboarding.appName')}
            </Text>
          </Row>
          <Text variant="label" color="onGradient" align="center">
            {t('onboarding.tagline')}
          </Text>
          {hasRoomForDrawing && (
            <View style={styles.drawing}>
              <View style={StyleSheet.absoluteFill}>
                <WelcomeDrawing />
              </View>
            </View>
          )}
        </Column>
        <Column gap="lg" style={styles.disclaimer}>
          <Text variant="headline" role="heading">
            {t('onboarding.disclaimer.title')}
          </Text>
          {DISCLAIMER_POINTS.map(({ key, icon }) => (
            <Row key={key} accessible>
              <IconTile icon={icon} />
              <Column gap="none" fill>
                <Text variant="bodyStrong">{t(`onboarding.disclaimer.${key}Title`)}</Text>
                <Text variant="caption" color="secondaryText">
                  {t(`onboarding.disclaimer.${key}Text`)}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Column style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
        <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
          <Button
            label={t('onboarding.disclaimer.accept')}
            onPress={() => updateSettings({ disclaimerAcceptedAt: toRecordedDateTime(new Date()) })}
          />
          <RestoreLink />
        </MaxFontScaleContext>
      </Column>
    </LinearGradient>
  );
}

const SHEET_RADIUS = 32;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, padding: spacing.lg },
  // The drawing takes the height that the disclaimer leaves, so that the text is not pushed out.
  drawing: { flexGrow: 1, alignSelf: 'stretch', minHeight: 72, marginTop: spacing.sm },
  disclaimer: {
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: SHEET_RADIUS,
    borderTopRightRadius: SHEET_RADIUS,
    backgroundColor: colors.surface,
  },
  // The overlap keeps the gradient from showing through a fractional pixel above the footer.
  footer: {
    marginTop: -1,
    padding: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
}));

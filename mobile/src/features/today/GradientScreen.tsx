import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockedContext } from '@/design/LockedContext';
import { screenStyles } from '@/design/screenLayout';
import { createThemedStyles, useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

interface GradientScreenProps {
  header: ReactNode;
  /** Cards only: the gradient fades out behind the first of them. */
  children: ReactNode;
}

export function GradientScreen({ header, children }: GradientScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLocked = use(LockedContext);
  return (
    <View style={styles.screen}>
      {isFocused && !isLocked && <StatusBar style="light" />}
      <View style={[styles.statusBarBackdrop, { height: insets.top }]} />
      <ScrollView>
        <View style={styles.overscrollBackdrop} />
        <LinearGradient colors={[colors.gradientStart, colors.gradientEnd]} style={styles.header}>
          {header}
        </LinearGradient>
        <View style={screenStyles.content}>
          <LinearGradient
            colors={[colors.gradientEnd, colors.gradientEnd, colors.background]}
            locations={[0, 0.15, 1]}
            style={styles.fade}
          />
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const FADE_HEIGHT = 220;
const OVERSCROLL_HEIGHT = 1_000;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The 1-point overlaps hide seams at fractional pixel positions.
  statusBarBackdrop: { marginBottom: -1, zIndex: 1, backgroundColor: colors.gradientStart },
  overscrollBackdrop: {
    height: OVERSCROLL_HEIGHT,
    marginTop: -OVERSCROLL_HEIGHT,
    backgroundColor: colors.gradientStart,
  },
  header: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  fade: { position: 'absolute', top: -1, left: 0, right: 0, height: FADE_HEIGHT },
}));

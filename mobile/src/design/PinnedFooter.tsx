import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MaxFontScaleContext } from './Text';
import { createThemedStyles } from './theme';
import { MAX_PINNED_FONT_SCALE, spacing } from './tokens';

/** Receives the height of the focused screen's footer, or 0, so that a toast can clear it. */
export const ReportFooterHeightContext = createContext<((height: number) => void) | null>(null);

interface PinnedFooterProps {
  bottomInset: number;
  children: ReactNode;
}

export function PinnedFooter({ bottomInset, children }: PinnedFooterProps): ReactElement {
  const styles = useStyles();
  const reportFooterHeight = use(ReportFooterHeightContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    reportFooterHeight?.(height);
    return () => reportFooterHeight?.(0);
  }, [isFocused, height, reportFooterHeight]);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
    >
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: isDark ? 1 : 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: isDark ? undefined : '0 -4px 16px rgba(30, 58, 138, 0.06)',
  },
}));

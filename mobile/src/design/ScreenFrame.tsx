import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { PinnedFooter } from './PinnedFooter';
import { screenStyles } from './screenLayout';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { useFocusedInputScroll } from './useFocusedInputScroll';

export interface ScreenFrameProps {
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list or otherwise fills the screen itself. */
  isScrollable?: boolean;
  /** False above the tab bar, which has its own inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function ScreenFrame({
  header,
  footer,
  isScrollable = true,
  hasBottomInset = false,
  children,
}: ScreenFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { scrollProps, isKeyboardVisible } = useFocusedInputScroll();
  const bottomInset = hasBottomInset && !isKeyboardVisible ? insets.bottom : 0;

  return (
    <KeyboardAvoidingArea style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          {...scrollProps}
          focusable
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenStyles.content}
        >
          {children}
          {!footer && bottomInset > 0 && <View style={{ height: bottomInset - spacing.md }} />}
        </ScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer ? <PinnedFooter bottomInset={bottomInset}>{footer}</PinnedFooter> : null}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

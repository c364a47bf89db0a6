import { use, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LockedContext } from './LockedContext';
import { MaxFontScaleContext, Text } from './Text';
import { createThemedStyles, useTheme } from './theme';
import { MAX_PINNED_FONT_SCALE, radius, spacing } from './tokens';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { useReducedMotion } from './useReducedMotion';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Buttons pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet. It is not rendered while the app is locked. */
export function Sheet({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  if (use(LockedContext)) return null;

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={240}
      animationOutTiming={200}
      backdropColor={colors.scrim}
      backdropOpacity={0.5}
      deviceHeight={window.height + insets.top + insets.bottom}
      useNativeDriver
      useNativeDriverForBackdrop
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingArea style={[styles.area, { paddingTop: insets.top + spacing.xl }]}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text
            variant="cardTitle"
            role="heading"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {children ? (
            <ScrollView
              focusable
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : null}
          {footer ? (
            <View style={styles.footer}>
              <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{footer}</MaxFontScaleContext>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingArea>
    </Modal>
  );
}

const SHEET_MARGIN = 20;

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    gap: spacing.md,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  title: { flexShrink: 0, paddingHorizontal: SHEET_MARGIN },
  content: { gap: spacing.md, paddingHorizontal: SHEET_MARGIN },
  footer: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: SHEET_MARGIN },
}));

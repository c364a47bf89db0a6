import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useReducedMotion } from './useReducedMotion';

export interface ToastProps {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** The height of the screen's pinned footer, or 0. */
  footerHeight: number;
}

/** Includes the raised button. */
const TAB_BAR_HEIGHT = 72;

export function Toast({ message, isError, action, footerHeight }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [entryProgress] = useState(() => new Animated.Value(0));
  useAnnouncement(message);

  useEffect(() => {
    Animated.spring(entryProgress, { toValue: 1, speed: 20, useNativeDriver: true }).start();
  }, [entryProgress]);

  const translateY = entryProgress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : spacing.lg, 0],
  });

  const clearance = footerHeight || insets.bottom + TAB_BAR_HEIGHT;

  return (
    <View style={styles.overlay}>
      <KeyboardAvoidingArea style={styles.area}>
        <Animated.View
          style={[
            styles.toast,
            { marginBottom: clearance + spacing.md },
            { opacity: entryProgress, transform: [{ translateY }] },
          ]}
        >
          <Icon icon={isError ? CircleAlert : CircleCheck} color="onToast" />
          <Text
            variant="label"
            color="onToast"
            role={isError ? 'alert' : 'status'}
            style={styles.text}
          >
            {message}
          </Text>
          {action && <TextButton {...action} color="toastAction" style={styles.action} />}
        </Animated.View>
      </KeyboardAvoidingArea>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  area: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: 18,
    backgroundColor: colors.toast,
    boxShadow: '0 8px 24px rgba(5, 10, 24, 0.28)',
  },
  text: { flex: 1 },
  action: { justifyContent: 'flex-end' },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { spacing } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useReducedMotion } from './useReducedMotion';

export interface ToastProps {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Clears the tab bar and a form's pinned button. */
const BOTTOM_OFFSET = 88;

export function Toast({ message, isError, action }: ToastProps): ReactElement {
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

  return (
    <Animated.View
      style={[
        styles.toast,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        { opacity: entryProgress, transform: [{ translateY }] },
      ]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color="onToast" />
      <Text variant="label" color="onToast" role={isError ? 'alert' : 'status'} style={styles.text}>
        {message}
      </Text>
      {action && <TextButton {...action} color="toastAction" style={styles.action} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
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

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { MIN_TARGET_SIZE, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentContainer' },
  danger: { foreground: 'error', background: 'errorContainer' },
  onGradient: { foreground: 'onGradient', background: 'gradientContainer' },
} as const;

interface ActionProps {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  isBusy?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  disabled,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={size === 'small' ? 18 : 20} />}
      <Text variant={size === 'small' ? 'label' : 'bodyStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** A link-like action. Negative margins keep its 44-point target from adding height to a card. */
export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accent',
  style,
  ...props
}: ActionProps & { color?: ColorName }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      style={[styles.text, !isLargeText && styles.overlappingTarget, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={17} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, color = 'accent', ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable style={styles.icon} {...props}>
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    // Fully round on one line; a second line keeps room for text in the corners.
    borderRadius: 32,
    paddingVertical: spacing.sm,
  },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  text: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
  },
  overlappingTarget: { marginVertical: -10 },
  icon: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

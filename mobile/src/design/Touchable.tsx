import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from './useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button by default, which dims and springs while it is pressed. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [pressProgress] = useState(() => new Animated.Value(0));

  function animatePress(toValue: number): void {
    Animated.spring(pressProgress, { toValue, speed: 40, useNativeDriver: true }).start();
  }

  function interpolatePress(restingValue: number, pressedValue: number) {
    return pressProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [restingValue, pressedValue],
    });
  }

  const feedback = {
    opacity: interpolatePress(disabled ? 0.45 : 1, 0.7),
    transform: [{ scale: interpolatePress(1, isMotionReduced ? 1 : 0.98) }],
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedback]}
      {...props}
    />
  );
}

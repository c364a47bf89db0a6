import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radius } from './tokens';

interface StepSliderProps {
  accessibilityLabel: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The system slider handles touch, and a thicker track is drawn beneath it. The container serves
 * screen readers, since the library's iOS view exposes neither a value nor the adjustable trait.
 */
export function StepSlider({
  accessibilityLabel,
  valueText,
  value,
  min,
  max,
  onChange,
}: StepSliderProps): ReactElement {
  const styles = useStyles();
  const position = `${((value - min) / (max - min)) * 100}%` as const;

  function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
    const nextValue = value + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextValue >= min && nextValue <= max) onChange(nextValue);
  }

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepValue}
      style={styles.container}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
        <View style={[styles.thumb, { left: position }]} />
      </View>
      <View aria-hidden style={styles.slider}>
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          // A sized thumb is a plain image in the tint color, without the system thumb's shadow.
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 8;

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  slider: { position: 'absolute', width: '100%', height: MIN_TARGET_SIZE },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  fill: { height: TRACK_HEIGHT, borderRadius: radius.full, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.full,
    backgroundColor: colors.thumb,
    boxShadow: '0 1px 5px rgba(16, 26, 51, 0.35)',
  },
}));

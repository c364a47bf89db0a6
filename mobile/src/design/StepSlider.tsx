import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';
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

/** The system slider handles touch and screen readers; a thicker track is drawn beneath it. */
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
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: position }]} />
        <View style={[styles.thumb, { left: position }]} />
      </View>
      <Slider
        accessibilityLabel={accessibilityLabel}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        style={styles.slider}
      />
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

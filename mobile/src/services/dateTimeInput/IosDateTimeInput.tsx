import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimeInputProps } from './DateTimeInputProps';

/** Takes no `locale`: setting one would override the 12- or 24-hour setting of the device. */
export function IosDateTimeInput({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  accentColor,
  onChange,
  renderSheet,
}: DateTimeInputProps): ReactNode {
  return renderSheet(
    <DateTimePicker
      mode={mode}
      display={mode === 'time' ? 'spinner' : 'inline'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      accentColor={accentColor}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
      style={styles.picker}
    />,
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

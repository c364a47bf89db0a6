import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import type { ChoiceProps } from './Option';
import { spacing } from './tokens';

/** A single-choice filter that scrolls sideways, from edge to edge of the screen. */
export function ChipBar<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});

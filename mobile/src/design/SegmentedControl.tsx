import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './Option';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" accessibilityLabel={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="label" color={isSelected ? 'text' : 'secondaryText'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  // Segments that do not fit move to a second line, so that no word is broken.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    padding: 3,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card - 3,
  },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: isDark ? undefined : '0 1px 4px rgba(16, 26, 51, 0.12)',
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, radius } from './tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** `field` inside a card; `surface` on the screen's background. */
  background?: 'surface' | 'field';
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  background = 'surface',
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected ? styles.selected : styles[background]]}>
        <Text variant="captionStrong" color={isSelected ? 'onAccent' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  chip: { paddingHorizontal: 14, paddingVertical: 9, borderRadius: radius.full },
  selected: { backgroundColor: colors.accent },
  surface: { backgroundColor: colors.surface },
  field: { backgroundColor: colors.field },
}));

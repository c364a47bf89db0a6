import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemRow, type ItemRowProps } from './ItemRow';
import { createThemedStyles } from './theme';
import { radius } from './tokens';
import { Touchable } from './Touchable';

interface SwitchRowProps extends Pick<ItemRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that its target is large and its title is its label. */
export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      accessibilityLabel={row.title}
      accessibilityHint={row.subtitle}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ItemRow {...row} trailing={track} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 51, padding: 2, borderRadius: radius.full, backgroundColor: colors.outline },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 27, height: 27, borderRadius: radius.full, backgroundColor: colors.thumb },
}));

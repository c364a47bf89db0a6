import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

const TILE_SIZES = { small: 32, medium: 44, large: 56 };

interface IconTileProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: keyof typeof TILE_SIZES;
}

/** An icon on a square tinted with its own color. */
export function IconTile({ icon, color = 'accent', size = 'medium' }: IconTileProps): ReactElement {
  const { colors, isDark } = useTheme();
  const side = TILE_SIZES[size];
  const backgroundColor = colors[color] + (isDark ? '29' : '1F');
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius: side * 0.32, backgroundColor },
      ]}
    >
      <Icon icon={icon} color={color} size={side / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

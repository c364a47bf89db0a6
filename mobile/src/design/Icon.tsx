import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { ICON_STROKE_WIDTH, type ColorName } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}

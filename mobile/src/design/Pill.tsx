import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing, tones, type Tone } from './tokens';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'accent', icon }: PillProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.field,
  },
});

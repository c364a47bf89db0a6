import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, spacing, tones, type Tone } from './tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** An inline banner. A warning or an error is announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'accent',
  icon,
  action,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'warning' || tone === 'error';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join(' ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? (isAlert ? TriangleAlert : Info)} color={foreground} size={18} />
      <Column gap="sm" align="flex-start" fill>
        <Column gap="none" accessible role={isAlert ? 'alert' : undefined} style={styles.texts}>
          {title ? (
            <Text variant="captionStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </Column>
        {action && <TextButton {...action} color={foreground} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.field,
  },
  texts: { alignSelf: 'stretch' },
});

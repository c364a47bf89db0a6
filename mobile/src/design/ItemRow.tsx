import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, such as a time or a setting's value. */
  detail?: string;
  titleColor?: ColorName;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** A pill or a value at the end of the row. Like `detail`, it moves below large text. */
  badge?: ReactNode;
  /** A pressable row with no `detail`, `badge` or `trailing` shows a chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Defaults to the title, subtitle and detail. */
  accessibilityLabel?: string;
}

export function ItemRow({
  title,
  subtitle,
  detail,
  titleColor,
  subtitleLineCount,
  leading,
  badge,
  trailing,
  onPress,
  disabled,
  accessibilityLabel = [title, subtitle, detail].filter(Boolean).join(', '),
}: ItemRowProps): ReactElement {
  const hasChevron =
    onPress !== undefined && [detail, badge, trailing].every((part) => part === undefined);
  const isLargeText = useIsLargeText();
  const detailText = detail ? (
    <Text variant="caption" color="secondaryText" style={!isLargeText && styles.detail}>
      {detail}
    </Text>
  ) : null;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && detailText}
        {isLargeText && badge ? <View style={styles.stackedBadge}>{badge}</View> : null}
      </View>
      {!isLargeText && detailText}
      {!isLargeText && badge}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  stackedBadge: { flexDirection: 'row', paddingTop: 2 },
  detail: { maxWidth: '40%', textAlign: 'right' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateDisplayedLabChange } from '@/core/labTrend';
import type { LabListItem } from '@/db/labResults';
import { ItemRow, type ItemRowProps } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useIsLargeText } from '@/design/useIsLargeText';
import { useHasPro } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { formatLabValue } from './formatLabValue';

type LabResultRowProps = LabListItem & Pick<ItemRowProps, 'title' | 'subtitle' | 'onPress'>;

/** A result as entered and, with Pro, its change from the previous one in the same unit. */
export function LabResultRow({ result, previousResult, ...row }: LabResultRowProps): ReactElement {
  const i18n = useI18n();
  const { t, formatChange, formatNumber } = i18n;
  const hasPro = useHasPro();
  const isLargeText = useIsLargeText();
  const change =
    hasPro && previousResult ? calculateDisplayedLabChange(previousResult, result) : null;
  const label = [row.title, formatLabValue(i18n, result), row.subtitle]
    .filter(Boolean)
    .join(t('common.listSeparator'));

  return (
    <ItemRow
      {...row}
      subtitleLineCount={2}
      accessibilityLabel={
        change === null
          ? label
          : t('labs.labelWithChange', { result: label, change: formatChange(change) })
      }
      badge={
        <Row
          gap="sm"
          justify="flex-end"
          wrap
          style={isLargeText ? styles.stackedResult : styles.result}
        >
          {change !== null && <Pill tone="neutral" label={formatChange(change)} />}
          <View style={isLargeText ? styles.inlineValue : styles.value}>
            <Text variant="bodyStrong">{formatNumber(result.value)}</Text>
            {result.unit !== '' && (
              <Text variant="caption" color="secondaryText" align="right">
                {result.unit}
              </Text>
            )}
          </View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  result: { maxWidth: '55%' },
  // The minimum width lines the pills up in a column.
  value: { minWidth: 52, flexShrink: 1, alignItems: 'flex-end' },
  stackedResult: { flexDirection: 'row-reverse', flexShrink: 1 },
  inlineValue: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});

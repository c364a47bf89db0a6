import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getRecordedDate, getRecordedTime } from '@/core/calendar';
import type { WeightListItem } from '@/db/weightEntries';
import { ItemRow } from '@/design/ItemRow';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { useWeightFormat } from './useWeightFormat';

export function WeightRow({ entry, previousEntry }: WeightListItem): ReactElement {
  const { t, formatDay, formatTime } = useI18n();
  const { formatWeight, formatWeightChange, formatWeightChangeValue } = useWeightFormat();
  const today = useToday();

  const day = formatDay(getRecordedDate(entry.measuredAt), today, 'shortWithWeekday');
  const time = formatTime(getRecordedTime(entry.measuredAt));
  const subtitle = entry.source === 'health' ? t('weight.row.fromHealth', { time }) : time;
  const weight = formatWeight(entry.kg);
  const description = { day, time: subtitle, weight };

  return (
    <ItemRow
      title={day}
      subtitle={subtitle}
      detail={previousEntry ? formatWeightChangeValue(previousEntry.kg, entry.kg) : undefined}
      trailing={
        <Text variant="bodyStrong" align="right" style={styles.weight}>
          {weight}
        </Text>
      }
      accessibilityLabel={
        previousEntry
          ? t('weight.row.labelWithChange', {
              ...description,
              change: formatWeightChange(previousEntry.kg, entry.kg),
            })
          : t('weight.row.label', description)
      }
      onPress={() => router.navigate({ pathname: '/weight/[id]', params: { id: entry.id } })}
    />
  );
}

// The minimum width lines the changes up in a column.
const styles = StyleSheet.create({ weight: { minWidth: 64, flexShrink: 0 } });

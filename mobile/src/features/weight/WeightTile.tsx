import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import { getLatestMonthRange, MIN_WEIGHT_AXIS_SPAN_KG } from '@/core/weightChart';
import { readWeightSeries } from '@/db/weightChart';
import { findLatestWeightEntry } from '@/db/weightEntries';
import { IconButton } from '@/design/Button';
import { TouchableCard } from '@/design/Card';
import { Sparkline } from '@/design/charts/Sparkline';
import { IconTile } from '@/design/IconTile';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { useWeightFormat } from './useWeightFormat';

/** Today's half-width tile. It opens the Weight screen, and its plus button opens the editor. */
export function WeightTile(): ReactElement {
  const { t, formatDayDistance } = useI18n();
  const { formatWeight } = useWeightFormat();
  const today = useToday();
  const startDate = useHistoryStartDate();
  const { data, isError } = useLogbookQuery(['weightTile', today], (database) => ({
    latestEntry: findLatestWeightEntry(database),
    samples: readWeightSeries(database, getLatestMonthRange(today)).samples,
  }));

  function describeLatestEntry(): { status: string; detail: string } {
    if (isError) return { status: t('weight.tile.unavailable'), detail: t('common.retry') };
    if (!data) return { status: '', detail: '' };
    if (!data.latestEntry) return { status: t('weight.tile.none'), detail: t('weight.tile.hint') };
    const date = getRecordedDate(data.latestEntry.measuredAt);
    if (startDate !== null && date < startDate) {
      return { status: t('weight.tile.noneRecent'), detail: t('common.olderEntries.title') };
    }
    return { status: formatWeight(data.latestEntry.kg), detail: formatDayDistance(date, today) };
  }

  const { status, detail } = describeLatestEntry();
  const points = data?.samples.map(({ day, kg }) => ({ day, value: kg })) ?? [];
  return (
    <View style={styles.tile}>
      <TouchableCard
        accessibilityLabel={t('weight.tile.label', { status, detail })}
        onPress={() => router.navigate(data?.latestEntry === null ? '/weight/new' : '/weight')}
        style={styles.card}
      >
        <Row gap="sm" style={styles.heading}>
          <IconTile icon={Scale} size="small" />
          <Text variant="captionStrong" color="secondaryText">
            {t('weight.title')}
          </Text>
        </Row>
        <Text variant="cardTitle">{status}</Text>
        {points.length > 1 ? (
          <Sparkline points={points} minimumSpan={MIN_WEIGHT_AXIS_SPAN_KG} />
        ) : (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </TouchableCard>
      <View style={styles.addButton}>
        <IconButton
          icon={Plus}
          accessibilityLabel={t('weight.add')}
          onPress={() => router.navigate('/weight/new')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: spacing.sm },
  heading: { paddingRight: spacing.xl },
  // A sibling of the card, because a screen reader cannot reach a button inside another.
  addButton: { position: 'absolute', top: 10, right: 2 },
});

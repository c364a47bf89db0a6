import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRecordedDate } from '@/core/calendar';
import type { TimelineEntry } from '@/db/timeline';
import { CardSegment } from '@/design/Card';
import { ChipBar } from '@/design/ChipBar';
import { EmptyState } from '@/design/EmptyState';
import { GroupHeading } from '@/design/Heading';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { PagedList } from '@/features/common/PagedList';
import { QueryContent } from '@/features/common/QueryContent';
import { TabScreen } from '@/features/common/TabScreen';
import { useI18n } from '@/i18n/useI18n';
import { CompoundFilter } from './CompoundFilter';
import { TimelineRow } from './TimelineRow';
import { useTimeline, useTimelineTypes, type TimelineSelection } from './useTimeline';

interface FeedItem {
  entry: TimelineEntry;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

function listFeedItems(entries: TimelineEntry[]): FeedItem[] {
  const dates = entries.map((entry) => getRecordedDate(entry.sortKey));
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: dates[index] !== dates[index - 1],
    isLastOfDay: dates[index] !== dates[index + 1],
  }));
}

export function TimelineScreen(): ReactElement {
  const { t } = useI18n();
  const [selection, setSelection] = useState<TimelineSelection>({ type: 'all', compoundId: null });
  const { pages, hasHiddenEntries } = useTimeline(selection);
  const typeOptions = (['all', ...useTimelineTypes()] as const).map((type) => ({
    value: type,
    label: t(`timeline.types.${type}`),
  }));

  // Only doses have a compound, so each filter keeps the other consistent.
  const compoundFilter = (
    <CompoundFilter
      compoundId={selection.compoundId}
      onChange={(compoundId) => setSelection({ type: compoundId ? 'dose' : 'all', compoundId })}
    />
  );

  return (
    <TabScreen title={t('common.tabs.timeline')} headerAction={compoundFilter} isScrollable={false}>
      <View style={styles.typeFilter}>
        <ChipBar
          accessibilityLabel={t('timeline.typeFilter')}
          options={typeOptions}
          value={selection.type}
          onChange={(type) => setSelection({ type, compoundId: null })}
        />
      </View>
      <QueryContent query={pages}>
        {(entries) => (
          <PagedList
            key={`${selection.type} ${selection.compoundId}`}
            pages={pages}
            data={listFeedItems(entries)}
            keyExtractor={({ entry }) => `${entry.type} ${entry.id}`}
            getItemType={({ entry }) => entry.type}
            renderItem={({ item }) => <FeedRow {...item} />}
            ListEmptyComponent={
              <EmptyFeed
                isFiltered={selection.type !== 'all'}
                hasHiddenEntries={hasHiddenEntries}
              />
            }
            ListFooterComponent={hasHiddenEntries ? <OlderEntriesRow /> : null}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}

function FeedRow({ entry, isFirstOfDay, isLastOfDay }: FeedItem): ReactElement {
  const { formatDay } = useI18n();
  const today = useToday();
  return (
    <>
      {isFirstOfDay && (
        <View style={styles.dayHeading}>
          <GroupHeading title={formatDay(getRecordedDate(entry.sortKey), today, 'long')} />
        </View>
      )}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <TimelineRow entry={entry} />
      </CardSegment>
    </>
  );
}

interface EmptyFeedProps {
  isFiltered: boolean;
  hasHiddenEntries: boolean;
}

function EmptyFeed({ isFiltered, hasHiddenEntries }: EmptyFeedProps): ReactElement {
  const { t } = useI18n();
  const hint = t(isFiltered ? 'timeline.noMatchHint' : 'timeline.emptyHint');
  return (
    <View style={styles.emptyFeed}>
      <EmptyState
        illustration="timeline"
        title={t(isFiltered || hasHiddenEntries ? 'timeline.noMatchTitle' : 'timeline.emptyTitle')}
        hint={hasHiddenEntries ? t('timeline.noRecentHint') : hint}
        action={{
          icon: Plus,
          label: t('timeline.addEntry'),
          onPress: () => router.navigate('/log'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  typeFilter: { paddingHorizontal: spacing.lg },
  dayHeading: { paddingVertical: spacing.sm },
  emptyFeed: { paddingTop: 2 * spacing.xxl },
});

import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { hasLabResultsBefore, readLabPage, type LabCursor } from '@/db/labResults';
import { IconButton } from '@/design/Button';
import { CardSegment } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { useLogbookPages, useLogbookQuery } from '@/features/common/logbookQueries';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { PagedList } from '@/features/common/PagedList';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useHasPro, useHistoryStartDate } from '@/features/common/useProAccess';
import { UpgradePrompt } from '@/features/pro/UpgradePrompt';
import { useI18n } from '@/i18n/useI18n';
import { getMarkerName } from './getMarkerName';
import { LabResultRow } from './LabResultRow';
import { LabTrendCard } from './LabTrendCard';

/** One marker's results. Without Pro, the upgrade prompt replaces the chart. */
export function LabTrendScreen(): ReactElement {
  const { t, formatDate } = useI18n();
  const { marker = '' } = useLocalSearchParams<{ marker?: string }>();
  const hasPro = useHasPro();
  const startDate = useHistoryStartDate();
  const pages = useLogbookPages(
    ['labResults', marker, startDate],
    (database, cursor: LabCursor | null) => readLabPage(database, marker, { startDate, cursor }),
  );
  const { data: hasHiddenResults } = useLogbookQuery(
    ['hasHiddenLabResults', marker, startDate],
    (database) => startDate !== null && hasLabResultsBefore(database, startDate, marker),
  );
  const isEmpty = pages.data?.length === 0;
  const trend = hasPro ? <LabTrendCard marker={marker} /> : <UpgradePrompt feature="labTrends" />;

  function openEditor(): void {
    router.navigate({ pathname: '/labs/new', params: { marker } });
  }

  return (
    <StackScreen
      title={getMarkerName(t, marker) || t('labs.title')}
      isScrollable={false}
      headerAction={
        <IconButton icon={Plus} accessibilityLabel={t('labs.add')} onPress={openEditor} />
      }
    >
      <QueryContent query={pages}>
        {(items) => (
          <PagedList
            pages={pages}
            data={items}
            keyExtractor={({ result }) => result.id}
            renderItem={({ item, index }) => (
              <CardSegment isFirst={index === 0} isLast={item.previousResult === null}>
                <LabResultRow
                  {...item}
                  title={formatDate(item.result.drawnOn, 'withYear')}
                  subtitle={item.result.note}
                  onPress={() =>
                    router.navigate({ pathname: '/labs/[id]', params: { id: item.result.id } })
                  }
                />
              </CardSegment>
            )}
            ListHeaderComponent={isEmpty ? null : trend}
            ListEmptyComponent={
              <EmptyState
                illustration="labs"
                title={t(hasHiddenResults ? 'labs.empty.recentTitle' : 'labs.empty.title')}
                hint={t('labs.empty.markerHint')}
                action={{ label: t('labs.empty.action'), icon: Plus, onPress: openEditor }}
              />
            }
            ListFooterComponent={hasHiddenResults ? <OlderEntriesRow /> : null}
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

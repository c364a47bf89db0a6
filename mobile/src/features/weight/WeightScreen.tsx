import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getRecordedDate, type LocalDate } from '@/core/calendar';
import { findEarliestWeightEntry, readWeightPage, type WeightCursor } from '@/db/weightEntries';
import { IconButton } from '@/design/Button';
import { CardSegment } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { useLogbookPages, useLogbookQuery } from '@/features/common/logbookQueries';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { PagedList } from '@/features/common/PagedList';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { WeightChartCard } from './WeightChartCard';
import { WeightRow } from './WeightRow';

function openEditor(): void {
  router.navigate('/weight/new');
}

export function WeightScreen(): ReactElement {
  const { t } = useI18n();
  const earliestEntry = useLogbookQuery(['earliestWeight'], findEarliestWeightEntry);
  return (
    <StackScreen
      title={t('weight.title')}
      isScrollable={!earliestEntry.data}
      headerAction={
        <IconButton icon={Plus} accessibilityLabel={t('weight.add')} onPress={openEditor} />
      }
    >
      <QueryContent query={earliestEntry}>
        {(entry) =>
          entry ? (
            <WeightHistory earliestDate={getRecordedDate(entry.measuredAt)} />
          ) : (
            <EmptyState
              illustration="chart"
              title={t('weight.empty.title')}
              hint={t('weight.empty.hint')}
              action={{ label: t('weight.empty.action'), icon: Plus, onPress: openEditor }}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

function WeightHistory({ earliestDate }: { earliestDate: LocalDate }): ReactElement {
  const startDate = useHistoryStartDate();
  const pages = useLogbookPages(['weights', startDate], (database, cursor: WeightCursor | null) =>
    readWeightPage(database, { startDate, cursor }),
  );
  const hasHiddenEntries = startDate !== null && earliestDate < startDate;
  return (
    <QueryContent query={pages}>
      {(items) => (
        <PagedList
          pages={pages}
          data={items}
          keyExtractor={({ entry }) => entry.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={item.previousEntry === null}>
              <WeightRow {...item} />
            </CardSegment>
          )}
          ListHeaderComponent={<WeightChartCard earliestDate={startDate ?? earliestDate} />}
          ListFooterComponent={hasHiddenEntries ? <OlderEntriesRow /> : null}
        />
      )}
    </QueryContent>
  );
}

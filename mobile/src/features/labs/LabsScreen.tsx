import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement } from 'react';
import { groupByPanel } from '@/core/labPanels';
import { hasLabResultsBefore, listLatestLabResults, type LabListItem } from '@/db/labResults';
import { IconButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { GroupHeading } from '@/design/Heading';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { getMarkerName } from './getMarkerName';
import { LabResultRow } from './LabResultRow';

function openEditor(): void {
  router.navigate('/labs/new');
}

export function LabsScreen(): ReactElement {
  const { t } = useI18n();
  const startDate = useHistoryStartDate();
  const query = useLogbookQuery(['latestLabResults', startDate], (database) => ({
    items: listLatestLabResults(database, startDate),
    hasHiddenResults: startDate !== null && hasLabResultsBefore(database, startDate),
  }));

  return (
    <StackScreen
      title={t('labs.title')}
      headerAction={
        <IconButton icon={Plus} accessibilityLabel={t('labs.add')} onPress={openEditor} />
      }
    >
      <QueryContent query={query}>
        {({ items, hasHiddenResults }) => (
          <>
            {items.length === 0 && (
              <EmptyState
                illustration="labs"
                title={t(hasHiddenResults ? 'labs.empty.recentTitle' : 'labs.empty.title')}
                hint={t('labs.empty.hint')}
                action={{ label: t('labs.empty.action'), icon: Plus, onPress: openEditor }}
              />
            )}
            {groupByPanel(items, ({ result }) => result.marker).map((group) => (
              <Fragment key={group.panel}>
                <GroupHeading title={t(`labs.panels.${group.panel}`)} />
                <CardList>
                  {group.items.map((item) => (
                    <MarkerRow key={item.result.id} {...item} />
                  ))}
                </CardList>
              </Fragment>
            ))}
            {hasHiddenResults && <OlderEntriesRow />}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

function MarkerRow(item: LabListItem): ReactElement {
  const { t, formatDay } = useI18n();
  const today = useToday();
  const { marker, drawnOn } = item.result;
  return (
    <LabResultRow
      {...item}
      title={getMarkerName(t, marker)}
      subtitle={formatDay(drawnOn, today)}
      onPress={() => router.navigate({ pathname: '/labs/trend', params: { marker } })}
    />
  );
}

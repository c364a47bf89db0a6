import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { addDays, DAYS_PER_WEEK, type DateRange } from '@/core/calendar';
import { getWeekStartDate } from '@/core/checkInAverages';
import { CHECK_IN_METRICS, type CheckInMetric } from '@/core/model';
import { readCheckInHistory, type CheckInHistory } from '@/db/checkInHistory';
import { IconButton } from '@/design/Button';
import { CardList } from '@/design/Card';
import { ChipBar } from '@/design/ChipBar';
import { EmptyState } from '@/design/EmptyState';
import { SectionHeading } from '@/design/Heading';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { OlderEntriesRow } from '@/features/common/OlderEntriesRow';
import { QueryContent } from '@/features/common/QueryContent';
import { StackScreen } from '@/features/common/StackScreen';
import { useHistoryStartDate } from '@/features/common/useProAccess';
import { useI18n } from '@/i18n/useI18n';
import { CheckInRow } from './CheckInRow';
import { CycleAveragesCard } from './CycleAveragesCard';
import { WeeklyAveragesCard } from './WeeklyAveragesCard';

const PERIOD_DAY_COUNT = 7 * DAYS_PER_WEEK;
const LISTED_CHECK_IN_COUNT = 7;

/** Whole weeks with Pro, where offset 0 ends today; otherwise the free history. */
function usePeriodRange(periodOffset: number): DateRange {
  const { firstWeekday } = useI18n();
  const today = useToday();
  const historyStartDate = useHistoryStartDate();
  if (historyStartDate) return { fromDate: historyStartDate, toDate: today };
  const weekEndDate = addDays(getWeekStartDate(today, firstWeekday), DAYS_PER_WEEK - 1);
  const endDate = addDays(weekEndDate, periodOffset * PERIOD_DAY_COUNT);
  return {
    fromDate: addDays(endDate, 1 - PERIOD_DAY_COUNT),
    toDate: periodOffset === 0 ? today : endDate,
  };
}

export function CheckInHistoryScreen(): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const [periodOffset, setPeriodOffset] = useState(0);
  const range = usePeriodRange(periodOffset);
  const query = useLogbookQuery(['checkInHistory', range], (database) =>
    readCheckInHistory(database, range),
  );
  const addAction = {
    icon: Plus,
    label: t('checkIns.history.add'),
    onPress: () => router.navigate(`/check-ins/${today}`),
  };

  return (
    <StackScreen
      title={t('checkIns.history.title')}
      headerAction={
        <IconButton icon={Plus} accessibilityLabel={addAction.label} onPress={addAction.onPress} />
      }
    >
      <QueryContent query={query}>
        {(history) =>
          history.firstCheckInDay === null ? (
            <EmptyState
              illustration="sliders"
              title={t('checkIns.history.emptyTitle')}
              hint={t('checkIns.history.emptyHint')}
              action={addAction}
            />
          ) : (
            <HistoryContent
              history={history}
              onMovePeriod={(direction) => setPeriodOffset(periodOffset + direction)}
            />
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

interface HistoryContentProps {
  history: CheckInHistory;
  onMovePeriod: (direction: -1 | 1) => void;
}

function HistoryContent({ history, onMovePeriod }: HistoryContentProps): ReactElement {
  const { t, formatDay } = useI18n();
  const today = useToday();
  const isLimited = useHistoryStartDate() !== null;
  const [metric, setMetric] = useState<CheckInMetric>('energy');
  const { checkIns, firstCheckInDay, range } = history;
  const metricOptions = CHECK_IN_METRICS.filter(
    (name) =>
      name !== 'morningErection' ||
      name === metric ||
      checkIns.some((checkIn) => checkIn[name] !== null),
  ).map((name) => ({ value: name, label: t(`checkIns.metrics.${name}`) }));
  const latestCheckIns = checkIns.slice(-LISTED_CHECK_IN_COUNT).reverse();

  return (
    <>
      <ChipBar
        accessibilityLabel={t('checkIns.history.metric')}
        options={metricOptions}
        value={metric}
        onChange={setMetric}
      />
      <WeeklyAveragesCard
        history={history}
        metric={metric}
        onMovePeriod={isLimited ? undefined : onMovePeriod}
      />
      <CycleAveragesCard history={history} metric={metric} />
      {latestCheckIns.length > 0 && (
        <>
          <SectionHeading title={t('checkIns.history.entries')} />
          <CardList>
            {latestCheckIns.map((checkIn) => (
              <CheckInRow
                key={checkIn.id}
                checkIn={checkIn}
                title={formatDay(checkIn.day, today, 'shortWithWeekday')}
              />
            ))}
          </CardList>
        </>
      )}
      {isLimited && firstCheckInDay !== null && firstCheckInDay < range.fromDate && (
        <OlderEntriesRow />
      )}
    </>
  );
}

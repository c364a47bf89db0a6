import { useState, type ReactElement } from 'react';
import type { LocalDate } from '@/core/calendar';
import { readTodayOverview } from '@/db/todayOverview';
import { Card } from '@/design/Card';
import { useNow, useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { QueryContent } from '@/features/common/QueryContent';
import { useOnForeground } from '@/features/common/useOnForeground';
import { GradientScreen } from './GradientScreen';
import { OtherDayContent } from './OtherDayContent';
import { TodayContent } from './TodayContent';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactElement {
  const today = useToday();
  // The read takes the exact time: a dose logged within this minute is later than `useNow()`.
  const query = useLogbookQuery(['today', useNow().getTime()], (database) =>
    readTodayOverview(database, new Date()),
  );
  // `null` follows today across midnight.
  const [otherDate, setOtherDate] = useState<LocalDate | null>(null);
  useOnForeground(() => setOtherDate(null));

  const overview = query.data;
  const otherDay = overview?.week.find(({ date }) => date === otherDate && date !== today);
  const selectedDate = otherDay?.date ?? today;
  const header = (
    <>
      <TodayHeader date={selectedDate} />
      {overview && (
        <WeekStrip
          days={overview.week}
          selectedDate={selectedDate}
          onSelect={(date) => setOtherDate(date === today ? null : date)}
        />
      )}
    </>
  );

  return (
    <GradientScreen header={header}>
      {query.isError ? (
        <Card>
          <QueryContent query={query}>{() => null}</QueryContent>
        </Card>
      ) : otherDay ? (
        <OtherDayContent day={otherDay} onShowToday={() => setOtherDate(null)} />
      ) : (
        overview && <TodayContent overview={overview} />
      )}
    </GradientScreen>
  );
}

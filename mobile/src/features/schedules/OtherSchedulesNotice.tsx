import type { ReactElement } from 'react';
import { getScheduleStatus } from '@/core/scheduleStatus';
import { listActiveSchedules } from '@/db/schedules';
import { Notice } from '@/design/Notice';
import { useToday } from '@/features/common/clock';
import { useLogbookSnapshot } from '@/features/common/logbookQueries';
import { useI18n } from '@/i18n/useI18n';
import { formatSchedule } from './scheduleSummary';

/** A new schedule that is meant to replace a running one would double the compound's doses. */
export function OtherSchedulesNotice({ compoundId }: { compoundId: string }): ReactElement | null {
  const i18n = useI18n();
  const today = useToday();
  const { data: schedules = [] } = useLogbookSnapshot(['activeSchedules', compoundId], (database) =>
    listActiveSchedules(database, compoundId),
  );
  const summaries = schedules
    .filter(({ schedule }) => getScheduleStatus(schedule, today) === 'running')
    .map((details) =>
      [formatSchedule(i18n, details, today), i18n.formatTime(details.schedule.timeOfDay)].join(
        ' · ',
      ),
    );
  if (summaries.length === 0) return null;
  return <Notice title={i18n.t('schedules.alsoScheduled')} message={summaries.join('\n')} />;
}

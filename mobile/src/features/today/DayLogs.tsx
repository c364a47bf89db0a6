import type { ReactElement } from 'react';
import { getRecordedDate, type LocalDate } from '@/core/calendar';
import type { CompoundDoseLog, DayDoses } from '@/core/dayDoses';
import { useToday } from '@/features/common/clock';
import { DoseLogRow } from '@/features/doses/DoseLogRow';
import { useI18n } from '@/i18n/useI18n';
import { DayCard } from './DayCard';

function getLogDate({ doseLog }: CompoundDoseLog): LocalDate {
  return getRecordedDate(doseLog.takenAt);
}

/** A row shows only a time, so doses taken early or late get a card that names their day. */
export function DayLogs({ date, logs }: Pick<DayDoses, 'date' | 'logs'>): ReactElement[] {
  const { t, formatDate } = useI18n();
  const today = useToday();

  function formatTitle(logDate: LocalDate): string {
    if (logDate === today) return t('today.day.loggedToday');
    if (logDate === date) return t('today.day.logged');
    return t('today.day.loggedOn', { date: formatDate(logDate, 'shortWithWeekday', today) });
  }

  return [...new Set(logs.map(getLogDate))].map((logDate) => (
    <DayCard key={logDate} title={formatTitle(logDate)}>
      {logs
        .filter((log) => getLogDate(log) === logDate)
        .map((log) => (
          <DoseLogRow key={log.doseLog.id} {...log} />
        ))}
    </DayCard>
  ));
}

import type { ReactElement } from 'react';
import type { DayDoses } from '@/core/dayDoses';
import { Card } from '@/design/Card';
import { EmptyState } from '@/design/EmptyState';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { DayCard } from './DayCard';
import { DayLogs } from './DayLogs';
import { OpenDoseRow } from './OpenDoseRow';
import { useDoseActions } from './useDoseActions';

interface OtherDayContentProps {
  day: DayDoses;
  onShowToday: () => void;
}

/** The doses of a day that was chosen in the week strip. */
export function OtherDayContent({ day, onShowToday }: OtherDayContentProps): ReactElement {
  const { t } = useI18n();
  const tense = day.date < useToday() ? 'past' : 'future';
  const actions = useDoseActions({ isBackFill: tense === 'past' });

  if (day.status === 'empty') {
    return (
      <Card>
        <EmptyState
          illustration="calendar"
          title={t(`today.day.${tense}.emptyTitle`)}
          hint={t(`today.day.${tense}.emptyHint`)}
          action={{ label: t('today.day.backToToday'), onPress: onShowToday }}
        />
      </Card>
    );
  }
  return (
    <>
      <DayCard title={t(`today.day.${tense}.openTitle`)}>
        {day.openDoses.map((dose) => (
          <OpenDoseRow key={dose.schedule.id} dose={dose} actions={actions} isInDayList />
        ))}
      </DayCard>
      <DayLogs date={day.date} logs={day.logs} />
    </>
  );
}

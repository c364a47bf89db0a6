import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '@/core/calendar';
import type { Schedule } from '@/core/model';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { getScheduleStatus, type ScheduleStatus } from '@/core/scheduleStatus';
import { listTitrationStages } from '@/core/titration';
import { setScheduleActive } from '@/db/scheduleWrites';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { spacing } from '@/design/tokens';
import { useToday } from '@/features/common/clock';
import { useLogbookMutation } from '@/features/common/useLogbookMutation';
import type { I18n } from '@/i18n/createI18n';
import { useI18n } from '@/i18n/useI18n';
import { formatSchedule } from './scheduleSummary';
import { TitrationRamp } from './TitrationRamp';

const STOPPED_ICONS = { paused: Pause, ended: CalendarCheck };

/** A schedule on its compound's screen. It opens the editor. */
export function ScheduleCard({ details }: { details: ScheduleDetails }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useToday();
  const mutate = useLogbookMutation();
  const { schedule, titrationSteps, compound } = details;
  const status = getScheduleStatus(schedule, today);
  const shownStatus = status === 'running' && compound.archived ? 'paused' : status;
  const summary = formatSchedule(i18n, details, today);

  function resumeSchedule(): void {
    mutate((database) => setScheduleActive(database, schedule.id, { active: true, today }), {
      message: t('schedules.resumed'),
    });
  }

  return (
    <Card>
      <View style={styles.row}>
        <ItemRow
          title={summary}
          subtitle={formatStatus(i18n, schedule, { status: shownStatus, today })}
          leading={
            shownStatus === 'running' ? (
              <IconTile icon={schedule.remindersOn ? Bell : BellOff} />
            ) : (
              <IconTile icon={STOPPED_ICONS[shownStatus]} color="secondaryText" />
            )
          }
          onPress={() =>
            router.navigate({ pathname: '/schedules/[id]', params: { id: schedule.id } })
          }
        />
      </View>
      {titrationSteps.length > 0 && status !== 'ended' && (
        <TitrationRamp
          stages={listTitrationStages(schedule, titrationSteps, today)}
          unit={compound.unit}
        />
      )}
      {status === 'paused' && !compound.archived && (
        <Button
          label={t('schedules.resume')}
          accessibilityLabel={t('schedules.resumeSchedule', { summary })}
          icon={Play}
          variant="secondary"
          size="small"
          onPress={resumeSchedule}
        />
      )}
    </Card>
  );
}

/** "8:00 AM · Until Mar 1 · Reminders on" */
function formatStatus(
  { t, formatDate, formatTime }: I18n,
  { timeOfDay, startDate, endDate, remindersOn }: Schedule,
  { status, today }: { status: ScheduleStatus; today: LocalDate },
): string {
  const formatValues = (date: LocalDate) => ({ date: formatDate(date, 'short', today) });
  const parts = [
    formatTime(timeOfDay),
    status === 'paused' && t('schedules.summary.paused'),
    startDate > today && t('schedules.summary.startsOn', formatValues(startDate)),
    endDate !== null &&
      t(`schedules.summary.${status === 'ended' ? 'endedOn' : 'endsOn'}`, formatValues(endDate)),
    status === 'running' && t(`schedules.summary.${remindersOn ? 'remindersOn' : 'remindersOff'}`),
  ];
  return parts.filter(Boolean).join(' · ');
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.md },
});

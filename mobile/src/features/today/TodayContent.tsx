import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { getDoseKey } from '@/core/dueDoses';
import type { TodayOverview } from '@/db/todayOverview';
import { CardList } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { ItemRow } from '@/design/ItemRow';
import { EqualColumns } from '@/design/Layout';
import { CheckInTile } from '@/features/checkIns/CheckInTile';
import { useToday } from '@/features/common/clock';
import { ReminderBanner } from '@/features/reminders/ReminderBanner';
import { WeightTile } from '@/features/weight/WeightTile';
import { useI18n } from '@/i18n/useI18n';
import { DayLogs } from './DayLogs';
import { DueDoseCard } from './DueDoseCard';
import { NextDoseCard } from './NextDoseCard';
import { OpenDoseRow } from './OpenDoseRow';
import {
  FirstCompoundCard,
  FirstScheduleCard,
  NoUpcomingDosesCard,
  UnscheduledCompoundRow,
} from './setupCards';
import { useDoseActions } from './useDoseActions';

export function TodayContent({ overview }: { overview: TodayOverview }): ReactElement {
  const { t } = useI18n();
  const today = useToday();
  const actions = useDoseActions();
  const { dueDoses, nextDoses, earlierDoseCount, unusedCompounds, zoneAges } = overview;
  const [dueDose, ...otherDueDoses] = dueDoses;
  const [nextDose, ...laterDoses] = nextDoses;
  const logs = overview.week.find(({ date }) => date === today)?.logs ?? [];
  const featuredCompound = dueDose || nextDose ? undefined : unusedCompounds[0];
  const listedCompounds = unusedCompounds.filter((compound) => compound !== featuredCompound);

  function renderMainCard(): ReactElement {
    if (dueDose) return <DueDoseCard dose={dueDose} zoneAges={zoneAges} actions={actions} />;
    if (nextDose) {
      return (
        <NextDoseCard
          dose={nextDose}
          laterDoses={laterDoses}
          zoneAges={zoneAges}
          isDayDone={logs.length > 0}
        />
      );
    }
    if (featuredCompound) return <FirstScheduleCard compound={featuredCompound} />;
    return overview.hasCompounds ? <NoUpcomingDosesCard /> : <FirstCompoundCard />;
  }

  return (
    <>
      {renderMainCard()}
      <ReminderBanner needsPermission={overview.hasReminders} />
      {otherDueDoses.length + earlierDoseCount + listedCompounds.length > 0 && (
        <CardList>
          {otherDueDoses.map((dose) => (
            <OpenDoseRow key={getDoseKey(dose)} dose={dose} actions={actions} />
          ))}
          {earlierDoseCount > 0 && (
            <ItemRow
              title={t('today.earlier.rowTitle', { count: earlierDoseCount })}
              subtitle={t('today.earlier.rowHint')}
              leading={<IconTile icon={History} color="warning" />}
              onPress={() => router.navigate('/doses/overdue')}
            />
          )}
          {listedCompounds.map((compound) => (
            <UnscheduledCompoundRow key={compound.id} compound={compound} />
          ))}
        </CardList>
      )}
      <DayLogs date={today} logs={logs} />
      <EqualColumns>
        <CheckInTile />
        <WeightTile />
      </EqualColumns>
    </>
  );
}

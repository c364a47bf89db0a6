import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { countDaysBetween } from '@/core/calendar';
import type { ZoneAges } from '@/core/siteRotation';
import type { TodayDose } from '@/db/todayOverview';
import { Card, Divider } from '@/design/Card';
import { IconTile } from '@/design/IconTile';
import { Column, Row } from '@/design/Layout';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import { DoseSummary } from './DoseSummary';
import { useDoseTexts } from './useDoseTexts';

interface NextDoseCardProps {
  dose: TodayDose;
  /** The doses that follow on the same day. */
  laterDoses: TodayDose[];
  zoneAges: ZoneAges;
  isDayDone: boolean;
}

/** It has no button: nothing is due, and one would invite a double dose. */
export function NextDoseCard({
  dose,
  laterDoses,
  zoneAges,
  isDayDone,
}: NextDoseCardProps): ReactElement {
  const { t } = useI18n();
  const dayCount = countDaysBetween(useToday(), dose.date);
  const { dayAndTime } = useDoseTexts(dose);
  return (
    <Card>
      <Row>
        <IconTile
          icon={isDayDone ? CircleCheck : CalendarClock}
          color={isDayDone ? 'success' : 'accent'}
        />
        <Column gap="none" fill>
          <Text variant="bodyStrong" role="heading">
            {t(isDayDone ? 'today.next.allDone' : 'today.next.nothingDue')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {dayCount === 1
              ? t('today.next.tomorrow')
              : t('today.next.inDays', { count: dayCount })}
          </Text>
        </Column>
      </Row>
      <Divider />
      <DoseSummary
        dose={dose}
        zoneAges={zoneAges}
        pill={<Pill label={dayAndTime} tone="neutral" />}
      />
      {laterDoses.length > 0 && (
        <Column gap="xs">
          {laterDoses.map((laterDose) => (
            <LaterDoseLine key={laterDose.schedule.id} dose={laterDose} />
          ))}
        </Column>
      )}
    </Card>
  );
}

function LaterDoseLine({ dose }: { dose: TodayDose }): ReactElement {
  const { title, time } = useDoseTexts(dose);
  return (
    <Row justify="space-between" accessible>
      <Text variant="label">{title}</Text>
      <Text variant="caption" color="secondaryText">
        {time}
      </Text>
    </Row>
  );
}

import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { toLocalDate } from '@/core/calendar';
import { isOverdue, type ScheduledDose } from '@/core/dueDoses';
import type { Compound } from '@/core/model';
import { Card, Divider } from '@/design/Card';
import { Column, Row } from '@/design/Layout';
import { Numeral } from '@/design/Numeral';
import { Pill } from '@/design/Pill';
import { Text } from '@/design/Text';
import { useNow } from '@/features/common/clock';
import { CompoundIcon } from '@/features/common/CompoundIcon';
import { useI18n } from '@/i18n/useI18n';

interface CompoundSummaryCardProps {
  compound: Compound;
  nextDose: ScheduledDose | null;
}

export function CompoundSummaryCard({
  compound,
  nextDose,
}: CompoundSummaryCardProps): ReactElement {
  const { t } = useI18n();
  const unit = t(`common.units.${compound.unit}`);
  return (
    <Card>
      <Row>
        <CompoundIcon compound={compound} size="large" />
        {nextDose ? (
          <NextDose dose={nextDose} unit={unit} />
        ) : (
          <Column gap="none" fill>
            <Text variant="cardTitle">{t(`common.categories.${compound.category}`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t('compounds.detail.measuredIn', { unit })}
            </Text>
          </Column>
        )}
      </Row>
      {compound.notes !== '' && (
        <>
          <Divider />
          <Text variant="caption" color="secondaryText" selectable>
            {compound.notes}
          </Text>
        </>
      )}
    </Card>
  );
}

function NextDose({ dose, unit }: { dose: ScheduledDose; unit: string }): ReactElement {
  const { t, formatDay, formatNumber, formatTime } = useI18n();
  const now = useNow();
  const isDoseOverdue = isOverdue(dose, now);
  const dueText = t('common.dayAndTime', {
    day: formatDay(dose.date, toLocalDate(now)),
    time: formatTime(dose.schedule.timeOfDay),
  });
  return (
    <Row gap="xs" justify="space-between" wrap fill accessible>
      <Column gap="none">
        <Text variant="captionStrong" color={isDoseOverdue ? 'warning' : 'secondaryText'}>
          {t(isDoseOverdue ? 'compounds.detail.overdue' : 'compounds.detail.nextDose')}
        </Text>
        <Numeral value={formatNumber(dose.amount)} unit={unit} />
      </Column>
      <Pill label={dueText} icon={Clock} tone={isDoseOverdue ? 'warning' : 'accent'} />
    </Row>
  );
}

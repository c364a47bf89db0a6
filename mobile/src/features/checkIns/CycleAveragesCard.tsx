import { useState, type ReactElement } from 'react';
import { listCycleAverages } from '@/core/checkInAverages';
import type { CheckInMetric } from '@/core/model';
import type { CheckInHistory } from '@/db/checkInHistory';
import { Card } from '@/design/Card';
import { Chip } from '@/design/Chip';
import { CardHeading } from '@/design/Heading';
import { Row } from '@/design/Layout';
import { Text } from '@/design/Text';
import { useI18n } from '@/i18n/useI18n';
import { AverageBarChart } from './AverageBarChart';

interface CycleAveragesCardProps {
  history: CheckInHistory;
  metric: CheckInMetric;
}

export function CycleAveragesCard({
  history,
  metric,
}: CycleAveragesCardProps): ReactElement | null {
  const { t } = useI18n();
  const [compoundId, setCompoundId] = useState<string | null>(null);
  const cycle =
    history.cycles.find(({ compound }) => compound.id === compoundId) ?? history.cycles[0];
  if (!cycle) return null;

  const bars = listCycleAverages(history.checkIns, metric, cycle.doseDates).map((average, day) => ({
    ...average,
    axisLabel: String(day),
    name: t('checkIns.history.cycleDayLabel', { day }),
  }));

  return (
    <Card>
      <CardHeading title={t('checkIns.history.cycleTitle')} />
      <Row gap="xs" wrap role="radiogroup" accessibilityLabel={t('checkIns.history.compound')}>
        {history.cycles.map(({ compound }) => (
          <Chip
            key={compound.id}
            label={compound.name}
            background="field"
            isSelected={compound.id === cycle.compound.id}
            onPress={() => setCompoundId(compound.id)}
          />
        ))}
      </Row>
      {bars.length > 0 && <AverageBarChart bars={bars} color={cycle.compound.category} />}
      <Text variant="caption" color="secondaryText">
        {t(bars.length > 0 ? 'checkIns.history.cycleCaption' : 'checkIns.history.cycleEmpty')}
      </Text>
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { DateRange } from '@/core/calendar';
import type { Compound } from '@/core/model';
import type { WeightPeriod } from '@/core/weightChart';
import { calculateWeightChange } from '@/core/weightUnits';
import { Row } from '@/design/Layout';
import { Numeral } from '@/design/Numeral';
import { ChangePill } from '@/features/charts/ChangePill';
import { useI18n } from '@/i18n/useI18n';
import { useWeightChartData } from './useWeightChartData';
import { useWeightFormat } from './useWeightFormat';

interface WeightHeadlineProps {
  period: WeightPeriod;
  range: DateRange;
  compound: Compound | null;
}

const NO_VALUE = '–';

/** The last weight in `range`, and its change from the first. The chart shows a failed read. */
export function WeightHeadline({ period, range, compound }: WeightHeadlineProps): ReactElement {
  const { t } = useI18n();
  const { unit, unitLabel, formatWeightValue, formatWeightChange } = useWeightFormat();
  const summary = useWeightChartData(range, compound).data?.summary;
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Numeral value={summary ? formatWeightValue(summary.lastKg) : NO_VALUE} unit={unitLabel} />
      {summary && summary.entryCount > 1 && (
        <ChangePill
          change={calculateWeightChange(summary.firstKg, summary.lastKg, unit)}
          label={t(`weight.changeInPeriod.${period}`, {
            change: formatWeightChange(summary.firstKg, summary.lastKg),
          })}
        />
      )}
    </Row>
  );
}

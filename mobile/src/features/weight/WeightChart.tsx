import type { ReactElement } from 'react';
import type { DateRange } from '@/core/calendar';
import type { Compound } from '@/core/model';
import { calculateValueAxis } from '@/core/valueAxis';
import { MIN_WEIGHT_AXIS_SPAN_KG } from '@/core/weightChart';
import { convertFromKg } from '@/core/weightUnits';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { useAxisFormat } from '@/features/charts/useAxisFormat';
import { QueryContent } from '@/features/common/QueryContent';
import { DoseBand } from './DoseBand';
import { useWeightChartData, type WeightChartData } from './useWeightChartData';
import { useWeightChartText } from './useWeightChartText';
import { useWeightFormat } from './useWeightFormat';

interface WeightChartProps {
  range: DateRange;
  /** The compound whose doses are shown under the weights. */
  compound: Compound | null;
}

export function WeightChart({ range, compound }: WeightChartProps): ReactElement {
  const query = useWeightChartData(range, compound);
  return <QueryContent query={query}>{(data) => <LoadedWeightChart data={data} />}</QueryContent>;
}

function LoadedWeightChart({ data }: { data: WeightChartData }): ReactElement {
  const { unit } = useWeightFormat();
  const axisFormat = useAxisFormat();
  const { summarizeChart, describeSample } = useWeightChartText();
  const { samples, range, compound, doseMarkers } = data;
  const points = samples.map((sample) => ({ ...sample, value: convertFromKg(sample.kg, unit) }));
  const valueAxis = calculateValueAxis(
    points.map(({ value }) => value),
    convertFromKg(MIN_WEIGHT_AXIS_SPAN_KG, unit),
  );
  return (
    <TimeSeriesChart
      variant="area"
      points={points}
      range={range}
      valueAxis={valueAxis}
      axisFormat={axisFormat}
      summary={summarizeChart(data)}
      describePoint={describeSample}
      renderBand={(scale) =>
        compound && <DoseBand markers={doseMarkers} color={compound.category} scale={scale} />
      }
    />
  );
}

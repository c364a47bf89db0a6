import type { ReactElement } from 'react';
import type { LabTrendPoint } from '@/core/labTrend';
import { isSameLabUnit } from '@/core/labUnits';
import type { PointDescription } from '@/design/charts/ChartMarkers';
import { TimeSeriesChart } from '@/design/charts/TimeSeriesChart';
import { useAxisFormat } from '@/features/charts/useAxisFormat';
import { useI18n } from '@/i18n/useI18n';
import { formatLabValue } from './formatLabValue';

/** `points` is oldest first, and in the unit of its last result. */
export function LabTrendChart({ points }: { points: LabTrendPoint[] }): ReactElement | null {
  const i18n = useI18n();
  const { t, formatDate } = i18n;
  const axisFormat = useAxisFormat();
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const { unit } = lastPoint.result;
  const formatValue = (value: number) => formatLabValue(i18n, { value, unit });

  function describePoint({ value, result }: LabTrendPoint): PointDescription {
    return {
      value: isSameLabUnit(result.unit, unit)
        ? formatValue(value)
        : t('labs.trend.convertedValue', {
            value: formatValue(value),
            enteredValue: formatLabValue(i18n, result),
          }),
      date: formatDate(result.drawnOn, 'withYear'),
    };
  }

  const first = describePoint(firstPoint);
  const last = describePoint(lastPoint);
  const values = points.map(({ value }) => value);
  const summary =
    points.length === 1
      ? t('labs.trend.oneResult', last)
      : t('labs.trend.summary', {
          firstValue: first.value,
          firstDate: first.date,
          lastValue: last.value,
          lastDate: last.date,
          lowest: formatValue(Math.min(...values)),
          highest: formatValue(Math.max(...values)),
        });

  return (
    <TimeSeriesChart
      variant="points"
      points={points}
      range={{ fromDate: firstPoint.result.drawnOn, toDate: lastPoint.result.drawnOn }}
      axisFormat={axisFormat}
      summary={summary}
      describePoint={describePoint}
    />
  );
}

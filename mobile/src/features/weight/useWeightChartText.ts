import { getRecordedDate, type RecordedDateTime } from '@/core/calendar';
import { listDoseSteps, type WeightSample, type WeightSummary } from '@/core/weightChart';
import { convertFromKg } from '@/core/weightUnits';
import type { PointDescription } from '@/design/charts/ChartMarkers';
import { useToday } from '@/features/common/clock';
import { useI18n } from '@/i18n/useI18n';
import type { WeightChartData } from './useWeightChartData';
import { useWeightFormat } from './useWeightFormat';

interface WeightChartText {
  summarizeChart(data: WeightChartData): string;
  describeSample(sample: WeightSample): PointDescription;
}

/** A screen reader hears the latest steps only; the Timeline has every dose. */
const MAX_SPOKEN_STEP_COUNT = 6;

export function useWeightChartText(): WeightChartText {
  const { t, formatAmount, formatDate, formatDateTime } = useI18n();
  const { unit, formatWeight } = useWeightFormat();
  const today = useToday();

  function formatDateOf(dateTime: RecordedDateTime): string {
    return formatDate(getRecordedDate(dateTime), 'short', today);
  }

  function summarizeWeights(summary: WeightSummary): string {
    const lastWeight = formatWeight(summary.lastKg);
    const lastDate = formatDateOf(summary.lastMeasuredAt);
    if (summary.entryCount === 1) {
      return t('weight.chart.oneEntry', { weight: lastWeight, date: lastDate });
    }
    return t('weight.chart.summary', {
      firstWeight: formatWeight(summary.firstKg),
      firstDate: formatDateOf(summary.firstMeasuredAt),
      lastWeight,
      lastDate,
      lowest: formatWeight(summary.lowestKg),
      highest: formatWeight(summary.highestKg),
    });
  }

  function summarizeChart({ summary, compound, doseMarkers }: WeightChartData): string {
    if (summary === null) return t('weight.chart.noEntries');
    if (compound === null || doseMarkers.length === 0) return summarizeWeights(summary);
    const steps = listDoseSteps(doseMarkers)
      .slice(-MAX_SPOKEN_STEP_COUNT)
      .map((step) =>
        t('weight.chart.step', {
          amount: formatAmount(step.amount, step.unit),
          date: formatDateOf(step.takenAt),
        }),
      );
    return t('weight.chart.summaryWithDoses', {
      summary: summarizeWeights(summary),
      compound: compound.name,
      steps: steps.join(t('common.listSeparator')),
    });
  }

  function describeSample(sample: WeightSample): PointDescription {
    if (sample.entryCount === 1) {
      return {
        value: formatWeight(sample.kg),
        date: formatDateTime(sample.firstMeasuredAt, today),
      };
    }
    const weight = formatAmount(convertFromKg(sample.kg, unit), unit, 1);
    const from = formatDateOf(sample.firstMeasuredAt);
    const to = formatDateOf(sample.lastMeasuredAt);
    return {
      value: t('weight.chart.mean', { weight }),
      date: from === to ? from : t('weight.chart.dateRange', { from, to }),
    };
  }

  return { summarizeChart, describeSample };
}

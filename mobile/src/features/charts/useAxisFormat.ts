import type { AxisFormat } from '@/design/charts/TimeSeriesChart';
import { useI18n } from '@/i18n/useI18n';

/** The `axisFormat` of a `TimeSeriesChart`, in the user's locale. */
export function useAxisFormat(): AxisFormat {
  const { formatDate, formatNumber } = useI18n();
  return {
    formatValueTick: (value) => formatNumber(value),
    formatTimeTick: (date, unit) => {
      if (unit === 'day') return formatDate(date, 'short');
      if (unit === 'year') return date.slice(0, 4);
      const isJanuary = date.endsWith('-01-01');
      return formatDate(date, isJanuary ? 'monthWithYear' : 'month');
    },
  };
}

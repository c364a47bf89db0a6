import type { UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '@/core/calendar';
import type { Compound } from '@/core/model';
import type { DoseMarker } from '@/core/weightChart';
import { listDoseMarkers, readWeightSeries, type WeightSeries } from '@/db/weightChart';
import { useLogbookQuery } from '@/features/common/logbookQueries';

/** Includes the inputs, so that data kept during a reload is drawn on its own axis. */
export interface WeightChartData extends WeightSeries {
  range: DateRange;
  compound: Compound | null;
  doseMarkers: DoseMarker[];
}

export function useWeightChartData(
  range: DateRange,
  compound: Compound | null,
): UseQueryResult<WeightChartData> {
  return useLogbookQuery(['weightChart', range, compound], (database) => ({
    ...readWeightSeries(database, range),
    range,
    compound,
    doseMarkers: compound ? listDoseMarkers(database, compound.id, range) : [],
  }));
}

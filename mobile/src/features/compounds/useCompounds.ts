import type { UseQueryResult } from '@tanstack/react-query';
import type { Compound } from '@/core/model';
import type { ScheduleDetails } from '@/core/scheduleDetails';
import { listCompounds } from '@/db/compounds';
import { listSchedules } from '@/db/schedules';
import { useLogbookQuery } from '@/features/common/logbookQueries';

export interface CompoundWithSchedules extends Compound {
  schedules: ScheduleDetails[];
}

/** Every compound, archived ones included, ordered by name. */
export function useCompounds(): UseQueryResult<CompoundWithSchedules[]> {
  return useLogbookQuery(['compoundsWithSchedules'], (database) => {
    const schedules = listSchedules(database);
    return listCompounds(database).map((compound) => ({
      ...compound,
      schedules: schedules.filter(({ schedule }) => schedule.compoundId === compound.id),
    }));
  });
}

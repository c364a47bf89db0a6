import type { UseQueryResult } from '@tanstack/react-query';
import type { Compound, DoseLog, LabResult, WeightEntry } from '@/core/model';
import { findCheckIn } from '@/db/checkIns';
import { findCompound } from '@/db/compounds';
import { findLatestDose } from '@/db/doseLogs';
import { findLatestLabResult } from '@/db/labResults';
import { findLatestWeightEntry } from '@/db/weightEntries';
import { useToday } from '@/features/common/clock';
import { useLogbookQuery } from '@/features/common/logbookQueries';
import { useHistoryStartDate } from '@/features/common/useProAccess';

export interface LatestEntries {
  dose: { doseLog: DoseLog; compound: Compound } | null;
  hasCheckInToday: boolean;
  weightEntry: WeightEntry | null;
  labResult: LabResult | null;
}

export function useLatestEntries(): UseQueryResult<LatestEntries> {
  const today = useToday();
  const startDate = useHistoryStartDate();
  return useLogbookQuery(['latestEntries', today, startDate], (database) => {
    const doseLog = findLatestDose(database);
    const compound = doseLog && findCompound(database, doseLog.compoundId);
    return {
      dose: doseLog && compound && { doseLog, compound },
      hasCheckInToday: findCheckIn(database, today) !== null,
      weightEntry: findLatestWeightEntry(database, startDate),
      // Only its date is shown, so the history limit does not apply.
      labResult: findLatestLabResult(database),
    };
  });
}

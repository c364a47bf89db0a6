import { addDays, getRecordedDate, type LocalDate } from '@/core/calendar';
import type {
  CheckIn,
  Compound,
  DoseLog,
  LabResult,
  Schedule,
  TitrationStep,
  Vial,
  WeightEntry,
} from '@/core/model';
import { createRandom } from './createRandom';
import { generateDoses } from './generateDoses';
import { generateCheckIns, generateLabResults, generateWeightEntries } from './generateRecords';
import { generateCompound, generateSchedules } from './generateSchedules';
import type { SampleProtocol } from './sampleProtocols';

export interface SampleLogbook {
  compounds: Compound[];
  vials: Vial[];
  schedules: Schedule[];
  titrationSteps: TitrationStep[];
  doseLogs: DoseLog[];
  checkIns: CheckIn[];
  weightEntries: WeightEntry[];
  labResults: LabResult[];
}

const DEFAULT_SEED = 20_270_111;

/** Generates `protocol.dayCount` days of history. Nothing is logged on `today` itself. */
export function generateLogbook(
  protocol: SampleProtocol,
  today: LocalDate,
  seed = DEFAULT_SEED,
): SampleLogbook {
  const drawNumber = createRandom(seed);
  const startDate = addDays(today, -protocol.dayCount);
  const period = { fromDate: startDate, toDate: today };
  const compounds = protocol.compounds.map((sample) => generateCompound(sample, startDate));
  const schedules = protocol.compounds.flatMap((sample) => generateSchedules(sample, period));
  const { doseLogs, vials } = generateDoses(schedules, period, drawNumber);
  const doseDates = new Set(
    doseLogs
      .filter((log) => log.compoundId === compounds[0]?.id && log.status === 'taken')
      .map((log) => getRecordedDate(log.takenAt)),
  );
  return {
    compounds,
    vials,
    schedules: schedules.map(({ schedule }) => schedule),
    titrationSteps: schedules.flatMap(({ titrationSteps }) => titrationSteps),
    doseLogs,
    checkIns: generateCheckIns(protocol, { startDate, doseDates }, drawNumber),
    weightEntries: generateWeightEntries(protocol, startDate, drawNumber),
    labResults: generateLabResults(protocol, startDate, drawNumber),
  };
}

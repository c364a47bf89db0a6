import type { DoseAmount } from '@/core/doseUnits';
import { getDoseKey, type ScheduledDose } from '@/core/dueDoses';
import type { DoseLog } from '@/core/model';
import { isRecentDose } from '@/core/recentDose';
import { calculateVialRemainder, type VialRemainder, type VialUsage } from '@/core/vialRemainder';
import type { Database } from './database';
import { findDoseLog, findPreviousDose, type OccurrenceLink } from './doseLogs';
import { findPreviousStep, findScheduledDose, readOccurrenceChoices } from './dueDoses';
import { listActiveSchedules } from './schedules';
import { listAdjacentSiteDoses } from './siteUsage';
import { findVial, listOpenVials, listVialUsages } from './vials';

export interface DoseContextQuery extends Pick<DoseLog, 'id' | 'compoundId' | 'takenAt'> {
  link: OccurrenceLink | null;
}

export interface VialChoice extends VialUsage {
  /** What is left now. Unlike `doseTotals`, it counts the stored version of the dose. */
  remainder: VialRemainder;
}

/** What Log Dose shows around a dose, which is itself left out. */
export interface DoseContext {
  siteDoses: DoseLog[];
  previousDose: DoseLog | null;
  isPreviousDoseRecent: boolean;
  linkedDose: ScheduledDose | null;
  /** The last taken amount of the linked schedule, when `linkedDose` is a new step. */
  previousStep: DoseAmount | null;
  /** The open occurrences and the linked one, latest first. */
  linkableDoses: ScheduledDose[];
  /** The compound's open vials, and the stored log's vial if that is finished. */
  vialChoices: VialChoice[];
}

export function readDoseContext(database: Database, dose: DoseContextQuery): DoseContext {
  const { id, compoundId, takenAt, link } = dose;
  const linkedDose = link && findScheduledDose(database, link);
  const { openDoses } = readOccurrenceChoices(database, {
    compoundId,
    takenAt: new Date(takenAt),
    editedLogId: id,
  });
  const isLinkListed = !linkedDose || openDoses.map(getDoseKey).includes(getDoseKey(linkedDose));
  const linkableDoses = isLinkListed ? openDoses : [...openDoses, linkedDose];
  const previousDose = findPreviousDose(database, dose);

  return {
    siteDoses: listAdjacentSiteDoses(database, dose),
    previousDose,
    isPreviousDoseRecent:
      previousDose !== null &&
      isRecentDose(previousDose, {
        schedules: listActiveSchedules(database, compoundId),
        takenAt: new Date(takenAt),
        dueAt: linkedDose?.dueAt,
      }),
    linkedDose,
    previousStep: linkedDose && findPreviousStep(database, linkedDose),
    linkableDoses: linkableDoses.sort(
      (first, second) => second.dueAt.getTime() - first.dueAt.getTime(),
    ),
    vialChoices: listVialChoices(database, dose),
  };
}

function listVialChoices(database: Database, { id, compoundId }: DoseContextQuery): VialChoice[] {
  const storedLog = findDoseLog(database, id);
  const storedVial = storedLog?.vialId ? findVial(database, storedLog.vialId) : null;
  const vials = listOpenVials(database, compoundId);
  if (storedVial?.finished && storedVial.compoundId === compoundId) vials.push(storedVial);

  return listVialUsages(database, vials, id).map(({ vial, doseTotals }) => {
    const holdsStoredDose = storedLog?.vialId === vial.id && storedLog.status === 'taken';
    const doses = holdsStoredDose ? [...doseTotals, storedLog] : doseTotals;
    return { vial, doseTotals, remainder: calculateVialRemainder(vial, doses) };
  });
}

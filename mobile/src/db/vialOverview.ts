import type { LocalDate } from '@/core/calendar';
import type { TrackedSchedule } from '@/core/dueDoses';
import type { Compound, Vial } from '@/core/model';
import type { DoseAmount } from '@/core/doseUnits';
import type { VialUsage } from '@/core/vialRemainder';
import { findCompound } from './compounds';
import type { Database } from './database';
import { listTrackedSchedules } from './dueDoses';
import { findVial, listFinishedVials, listOpenVials, listVialUsages } from './vials';

export interface CompoundVialList {
  openVials: VialUsage[];
  finishedVials: Vial[];
  /** Whether finished vials exist beyond `finishedLimit`. */
  hasOlderVials: boolean;
  schedules: TrackedSchedule[];
}

export interface VialEditorData {
  compound: Compound;
  /** `null` for a new vial. */
  vial: Vial | null;
  /** The compound's most recently opened vial, which prefills a new one. */
  previousVial: Vial | null;
  doseTotals: DoseAmount[];
  schedules: TrackedSchedule[];
}

function listCompoundTrackedSchedules(database: Database, compoundId: string, today: LocalDate) {
  return listTrackedSchedules(database, today).filter(({ compound }) => compound.id === compoundId);
}

export function readCompoundVials(
  database: Database,
  query: { compoundId: string; today: LocalDate; finishedLimit: number },
): CompoundVialList {
  const { compoundId, today, finishedLimit } = query;
  const finishedVials = listFinishedVials(database, compoundId, finishedLimit + 1);
  return {
    openVials: listVialUsages(database, listOpenVials(database, compoundId)),
    finishedVials: finishedVials.slice(0, finishedLimit),
    hasOlderVials: finishedVials.length > finishedLimit,
    schedules: listCompoundTrackedSchedules(database, compoundId, today),
  };
}

/** `null` when the compound does not exist. */
export function readNewVialData(
  database: Database,
  compoundId: string,
  today: LocalDate,
): VialEditorData | null {
  const compound = findCompound(database, compoundId);
  if (compound === null) return null;
  const [previousVial = null] = [
    ...listOpenVials(database, compoundId),
    ...listFinishedVials(database, compoundId, 1),
  ].sort((first, second) => second.openedOn.localeCompare(first.openedOn));
  const schedules = listCompoundTrackedSchedules(database, compoundId, today);
  return { compound, vial: null, previousVial, doseTotals: [], schedules };
}

/** `null` when the vial does not exist. */
export function readVialData(
  database: Database,
  vialId: string,
  today: LocalDate,
): VialEditorData | null {
  const vial = findVial(database, vialId);
  const data = vial && readNewVialData(database, vial.compoundId, today);
  if (vial === null || data === null) return null;
  const doseTotals = listVialUsages(database, [vial]).flatMap((usage) => usage.doseTotals);
  return { ...data, vial, doseTotals };
}

import { toInstant, type LocalDate } from '@/core/calendar';
import type { DoseAmount } from '@/core/doseUnits';
import { listNextDoses, type TrackedSchedule } from '@/core/dueDoses';
import type { Compound, Vial } from '@/core/model';
import {
  calculateVialRemainder,
  findDefaultVial,
  isExceededByDose,
  isVialEmpty,
  type VialUsage,
} from '@/core/vialRemainder';
import { findCompound } from './compounds';
import type { Database } from './database';
import { findLatestDose } from './doseLogs';
import { listTrackedSchedules } from './dueDoses';
import { findVial, listFinishedVials, listOpenVials, listVialUsages } from './vials';

export interface CompoundVialList {
  openVials: VialUsage[];
  finishedVials: Vial[];
  /** Whether finished vials exist beyond `finishedLimit`. */
  hasOlderVials: boolean;
  /** The vial that the next doses come from, or `null` when no open vial has anything left. */
  vialInUseId: string | null;
  /** The amount of the next scheduled dose, else that of the last dose. */
  nextDose: DoseAmount | null;
  schedules: TrackedSchedule[];
}

export interface VialEditorData {
  compound: Compound;
  /** `null` for a new vial. */
  vial: Vial | null;
  /** The compound's latest vial, which prefills a new one. */
  previousVial: Vial | null;
  /** For a new vial, the open one that holds less than the next dose. */
  replacedVial: VialUsage | null;
  doseTotals: DoseAmount[];
  /** Empty while the next doses come from another vial. */
  schedules: TrackedSchedule[];
}

export function readCompoundVials(
  database: Database,
  query: { compoundId: string; today: LocalDate; finishedLimit: number },
): CompoundVialList {
  const { compoundId, today, finishedLimit } = query;
  const openVials = listVialUsages(database, listOpenVials(database, compoundId));
  const finishedVials = listFinishedVials(database, compoundId, finishedLimit + 1);
  const schedules = listTrackedSchedules(database, today, compoundId);
  const latestDose = findLatestDose(database, compoundId);
  const [scheduledDose] = listNextDoses(schedules, toInstant(today, '00:00'));
  const nextDose = scheduledDose
    ? { amount: scheduledDose.amount, unit: scheduledDose.compound.unit }
    : latestDose;
  const vialInUse = findDefaultVial(
    openVials.filter(
      ({ vial, doseTotals }) => !isVialEmpty(calculateVialRemainder(vial, doseTotals)),
    ),
    { date: today, dose: nextDose, previousVialId: latestDose?.vialId ?? null },
  );
  return {
    openVials,
    finishedVials: finishedVials.slice(0, finishedLimit),
    hasOlderVials: finishedVials.length > finishedLimit,
    vialInUseId: vialInUse?.id ?? null,
    nextDose,
    schedules,
  };
}

/** `null` when the compound does not exist. */
export function readNewVialData(
  database: Database,
  compoundId: string,
  today: LocalDate,
): VialEditorData | null {
  return readEditorData(database, { compoundId, vial: null, today });
}

/** `null` when the vial does not exist. */
export function readVialData(
  database: Database,
  vialId: string,
  today: LocalDate,
): VialEditorData | null {
  const vial = findVial(database, vialId);
  return vial && readEditorData(database, { compoundId: vial.compoundId, vial, today });
}

function readEditorData(
  database: Database,
  { compoundId, vial, today }: { compoundId: string; vial: Vial | null; today: LocalDate },
): VialEditorData | null {
  const compound = findCompound(database, compoundId);
  if (compound === null) return null;
  const list = readCompoundVials(database, { compoundId, today, finishedLimit: 1 });
  const [usage] = vial ? listVialUsages(database, [vial]) : [];
  const { nextDose } = list;
  const replacedVial =
    vial === null && nextDose
      ? list.openVials.find((openVial) => isExceededByDose(openVial, nextDose))
      : undefined;
  const isNextInUse = [null, vial?.id, replacedVial?.vial.id].includes(list.vialInUseId);
  return {
    compound,
    vial,
    previousVial: list.openVials[0]?.vial ?? list.finishedVials[0] ?? null,
    replacedVial: replacedVial ?? null,
    doseTotals: usage?.doseTotals ?? [],
    schedules: isNextInUse ? list.schedules : [],
  };
}

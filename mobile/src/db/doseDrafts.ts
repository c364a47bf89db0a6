import { getRecordedDate, toLocalDate, toRecordedDateTime } from '@/core/calendar';
import {
  findNearestDose,
  getDoseKey,
  isOverdue,
  listCurrentDoses,
  type ScheduledDose,
} from '@/core/dueDoses';
import type { Compound, DoseLog } from '@/core/model';
import { suggestSiteZone } from '@/core/siteSuggestion';
import type { SiteZone } from '@/core/siteZones';
import { findDefaultVial } from '@/core/vialRemainder';
import { listUnarchivedCompounds } from './compounds';
import type { Database } from './database';
import {
  findLatestDose,
  findOccurrenceLog,
  findPreviousDose,
  type OccurrenceLink,
} from './doseLogs';
import { findScheduledDose, listTrackedSchedules, readOccurrenceChoices } from './dueDoses';
import { listLatestSiteDoses } from './siteUsage';
import { listOpenVials, listVialUsages } from './vials';

/** The values of Log Dose that follow from the compound and the time until the user sets them. */
export interface DoseDefaults extends Pick<DoseLog, 'unit' | 'vialId'> {
  link: OccurrenceLink | null;
  /** `null` when the compound has neither a linked occurrence nor an earlier dose. */
  amount: number | null;
}

export interface DoseDraft
  extends DoseDefaults, Pick<DoseLog, 'id' | 'compoundId' | 'takenAt' | 'siteZone'> {
  suggestedZone: SiteZone | null;
  /** Whether `link` is the requested occurrence, which a change of time must not replace. */
  isLinkRequested: boolean;
}

interface DoseDefaultsQuery extends Pick<DoseLog, 'id' | 'takenAt'> {
  compound: Compound;
  /** `undefined` preselects an occurrence, and `null` is an extra dose. */
  link?: OccurrenceLink | null;
}

export interface DoseDraftRequest {
  /** The id of the new log. */
  id: string;
  now: Date;
  compoundId?: string;
  link?: OccurrenceLink;
  /** The zone that the opening screen suggested. */
  suggestedZone?: SiteZone;
  /** Dates the dose at its occurrence even though Today still shows that as overdue. */
  isBackFill?: boolean;
}

export function toOccurrenceLink({ schedule, date }: ScheduledDose): OccurrenceLink {
  return { scheduleId: schedule.id, scheduledDate: date };
}

export function readSuggestedZone(database: Database, compound: Compound): SiteZone | null {
  return suggestSiteZone(compound.rotationZones, listLatestSiteDoses(database));
}

export function readDoseDefaults(
  database: Database,
  { id, compound, takenAt, link }: DoseDefaultsQuery,
): DoseDefaults {
  const compoundId = compound.id;
  const scheduledDose =
    link === undefined
      ? readOccurrenceChoices(database, { compoundId, takenAt: new Date(takenAt), editedLogId: id })
          .preselectedDose
      : link && findScheduledDose(database, link);
  const previousDose = findPreviousDose(database, { id, compoundId, takenAt });
  const vialUsages = listVialUsages(database, listOpenVials(database, compoundId), id);
  const dose = scheduledDose ? { amount: scheduledDose.amount, unit: compound.unit } : previousDose;
  const vial = findDefaultVial(vialUsages, {
    date: getRecordedDate(takenAt),
    dose,
    previousVialId: previousDose?.vialId ?? null,
  });
  return {
    link: scheduledDose && toOccurrenceLink(scheduledDose),
    amount: dose?.amount ?? null,
    unit: dose?.unit ?? compound.unit,
    vialId: vial?.id ?? null,
  };
}

/** Prefills a new log. `null` when the requested compound is missing or archived. */
export function readDoseDraft(database: Database, request: DoseDraftRequest): DoseDraft | null {
  const { id, now } = request;
  const requestedDose = request.link ? findOpenDose(database, request.link) : null;
  const compoundId = requestedDose?.compound.id ?? request.compoundId;
  const compound = findDraftCompound(database, compoundId, now);
  if (compound === null) return null;

  const isBackFill =
    requestedDose !== null &&
    isOverdue(requestedDose, now) &&
    (request.isBackFill === true || !isCurrentDose(database, requestedDose, now));
  const takenAt = toRecordedDateTime(isBackFill ? requestedDose.dueAt : now);
  const link = requestedDose ? toOccurrenceLink(requestedDose) : undefined;
  // A back-filled dose was injected already, so a suggestion would record a guess.
  const suggestedZone = isBackFill
    ? null
    : (request.suggestedZone ?? readSuggestedZone(database, compound));

  return {
    ...readDoseDefaults(database, { id, compound, takenAt, link }),
    id,
    compoundId: compound.id,
    takenAt,
    siteZone: suggestedZone,
    suggestedZone,
    isLinkRequested: link !== undefined,
  };
}

function findOpenDose(database: Database, link: OccurrenceLink): ScheduledDose | null {
  return findOccurrenceLog(database, link) ? null : findScheduledDose(database, link);
}

function readCurrentDoses(database: Database, now: Date): ScheduledDose[] {
  return listCurrentDoses(listTrackedSchedules(database, toLocalDate(now)), now);
}

/** Whether Today shows `dose` for its schedule. */
function isCurrentDose(database: Database, dose: ScheduledDose, now: Date): boolean {
  return readCurrentDoses(database, now).map(getDoseKey).includes(getDoseKey(dose));
}

/** Without `compoundId`: the compound that is due, else the last one taken, else the first. */
function findDraftCompound(
  database: Database,
  compoundId: string | undefined,
  now: Date,
): Compound | null {
  const compounds = listUnarchivedCompounds(database);
  const findById = (id: string | undefined) => compounds.find((compound) => compound.id === id);
  if (compoundId !== undefined) return findById(compoundId) ?? null;
  const nearestDose = findNearestDose(readCurrentDoses(database, now), now);
  return (
    nearestDose?.compound ?? findById(findLatestDose(database)?.compoundId) ?? compounds[0] ?? null
  );
}

import { MILLISECONDS_PER_HOUR, toLocalDate, toRecordedDateTime } from '@/core/calendar';
import { DOSE_STATUSES, DOSE_UNITS } from '@/core/model';
import { saveCheckIn } from '@/db/checkIns';
import { listCompounds } from '@/db/compounds';
import { readDoseContext } from '@/db/doseContext';
import { readDoseDraft, toOccurrenceLink, type DoseDraftRequest } from '@/db/doseDrafts';
import { deleteDoseLog, saveDoseLog, skipOccurrence } from '@/db/doseLogs';
import { dismissEarlierDoses, readDueDoses } from '@/db/dueDoses';
import { readTodayOverview } from '@/db/todayOverview';
import { saveWeightEntry } from '@/db/weightEntries';
import { buildCheckIn, buildDoseLog, buildWeightEntry } from '../../testing/builders';
import { listDoseLogs } from '../../testing/doseRows';
import type { Action, Simulation } from './Simulation';

/** Opens Log Dose and saves what it prefills. */
function saveDraft(
  { database, mutate, createId }: Simulation,
  request: Omit<DoseDraftRequest, 'id' | 'now'>,
): void {
  const draft = readDoseDraft(database, { ...request, id: createId(), now: new Date() });
  if (!draft) return;
  const { id, compoundId, vialId, amount, unit, takenAt, siteZone, link } = draft;
  const fields = { id, compoundId, vialId, amount: amount ?? 1, unit, takenAt, siteZone, ...link };
  mutate((transaction) => saveDoseLog(transaction, buildDoseLog(fields)));
}

/** What the user can do to doses, check-ins and weights. */
export const ENTRY_ACTIONS: Record<string, Action> = {
  logFromToday: (simulation) => {
    const { dueDoses, nextDoses } = readTodayOverview(simulation.database, new Date());
    const dose = simulation.random.drawItem([...dueDoses, ...nextDoses]);
    if (dose) saveDraft(simulation, { link: toOccurrenceLink(dose) });
  },
  logFromCompound: (simulation) => {
    const compound = simulation.random.drawItem(listCompounds(simulation.database));
    saveDraft(simulation, { compoundId: compound?.id });
  },
  backFillDose: (simulation) => {
    const { earlierDoses } = readDueDoses(simulation.database, new Date());
    const dose = simulation.random.drawItem(earlierDoses);
    if (dose) saveDraft(simulation, { link: toOccurrenceLink(dose) });
  },
  skipDose: ({ database, random, mutate, createId }) => {
    const now = new Date();
    const { currentDoses, earlierDoses } = readDueDoses(database, now);
    const dose = random.drawItem([...currentDoses, ...earlierDoses.slice(-2)]);
    if (!dose) return;
    const { compound, schedule } = dose;
    const skip = { id: createId(), compound, scheduleId: schedule.id, occurrence: dose, now };
    mutate((transaction) => skipOccurrence(transaction, skip));
  },
  dismissEarlierDoses: ({ mutate }) =>
    mutate((database) => dismissEarlierDoses(database, new Date())),
  /** Moves a dose in time, and takes any occurrence and vial that the editor then offers. */
  editDose: ({ database, random, mutate }) => {
    const doseLog = random.drawItem(listDoseLogs(database));
    if (!doseLog) return;
    const shift = random.drawInteger(-100, 100) * MILLISECONDS_PER_HOUR;
    const takenAt = toRecordedDateTime(new Date(Date.parse(doseLog.takenAt) + shift));
    const context = readDoseContext(database, { ...doseLog, takenAt, link: null });
    const linkedDose = random.drawItem([null, ...context.linkableDoses]);
    const editedLog = {
      ...doseLog,
      takenAt,
      scheduleId: linkedDose?.schedule.id ?? null,
      scheduledDate: linkedDose?.date ?? null,
      vialId: random.drawItem(context.vialChoices)?.vial.id ?? null,
      unit: random.drawBoolean(0.3) ? random.drawItem(DOSE_UNITS) : doseLog.unit,
      status: random.drawItem(DOSE_STATUSES),
    };
    mutate((transaction) => saveDoseLog(transaction, editedLog));
  },
  deleteDose: ({ database, random, mutate }) => {
    const doseLog = random.drawItem(listDoseLogs(database).slice(-10));
    if (doseLog) mutate((transaction) => deleteDoseLog(transaction, doseLog.id));
  },
  checkIn: ({ mutate, createId }) => {
    const checkIn = buildCheckIn({ id: createId(), day: toLocalDate(new Date()) });
    mutate((database) => saveCheckIn(database, checkIn));
  },
  addWeight: ({ mutate, createId }) => {
    const entry = buildWeightEntry({ id: createId(), measuredAt: toRecordedDateTime(new Date()) });
    mutate((database) => saveWeightEntry(database, entry));
  },
  undo: ({ undo }) => undo(),
};

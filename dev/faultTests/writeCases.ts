import { deleteCheckIn, saveCheckIn } from '@/db/checkIns';
import { deleteCompound, restoreCompound, saveCompound } from '@/db/compounds';
import { combineUndoWrites, type Database, type UndoWrite } from '@/db/database';
import { deleteDoseLog, saveDoseLog, skipOccurrence } from '@/db/doseLogs';
import { dismissEarlierDoses } from '@/db/dueDoses';
import { recordExports, recordImport } from '@/db/healthSync';
import { deleteInsight, saveInsight } from '@/db/insights';
import { deleteLabResult, saveLabResult } from '@/db/labResults';
import { deleteLogbook } from '@/db/deleteLogbook';
import { deleteRow, saveRow } from '@/db/rows';
import {
  createSchedule,
  deleteSchedule,
  setScheduleActive,
  updateSchedule,
} from '@/db/scheduleWrites';
import { progressPhotos } from '@/db/schema';
import { updateSettings } from '@/db/settings';
import { deleteVial, saveVial } from '@/db/vials';
import { deleteWeightEntry, saveWeightEntry } from '@/db/weightEntries';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildLabResult,
  buildProgressPhoto,
  buildSchedule,
  buildVial,
  buildWeightEntry,
} from '../testing/builders';
import { buildLogbookTables } from '../testing/logbookSamples';

const today = '2027-02-03';
const now = new Date(`${today}T09:00:00`);
const baseTables = buildLogbookTables();
const unusedCompound = buildCompound({ id: 'unused', name: 'Semaglutide' });
const archivedCompound = buildCompound({ id: 'archived', archived: true });

function buildSteps(scheduleId: string) {
  return ['2027-03-01', '2027-04-01'].map((fromDate) => ({
    id: `${scheduleId}-${fromDate}`,
    scheduleId,
    fromDate,
    amount: 7.5,
  }));
}

/** The rows that each case starts from: enough for each write to take its longest path. */
export const INITIAL_TABLES = buildLogbookTables({
  compounds: [buildCompound(), unusedCompound, archivedCompound],
  vials: [buildVial(), buildVial({ id: 'unusedVial', compoundId: 'unused' })],
  schedules: [
    buildSchedule(),
    buildSchedule({ id: 'unusedSchedule', compoundId: 'unused' }),
    buildSchedule({ id: 'archivedSchedule', compoundId: 'archived' }),
  ],
  titrationSteps: [...baseTables.titrationSteps, ...buildSteps('unusedSchedule')],
  doseLogs: [
    ...baseTables.doseLogs,
    buildDoseLog({ id: 'extra', takenAt: '2027-01-12T08:00:00+01:00' }),
    buildDoseLog({ id: 'secondExtra', takenAt: '2027-01-13T08:00:00+01:00' }),
  ],
});

/** The writes that screens pass to `useLogbookMutation`, which runs each in a transaction. */
export const UNDOABLE_WRITES: Record<string, (database: Database) => UndoWrite> = {
  'add a compound': (database) => saveCompound(database, buildCompound({ id: 'new' })),
  'edit a compound': (database) => saveCompound(database, buildCompound({ name: 'Renamed' })),
  'archive a compound': (database) => deleteCompound(database, buildCompound()),
  'delete a compound': (database) => deleteCompound(database, unusedCompound),
  'restore a compound': (database) => restoreCompound(database, archivedCompound, today),
  'add a schedule that links logs': (database) =>
    createSchedule(
      database,
      {
        schedule: buildSchedule({ id: 'new', weekdays: [2, 3] }),
        titrationSteps: buildSteps('new'),
      },
      { trackingStart: 'startDate', today },
    ),
  'edit a schedule': (database) =>
    updateSchedule(
      database,
      { schedule: buildSchedule({ weekdays: [4] }), titrationSteps: buildSteps('schedule') },
      today,
    ),
  'pause a schedule': (database) =>
    setScheduleActive(database, 'schedule', { active: false, today }),
  'delete a schedule': (database) => deleteSchedule(database, 'schedule'),
  'log a dose and finish its vial': (database) =>
    combineUndoWrites([
      saveDoseLog(database, buildDoseLog({ id: 'new', vialId: 'vial' })),
      saveVial(database, buildVial({ finished: true })),
    ]),
  'edit a dose': (database) => saveDoseLog(database, buildDoseLog({ amount: 5 })),
  'skip a dose': (database) =>
    skipOccurrence(database, {
      id: 'new',
      compound: buildCompound(),
      scheduleId: 'schedule',
      occurrence: { date: '2027-02-01', dueAt: new Date('2027-02-01T08:00:00'), amount: 2.5 },
      now,
    }),
  'delete a dose': (database) => deleteDoseLog(database, 'dose'),
  'dismiss earlier doses': (database) => dismissEarlierDoses(database, now),
  'add a vial': (database) => saveVial(database, buildVial({ id: 'new' })),
  'delete a vial': (database) => deleteVial(database, 'vial'),
  'add a check-in': (database) => saveCheckIn(database, buildCheckIn({ id: 'new', day: today })),
  'edit a check-in': (database) => saveCheckIn(database, buildCheckIn({ mood: 5 })),
  'delete a check-in': (database) => deleteCheckIn(database, 'checkIn'),
  'add a weight': (database) => saveWeightEntry(database, buildWeightEntry({ id: 'new' })),
  'delete a weight': (database) => deleteWeightEntry(database, 'weight'),
  'add a lab result': (database) => saveLabResult(database, buildLabResult({ id: 'new' })),
  'delete a lab result': (database) => deleteLabResult(database, 'lab'),
  'edit a photo': (database) =>
    saveRow(database, progressPhotos, buildProgressPhoto({ note: 'Week 4' })),
  'delete a photo': (database) => deleteRow(database, progressPhotos, 'photo'),
  'add an insight': (database) =>
    combineUndoWrites(
      baseTables.insights.map((insight) => saveInsight(database, { ...insight, id: 'new' })),
    ),
  'delete an insight': (database) => deleteInsight(database, 'insight'),
};

/** More rows than one insert statement takes. */
const sampleIds = Array.from({ length: 51 }, (_, index) => `sample-${index}`);

/** The writes that are called outside `useLogbookMutation`, and so must be atomic themselves. */
export const STANDALONE_WRITES: Record<string, (database: Database) => void> = {
  'change settings': (database) => updateSettings(database, { isPro: true, rotationDays: 14 }),
  'record a Health import': (database) =>
    recordImport(database, ['new'], [buildWeightEntry({ id: 'new', healthId: 'new' })]),
  'record Health exports': (database) => recordExports(database, sampleIds),
  'delete the logbook': deleteLogbook,
};

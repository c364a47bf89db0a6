import { buildCompound, buildDoseLog, buildSchedule, buildVial } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { toInstant } from '@/core/calendar';
import {
  deleteCompound,
  findCompound,
  listCompounds,
  restoreCompound,
  saveCompound,
} from './compounds';
import { findDoseLog, saveDoseLog } from './doseLogs';
import { readDueDoses } from './dueDoses';
import { findSchedule, listActiveSchedules } from './schedules';
import { createSchedule } from './scheduleWrites';
import { findVial, saveVial } from './vials';

const compound = buildCompound();
const step = { id: 'step', scheduleId: 'schedule', fromDate: '2027-02-08', amount: 5 };
let database;

function addSchedule() {
  const draft = { schedule: buildSchedule(), titrationSteps: [step] };
  createSchedule(database, draft, { trackingStart: 'startDate', today: '2027-01-11' });
}

beforeEach(async () => {
  database = await createTestDatabase();
  saveCompound(database, compound);
});

test('compounds are ordered by name regardless of case', () => {
  saveCompound(database, buildCompound({ id: 'second', name: 'hCG' }));
  expect(listCompounds(database).map(({ name }) => name)).toEqual(['hCG', 'Tirzepatide']);
});

test('the unit can change while there is no schedule', () => {
  saveCompound(database, { ...compound, unit: 'mcg' });
  expect(findCompound(database, 'compound').unit).toBe('mcg');
});

test('the unit cannot change while there is a schedule', () => {
  addSchedule();
  expect(() => saveCompound(database, { ...compound, unit: 'mcg' })).toThrow('unit must stay mg');
});

describe('deleting a compound without logs', () => {
  beforeEach(() => {
    addSchedule();
    saveVial(database, buildVial());
  });

  test('removes it', () => {
    deleteCompound(database, compound);
    expect(listCompounds(database)).toEqual([]);
  });

  test('is undone with its schedules, steps and vials', () => {
    deleteCompound(database, compound)(database);
    expect(findSchedule(database, 'schedule')).toEqual({
      compound,
      schedule: buildSchedule(),
      titrationSteps: [step],
    });
    expect(findVial(database, 'vial')).toEqual(buildVial());
  });
});

describe('deleting a compound with logs', () => {
  beforeEach(() => {
    addSchedule();
    saveDoseLog(database, buildDoseLog());
    deleteCompound(database, compound);
  });

  test('archives it and keeps the logs', () => {
    expect(findCompound(database, 'compound').archived).toBe(true);
    expect(findDoseLog(database, 'dose')).toEqual(buildDoseLog());
  });

  test('stops its schedules', () => {
    expect(listActiveSchedules(database)).toEqual([]);
  });

  test('and restoring it resumes the schedules with nothing overdue', () => {
    restoreCompound(database, findCompound(database, 'compound'), '2027-02-01');
    expect(readDueDoses(database, toInstant('2027-02-01', '07:00'))).toMatchObject({
      currentDoses: [{ date: '2027-02-01' }],
      earlierDoses: [],
    });
  });
});

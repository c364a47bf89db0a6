import { createFakeHealthClient } from '@cadra/dev/fakes/createFakeHealthClient';
import { buildWeightEntry } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { randomUUID } from 'node:crypto';
import { deleteRow, saveRow } from '@/db/rows';
import { weightEntries } from '@/db/schema';
import { readSettings, updateSettings } from '@/db/settings';
import { syncWeights } from './syncWeights';

const entry = buildWeightEntry({ measuredAt: '2027-01-11T07:00:00+01:00', kg: 80 });
const measuredAt = new Date(entry.measuredAt);
let database;
let health;
let isUndoPending;

function runSync(options = { readsAllSamples: false }) {
  const context = { database, health, createId: randomUUID, isUndoPending: () => isUndoPending };
  return syncWeights(context, options);
}

function listEntries() {
  return database.select().from(weightEntries).orderBy(weightEntries.measuredAt).all();
}

/** Runs `action` while the sync waits for Health's samples. */
function runDuringRead(action) {
  const { listWeights } = health;
  jest.spyOn(health, 'listWeights').mockImplementationOnce((measuredSince) => {
    action();
    return listWeights(measuredSince);
  });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00+01:00') });
  database = await createTestDatabase();
  updateSettings(database, { healthSyncOn: true });
  health = createFakeHealthClient();
  health.permission = 'granted';
  isUndoPending = false;
});

describe('import', () => {
  test('the first sync imports earlier samples', async () => {
    health.addExternalSample({ measuredAt: new Date('2017-06-01T06:00:00Z'), kg: 95 });
    await runSync();
    expect(listEntries()).toMatchObject([
      {
        measuredAt: '2017-06-01T08:00:00+02:00',
        kg: 95,
        source: 'health',
        healthId: health.samples[0].id,
      },
    ]);
  });

  test('samples outside 20 to 400 kg are ignored', async () => {
    [19.9, 20, 400, 400.1].forEach((kg) => health.addExternalSample({ measuredAt, kg }));
    await runSync();
    expect(new Set(listEntries().map(({ kg }) => kg))).toEqual(new Set([20, 400]));
  });

  test('a sample that duplicates an entry is skipped', async () => {
    saveRow(database, weightEntries, entry);
    health.addExternalSample({ measuredAt: new Date('2027-01-11T07:01:00+01:00'), kg: 80.05 });
    await runSync();
    expect(listEntries()).toEqual([entry]);
  });

  test('an entry that was recorded in another time zone is recognized as a duplicate', async () => {
    const measuredAtInHonolulu = '2027-01-10T20:00:00-10:00';
    saveRow(database, weightEntries, { ...entry, measuredAt: measuredAtInHonolulu });
    health.addExternalSample({ measuredAt, kg: 80 });
    await runSync();
    expect(listEntries()).toHaveLength(1);
  });

  test('the same weighing from two apps is imported once', async () => {
    health.addExternalSample({ measuredAt, kg: 80 });
    health.addExternalSample({ measuredAt, kg: 80.02 });
    await runSync();
    expect(listEntries()).toHaveLength(1);
  });

  test('a sample that reaches Health days late is imported', async () => {
    await runSync();
    health.addExternalSample({ measuredAt: new Date('2026-12-20T07:00:00Z'), kg: 82 });
    await runSync();
    expect(listEntries()).toMatchObject([{ kg: 82 }]);
  });

  test('reading all samples finds one that arrived years late', async () => {
    await runSync();
    health.addExternalSample({ measuredAt: new Date('2020-01-01T07:00:00Z'), kg: 99 });
    await runSync({ readsAllSamples: true });
    expect(listEntries()).toMatchObject([{ kg: 99 }]);
  });

  describe('after a sample was imported', () => {
    beforeEach(async () => {
      health.addExternalSample({ measuredAt, kg: 80 });
      await runSync();
    });

    test('it is not written back', async () => {
      await runSync();
      expect(health.samples).toHaveLength(1);
    });

    test('its deleted entry stays deleted', async () => {
      deleteRow(database, weightEntries, listEntries()[0].id);
      await runSync({ readsAllSamples: true });
      expect(listEntries()).toEqual([]);
    });

    test("another app's copy does not restore its deleted entry", async () => {
      deleteRow(database, weightEntries, listEntries()[0].id);
      health.addExternalSample({ measuredAt, kg: 80 });
      await runSync();
      expect(listEntries()).toEqual([]);
    });

    test('an edit of its entry is kept', async () => {
      saveRow(database, weightEntries, { ...listEntries()[0], kg: 81 });
      await runSync();
      expect(listEntries()).toMatchObject([{ kg: 81 }]);
    });
  });
});

describe('export', () => {
  beforeEach(() => saveRow(database, weightEntries, entry));

  test('the first sync writes earlier entries', async () => {
    saveRow(database, weightEntries, { ...entry, measuredAt: '2017-06-01T08:00:00+02:00' });
    await runSync();
    expect(health.samples).toMatchObject([{ measuredAt: new Date('2017-06-01T06:00Z'), kg: 80 }]);
  });

  test('an entry that duplicates a sample is not written', async () => {
    health.addExternalSample({ measuredAt, kg: 80.04 });
    await runSync();
    expect(health.samples).toHaveLength(1);
  });

  test('an edit is not written as a second sample', async () => {
    await runSync();
    saveRow(database, weightEntries, { ...entry, kg: 81 });
    await runSync();
    expect(health.samples).toMatchObject([{ kg: 80 }]);
  });

  test('a written entry that was deleted is not imported back', async () => {
    await runSync();
    deleteRow(database, weightEntries, entry.id);
    await runSync();
    expect(listEntries()).toEqual([]);
  });

  test('a failed write is retried by the next sync', async () => {
    health.shouldFailWrites = true;
    await expect(runSync()).rejects.toThrow('1 of 1 Health writes failed');
    health.shouldFailWrites = false;
    await runSync();
    expect(health.samples).toMatchObject([{ kg: 80 }]);
  });

  test('a write that was stored but reported as failed is not repeated', async () => {
    const { saveWeight } = health;
    jest.spyOn(health, 'saveWeight').mockImplementationOnce(async (sample) => {
      await saveWeight(sample);
      throw new Error('Connection to healthd was interrupted');
    });
    await expect(runSync()).rejects.toThrow();
    await runSync();
    expect(health.samples).toHaveLength(1);
  });

  test('one failed write does not block the others', async () => {
    saveRow(database, weightEntries, { ...entry, id: 'second', kg: 90 });
    jest.spyOn(health, 'saveWeight').mockRejectedValueOnce(new Error('Invalid sample'));
    await expect(runSync()).rejects.toThrow('1 of 2 Health writes failed');
    expect(health.samples).toHaveLength(1);
  });

  test('nothing is written while an Undo is pending', async () => {
    isUndoPending = true;
    await runSync();
    expect(health.samples).toEqual([]);
  });

  test('nothing is written when an Undo becomes pending during the sync', async () => {
    runDuringRead(() => (isUndoPending = true));
    await runSync();
    expect(health.samples).toEqual([]);
  });

  test('an entry that is saved during the sync waits for the next one', async () => {
    runDuringRead(() => saveRow(database, weightEntries, { ...entry, id: 'second', kg: 90 }));
    await runSync();
    expect(health.samples).toMatchObject([{ kg: 80 }]);
  });

  test('an entry that is deleted during the sync is not written', async () => {
    runDuringRead(() => deleteRow(database, weightEntries, entry.id));
    await runSync();
    expect(health.samples).toEqual([]);
  });
});

test('nothing is imported when sync is switched off during the read', async () => {
  health.addExternalSample({ measuredAt, kg: 80 });
  runDuringRead(() => updateSettings(database, { healthSyncOn: false }));
  await runSync();
  expect(listEntries()).toEqual([]);
});

test('a revoked permission switches the setting off', async () => {
  health.permission = 'denied';
  expect(await runSync()).toBe('permissionDenied');
  expect(readSettings(database).healthSyncOn).toBe(false);
});

test('a completed sync records its time', async () => {
  await runSync();
  expect(readSettings(database).lastHealthSync).toBe('2027-01-11T12:00:00+01:00');
});

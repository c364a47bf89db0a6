// A child process of randomSequences.test.ts, because Jest cannot change the time zone.
// Standard input: JSON with `seed` and `stepCount`. Standard output: the write count as JSON.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { mock } from 'node:test';
import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { runTransaction, type UndoWrite } from '@/db/database';
import { createReminderApplier } from '@/features/reminders/createReminderApplier';
import { createFakeNotifications } from '../../fakes/createFakeNotifications';
import { assertConsistency } from './assertConsistency';
import { DEVICE_ACTIONS } from './deviceActions';
import { ENTRY_ACTIONS } from './entryActions';
import { PROTOCOL_ACTIONS } from './protocolActions';
import { createSeededRandom } from './Random';
import type { Action, Simulation } from './Simulation';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../../mobile/src/db/migrations');
const START_TIME = Date.parse('2027-03-01T09:00:00Z');
const REMINDER_TEXTS = { channelName: '', formatReminder: () => ({ title: '', body: '' }) };

const ACTIONS: Record<string, Action> = {
  ...PROTOCOL_ACTIONS,
  ...ENTRY_ACTIONS,
  ...DEVICE_ACTIONS,
};
/** How much more often than the others an action is drawn. */
const ACTION_WEIGHTS: Record<string, number> = {
  addSchedule: 2,
  addVial: 2,
  logFromToday: 5,
  logFromCompound: 3,
  skipDose: 2,
  editDose: 3,
  undo: 4,
  advanceHours: 5,
  advanceToNextReminder: 3,
  changeTimeZone: 2,
};
const WEIGHTED_ACTIONS = Object.entries(ACTIONS).flatMap(([name, runAction]) =>
  Array.from({ length: ACTION_WEIGHTS[name] ?? 1 }, () => ({ name, runAction })),
);

async function runSimulation(seed: number, stepCount: number): Promise<{ writeCount: number }> {
  process.env.TZ ??= 'Europe/Berlin';
  mock.timers.enable({ apis: ['Date'], now: START_TIME });
  const database = drizzle(new SQLite(':memory:'));
  // tsx cannot import the app's migration index, which imports .sql files.
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  const notifications = createFakeNotifications();
  notifications.permission = 'granted';
  let applyReminders = createReminderApplier(database, notifications);
  let undoWrite: UndoWrite | null = null;
  let idCount = 0;
  let writeCount = 0;

  const simulation: Simulation = {
    database,
    notifications,
    random: createSeededRandom(seed),
    createId: () => `id${(idCount += 1)}`,
    mutate(write) {
      undoWrite = runTransaction(database, write);
      writeCount += 1;
    },
    undo() {
      if (undoWrite) runTransaction(database, undoWrite);
      undoWrite = null;
    },
    setTime(epochMilliseconds) {
      mock.timers.setTime(epochMilliseconds);
      for (const { fireAt, identifier } of notifications.listPending()) {
        if (fireAt.getTime() <= epochMilliseconds) notifications.deliver(identifier);
      }
    },
    relaunch() {
      applyReminders = createReminderApplier(database, notifications);
      undoWrite = null;
    },
  };

  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const action = simulation.random.drawItem(WEIGHTED_ACTIONS);
    try {
      action?.runAction(simulation);
      await applyReminders(REMINDER_TEXTS);
      await assertConsistency(simulation);
    } catch (error) {
      const step = `Step ${stepIndex} (${action?.name}) of seed ${seed}`;
      throw new Error(`${step} failed at ${new Date()} in ${process.env.TZ}`, { cause: error });
    }
  }
  return { writeCount };
}

const { seed, stepCount } = JSON.parse(readFileSync(process.stdin.fd, 'utf8'));
void runSimulation(seed, stepCount).then((result) => process.stdout.write(JSON.stringify(result)));

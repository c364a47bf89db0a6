import type { Database, UndoWrite } from '@/db/database';
import type { FakeNotifications } from '../../fakes/createFakeNotifications';
import type { Random } from './Random';

export interface Simulation {
  database: Database;
  notifications: FakeNotifications;
  random: Random;
  createId(): string;
  /** Commits `write` as a screen does, and makes it the one that `undo` reverses. */
  mutate(write: (database: Database) => UndoWrite): void;
  undo(): void;
  setTime(epochMilliseconds: number): void;
  /** Discards what the app holds in memory. */
  relaunch(): void;
}

/** Does nothing when the logbook has no row to act on. */
export type Action = (simulation: Simulation) => void;

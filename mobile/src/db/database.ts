import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** The synchronous Drizzle API that expo-sqlite, better-sqlite3 and sql.js have in common. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Reverses one write. */
export type UndoWrite = (database: Database) => void;

/** An `async` callback would commit at its first `await`, so the type rejects a promise. */
export type SynchronousResult<Result> = Result extends PromiseLike<unknown> ? never : Result;

/** Commits all of `write` or none of it. A nested call uses a savepoint. */
export function runTransaction<Result>(
  database: Database,
  write: (transaction: Database) => SynchronousResult<Result>,
): Result {
  return database.transaction(write) as Result;
}

/**
 * Returns a getter for the prepared statement of each database. On an interpreter, Drizzle takes
 * longer to build a query's SQL than SQLite takes to run it.
 */
export function cacheStatement<Statement>(
  prepareStatement: (database: Database) => Statement,
): (database: Database) => Statement {
  const statements = new WeakMap<Database, Statement>();
  return (database) => {
    const statement = statements.get(database) ?? prepareStatement(database);
    statements.set(database, statement);
    return statement;
  };
}

/** Combines the undo functions of consecutive writes; they run in reverse order. */
export function combineUndoWrites(undoWrites: UndoWrite[]): UndoWrite {
  return (database) => [...undoWrites].reverse().forEach((undoWrite) => undoWrite(database));
}

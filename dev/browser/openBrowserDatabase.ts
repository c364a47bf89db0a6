import { drizzle } from 'drizzle-orm/sql-js';
import { get } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '@/db/database';
import { databaseStore, storeFile } from './browserStorage';

const FILE_NAME = 'logbook.db';
const WRITE_PATTERN = /^\s*(insert|update|delete|commit|vacuum)\b/i;

/** Opens sql.js on the copy in IndexedDB, and stores a new copy after each write. */
export async function openBrowserDatabase(): Promise<Database> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(FILE_NAME, databaseStore),
  ]);
  const connection = new sqlJs.Database(storedBytes);
  let isSaveQueued = false;

  function saveDatabase(): Promise<void> {
    isSaveQueued = false;
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    connection.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    return storeFile(databaseStore, FILE_NAME, bytes);
  }

  function queueSaveAfterWrite(query: string): void {
    if (isSaveQueued || !WRITE_PATTERN.test(query)) return;
    isSaveQueued = true;
    // Transactions are synchronous, so none is open when a microtask runs.
    queueMicrotask(saveDatabase);
  }

  return drizzle(connection, { logger: { logQuery: queueSaveAfterWrite } });
}

import { runTransaction } from '@/db/database';
import { createObservedDatabase } from '../testing/createObservedDatabase';
import { dumpDatabase } from '../testing/logbookSamples';
import { INITIAL_TABLES, STANDALONE_WRITES, UNDOABLE_WRITES } from './writeCases';
import { fillLogbook } from '../testing/fillLogbook';

let observed;
let database;

beforeEach(async () => {
  observed = await createObservedDatabase();
  database = observed.database;
  fillLogbook(database, INITIAL_TABLES, { protocolType: 'glp1' });
});

/** Without row order, which undoing a deletion changes. */
function readRows() {
  return Object.entries(dumpDatabase(database)).flatMap(([tableName, rows]) =>
    rows.map((row) => `${tableName} ${JSON.stringify(row)}`).sort(),
  );
}

function runWithFailedStatement(write, failedIndex) {
  let statementIndex = 0;
  observed.onStatement = () => {
    if (statementIndex++ === failedIndex) throw new Error('Injected failure');
  };
  try {
    write();
  } finally {
    observed.onStatement = null;
  }
}

/** Makes each changed row allocate a page, so that any write can be the one that fills the disk. */
function addPaddingTriggers() {
  const { connection } = observed;
  const tableNames = Object.keys(dumpDatabase(database));
  connection.exec('CREATE TABLE padding (bytes BLOB)');
  for (const tableName of tableNames) {
    for (const event of ['INSERT', 'UPDATE', 'DELETE']) {
      connection.exec(`CREATE TRIGGER pad_${tableName}_${event} AFTER ${event} ON ${tableName}
        BEGIN INSERT INTO padding VALUES (printf('%5000s', '')); END`);
    }
  }
  connection.exec('VACUUM');
}

function runWithFreePages(write, freePageCount) {
  const { connection } = observed;
  const pageCount = connection.pragma('page_count', { simple: true });
  connection.pragma(`max_page_count = ${pageCount + freePageCount}`);
  write();
}

function findErrorMessage(run) {
  try {
    run();
    return null;
  } catch (error) {
    return error.message;
  }
}

/** Runs attempts 0, 1, 2 and so on until one succeeds, and checks what each failure left behind. */
function expectUnchangedByFailures(runAttempt, expectedMessage) {
  const initialRows = readRows();
  let attemptIndex = 0;
  let message = findErrorMessage(() => runAttempt(attemptIndex));
  do {
    expect(message).toBe(expectedMessage);
    expect(readRows()).toEqual(initialRows);
    expect(observed.connection.inTransaction).toBe(false);
    attemptIndex += 1;
    message = findErrorMessage(() => runAttempt(attemptIndex));
  } while (message !== null);
}

/** Each case prepares the database and returns the call under test. */
const CASES = [
  ...Object.entries(UNDOABLE_WRITES).flatMap(([name, write]) => [
    [name, () => () => runTransaction(database, write)],
    [
      `undo of ${name}`,
      () => {
        const undoWrite = runTransaction(database, write);
        return () => runTransaction(database, undoWrite);
      },
    ],
  ]),
  ...Object.entries(STANDALONE_WRITES).map(([name, write]) => [name, () => () => write(database)]),
];

describe.each(CASES)('%s', (_name, prepareWrite) => {
  test('changes nothing when any one statement fails', () => {
    const write = prepareWrite();
    expectUnchangedByFailures((index) => runWithFailedStatement(write, index), 'Injected failure');
  });

  test('changes nothing when the disk fills, early or late', () => {
    const write = prepareWrite();
    addPaddingTriggers();
    expectUnchangedByFailures(
      (index) => runWithFreePages(write, index ** 2),
      'database or disk is full',
    );
  });
});

test.each(Object.entries(UNDOABLE_WRITES))('undo of %s restores every row', (_name, write) => {
  const initialRows = readRows();
  runTransaction(database, runTransaction(database, write));
  expect(readRows()).toEqual(initialRows);
});

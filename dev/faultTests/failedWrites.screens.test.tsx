import { sql } from 'drizzle-orm';
import { screen } from 'expo-router/testing-library';
import { dumpDatabase } from '../testing/logbookSamples';
import { advanceTime, fillField, pressControl, renderApp } from '../testing/renderApp';
import { INITIAL_TABLES } from './writeCases';
import { fillLogbook } from '../testing/fillLogbook';

const FAILURE_MESSAGE = /couldn’t be saved, so nothing changed/;
const DOUBLE_TAP_TIMEOUT_MS = 1_000;

/** `prepare` leads up to the press of `control`, which writes. */
const CASES = [
  { url: '/compounds/new?template=semaglutide', control: 'Save without a schedule' },
  { url: '/compounds/compound/edit', control: 'Save compound', prepare: typeNote },
  { url: '/compounds/unused', control: 'Delete compound' },
  { url: '/compounds/archived', control: 'Restore compound' },
  {
    url: '/schedules/schedule',
    control: 'Save schedule',
    prepare: () => fillField('First amount', '4'),
  },
  { url: '/schedules/schedule', control: 'Delete schedule' },
  { url: '/doses/new?compoundId=compound', control: 'Save dose' },
  { url: '/doses/dose', control: 'Save dose', prepare: typeNote },
  { url: '/doses/dose', control: 'Delete dose' },
  { url: '/vials/vial', control: 'Save vial', prepare: () => fillField('Diluent', '3') },
  { url: '/vials/vial', control: 'Delete vial' },
  { url: '/check-ins/2027-01-11', control: 'Save check-in', prepare: typeNote },
  { url: '/check-ins/2027-01-11', control: 'Delete check-in' },
  { url: '/weight/new', control: 'Save weight', prepare: () => fillField(/^Weight in/, '81') },
  { url: '/weight/weight', control: 'Delete weight' },
  { url: '/labs/lab', control: 'Save result', prepare: () => fillField('Value', '600') },
  { url: '/labs/lab', control: 'Delete result' },
  { url: '/photos/photo', control: 'Save photo', prepare: typeNote },
  { url: '/photos/photo', control: 'Delete photo' },
  { url: '/insights', control: /^Delete the insight/ },
  { url: '/', control: /^Skip dose: Tirzepatide/ },
  { url: '/doses/overdue', control: 'Dismiss all' },
  { url: '/settings', control: 'Details in reminders', role: 'switch' },
];

/** A sheet or a toast holds these controls, and the failure closes it. */
const TRANSIENT_CASES = [
  {
    url: '/compounds/compound',
    control: 'Archive',
    prepare: () => pressControl('Delete compound'),
  },
  { url: '/', control: 'Undo', prepare: () => pressControl(/^Skip dose: Tirzepatide/) },
];

function typeNote() {
  return fillField('Note', 'Typed text');
}

/** Presses the control while the database refuses writes, and returns the rows from before. */
async function pressWithFailingDatabase({ url, control, role, prepare }) {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { database } = await renderApp({
    url,
    now: '2027-02-03T09:00:00',
    isPro: true,
    prepare: (database) => fillLogbook(database, INITIAL_TABLES, { protocolType: 'glp1' }),
  });
  await prepare?.();
  const initialRows = dumpDatabase(database);
  database.run(sql`PRAGMA query_only = ON`);
  await pressControl(control, role);
  database.run(sql`PRAGMA query_only = OFF`);
  return { database, initialRows };
}

afterEach(() => jest.mocked(console.error).mockRestore());

test.each(CASES)('a failed "$control" on $url says so and can be repeated', async (testCase) => {
  const { database, initialRows } = await pressWithFailingDatabase(testCase);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(dumpDatabase(database)).toEqual(initialRows);

  await advanceTime(DOUBLE_TAP_TIMEOUT_MS);
  await pressControl(testCase.control, testCase.role);
  expect(dumpDatabase(database)).not.toEqual(initialRows);
});

test.each(TRANSIENT_CASES)('a failed "$control" on $url says so', async (testCase) => {
  const { database, initialRows } = await pressWithFailingDatabase(testCase);
  expect(screen.getByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(dumpDatabase(database)).toEqual(initialRows);
});

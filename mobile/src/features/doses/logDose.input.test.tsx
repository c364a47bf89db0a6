import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { listDoseLogs } from '@cadra/dev/testing/doseRows';
import {
  advanceTime,
  fillField,
  flushUpdates,
  pickDateTime,
  pressControl,
  selectOption,
} from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

const url = '/doses/new';
const ENGLISH = { languageTags: ['en-US'], decimalSeparator: '.' };
const GERMAN_NUMBERS = { languageTags: ['en-DE'], decimalSeparator: ',' };
const storedRows = { doseLogs: [buildDoseLog()] };

describe('the amount', () => {
  test.each([
    ['0,25', GERMAN_NUMBERS],
    ['0.25', GERMAN_NUMBERS],
    ['0,25', ENGLISH],
    ['0.25', ENGLISH],
    [' ．２５ ', ENGLISH],
  ])('%p with %p is 0.25', async (text, locale) => {
    const { database } = await renderWithRows(
      url,
      {},
      {
        prepare: (_, { deviceLocale }) => deviceLocale.updateSettings(locale),
      },
    );
    await fillField('Amount', text);
    await pressControl('Save dose');
    expect(listDoseLogs(database)).toMatchObject([{ amount: 0.25 }]);
  });

  test.each([
    ['', 'Enter a number.'],
    ['0', 'Enter more than 0.'],
    ['2.5mg', 'Use digits only, like 1.5.'],
    ['1000001', 'Enter 1,000,000 or less.'],
    ['5,000', 'Which number do you mean?'],
  ])('%p is refused with %p', async (text, message) => {
    const { database } = await renderWithRows(url);
    await fillField('Amount', text);
    await pressControl('Save dose');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(listDoseLogs(database)).toEqual([]);
  });

  test('is prefilled from the last dose when nothing is scheduled', async () => {
    await renderWithRows(url, { doseLogs: [buildDoseLog({ amount: 750, unit: 'mcg' })] });
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('750');
    expect(screen.getByLabelText('Unit, mcg')).toBeOnTheScreen();
  });
});

describe('an unusual amount', () => {
  const rows = {
    compounds: [buildCompound({ unit: 'mcg' })],
    doseLogs: [buildDoseLog({ amount: 250, unit: 'mcg' })],
  };

  test('from a wrong unit gets a notice', async () => {
    await renderWithRows(url, rows);
    await selectOption('Unit', 'mg');
    expect(await screen.findByText('This is 1,000 times your last dose of 250 mcg.')).toBeTruthy();
  });

  test('below the scheduled one gets a notice', async () => {
    await renderWithRows(url, { schedules: [buildSchedule()] });
    await fillField('Amount', '0.25');
    expect(await screen.findByText('The scheduled 2.5 mg is 10 times this amount.')).toBeTruthy();
  });

  test('gets no notice while it is being typed', async () => {
    await renderWithRows(url, rows);
    await fillField('Amount', '2');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('can be saved', async () => {
    const { database } = await renderWithRows(url, rows);
    await fillField('Amount', '2500');
    await advanceTime(1_000);
    await pressControl('Save dose');
    expect(listDoseLogs(database)[1].amount).toBe(2500);
  });
});

describe('saving', () => {
  test('twice in a row writes one log', async () => {
    const { database } = await renderWithRows(url, storedRows);
    const saveButton = await screen.findByRole('button', { name: 'Save dose' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(listDoseLogs(database)).toHaveLength(2);
  });

  test('can be undone', async () => {
    const { database } = await renderWithRows(url, storedRows);
    await pressControl('Save dose');
    await pressControl('Undo');
    expect(listDoseLogs(database)).toEqual(storedRows.doseLogs);
  });

  test('a future time is refused at its field', async () => {
    await renderWithRows(url, storedRows);
    await pickDateTime(/^When/, '2027-01-11T18:00');
    await pressControl('Save dose');
    expect(screen.getByText('This can’t be in the future.')).toBeOnTheScreen();
  });

  test('a dose older than the free history says where it went', async () => {
    await renderWithRows(url);
    await fillField('Amount', '2.5');
    await pickDateTime(/^When/, '2026-11-20T08:00');
    await pressControl('Save dose');
    expect(screen.getByText(/older than 30 days show with Pro/)).toBeOnTheScreen();
  });

  test('a failure keeps the form and says so', async () => {
    const errorLog = jest.spyOn(console, 'error').mockImplementation();
    const { database } = await renderWithRows(url, storedRows);
    await fillField('Note', 'Slight bruise');
    database.run(sql`PRAGMA query_only = ON`);
    await pressControl('Save dose');
    errorLog.mockRestore();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slight bruise');
  });
});

describe('a stored log', () => {
  const skippedRows = {
    schedules: [buildSchedule()],
    doseLogs: [
      buildDoseLog({ status: 'skipped', scheduleId: 'schedule', scheduledDate: '2027-01-11' }),
    ],
  };

  test('keeps its other values and its UTC offset through an edit', async () => {
    const doseLog = buildDoseLog({ takenAt: '2027-01-05T21:00:00-05:00', siteZone: 'leftHip' });
    const { database } = await renderWithRows('/doses/dose', { doseLogs: [doseLog] });
    await fillField('Amount', '3');
    await pressControl('Save dose');
    expect(listDoseLogs(database)).toEqual([{ ...doseLog, amount: 3 }]);
  });

  test('can be deleted', async () => {
    const { database } = await renderWithRows('/doses/dose', storedRows);
    await pressControl('Delete dose');
    expect(listDoseLogs(database)).toEqual([]);
  });

  test('returns when its deletion is undone', async () => {
    const { database } = await renderWithRows('/doses/dose', storedRows);
    await pressControl('Delete dose');
    await pressControl('Undo');
    expect(listDoseLogs(database)).toEqual(storedRows.doseLogs);
  });

  test('that was skipped stays skipped when a note is added', async () => {
    const { database } = await renderWithRows('/doses/dose', skippedRows);
    await fillField('Note', 'Travelling');
    await pressControl('Save dose');
    expect(listDoseLogs(database)).toEqual([{ ...skippedRows.doseLogs[0], note: 'Travelling' }]);
  });

  test('that was skipped can be changed to taken', async () => {
    const { database } = await renderWithRows('/doses/dose', skippedRows);
    await pressControl('Taken', 'radio');
    await pressControl('Left thigh', 'radio');
    await pressControl('Save dose');
    expect(listDoseLogs(database)).toMatchObject([
      { status: 'taken', siteZone: 'leftThigh', scheduledDate: '2027-01-11' },
    ]);
  });

  test('of an archived compound opens', async () => {
    const compounds = [buildCompound({ archived: true })];
    await renderWithRows('/doses/dose', { ...storedRows, compounds });
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2.5');
  });

  test('that no longer exists says so', async () => {
    await renderWithRows('/doses/missing');
    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });
});

test('leaving with a changed amount asks first', async () => {
  await renderWithRows('/', { schedules: [buildSchedule()] });
  await pressControl(/^Log dose/);
  await fillField('Amount', '3');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('without a compound, the screen offers to add one', async () => {
  await renderWithRows(url, { compounds: [] });
  expect(await screen.findByRole('button', { name: 'Add your first compound' })).toBeOnTheScreen();
});

import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import {
  fillField,
  flushUpdates,
  pickDateTime,
  pressControl,
  renderApp,
} from '@cadra/dev/testing/renderApp';
import { storeSchedule } from '@cadra/dev/testing/storeSchedule';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { toInstant } from '@/core/calendar';
import { saveCompound } from '@/db/compounds';
import { findDoseLog, saveDoseLog } from '@/db/doseLogs';
import { findSchedule, listSchedules } from '@/db/schedules';
import { createSchedule } from '@/db/scheduleWrites';

const step = { id: 'step', scheduleId: 'schedule', fromDate: '2027-02-08', amount: 5 };

function openNewSchedule() {
  return renderApp({
    url: '/schedules/new?compoundId=compound',
    prepare: (database) => saveCompound(database, buildCompound()),
  });
}

function openStoredSchedule({ schedule = {}, titrationSteps = [], logs = [] } = {}) {
  return renderApp({
    url: '/schedules/schedule',
    prepare: (database, { notifications }) => {
      notifications.permission = 'granted';
      saveCompound(database, buildCompound());
      logs.forEach((log) => saveDoseLog(database, log));
      const draft = { schedule: buildSchedule(schedule), titrationSteps };
      createSchedule(database, draft, { trackingStart: 'startDate', today: '2027-01-11' });
    },
  });
}

async function fillMondaySchedule() {
  await pressControl('Monday', 'checkbox');
  await fillField('Amount', '2.5');
}

/** Each row of the preview as its texts, joined by " | ". */
function listPreviewRows() {
  return screen.queryAllByRole('listitem').map((row) =>
    within(row)
      .getAllByText(/./)
      .map((text) => text.props.children.replace(/\s/g, ' '))
      .join(' | '),
  );
}

const saveSchedule = () => pressControl('Save schedule');

test('acceptance 1: Reminders scheduled', async () => {
  const { notifications } = await renderApp({ isFirstLaunch: true });
  await pressControl('I understand and accept');
  await pressControl('GLP-1');
  await pressControl(/Tirzepatide/);
  await pressControl('Save and add a schedule');
  await fillMondaySchedule();
  expect(listPreviewRows()[0]).toBe('Mon, Jan 18 | 08:00 | 2.5 mg');

  await saveSchedule();
  expect(notifications.listPending()[0].fireAt).toEqual(toInstant('2027-01-18', '08:00'));
});

test('acceptance 2: Titration step applies', async () => {
  await openStoredSchedule();
  await pressControl('Add step');
  await pickDateTime(/^Step 1 from/, '2027-02-08');
  await fillField('Step 1 amount', '5');
  expect(listPreviewRows()).toEqual([
    'Mon, Jan 18 | 08:00 | 2.5 mg',
    'Mon, Jan 25 | 08:00 | 2.5 mg',
    'Mon, Feb 1 | 08:00 | 2.5 mg',
    'Mon, Feb 8 | 08:00 | New step | 5 mg',
    'Mon, Feb 15 | 08:00 | 5 mg',
  ]);
});

describe('a new schedule', () => {
  test('suggests no amount', async () => {
    await openNewSchedule();
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('previews its dates before it has an amount', async () => {
    await openNewSchedule();
    await pressControl('Thursday', 'checkbox');
    expect(listPreviewRows()[0]).toBe('Thu, Jan 14 | 08:00');
  });

  test("says when today's dose has already passed", async () => {
    await openNewSchedule();
    await fillMondaySchedule();
    expect(screen.getByText(/^Today’s 08:00 dose has passed/)).toBeOnTheScreen();
  });

  test('stores only the day fields of its type', async () => {
    const { database } = await openNewSchedule();
    await fillMondaySchedule();
    await pressControl('Every N days', 'radio');
    await fillField('Days between doses', '３');
    await saveSchedule();
    expect(listSchedules(database)).toMatchObject([
      { schedule: { type: 'everyN', intervalDays: 3, weekdays: [], amount: 2.5 } },
    ]);
  });

  test('is stored once when Save is tapped twice', async () => {
    const { database } = await openNewSchedule();
    await fillMondaySchedule();
    const saveButton = screen.getByRole('button', { name: 'Save schedule' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(listSchedules(database)).toHaveLength(1);
  });

  test('with reminders off asks for no permission', async () => {
    const { notifications } = await openNewSchedule();
    await fillMondaySchedule();
    await pressControl('Reminders', 'switch');
    await saveSchedule();
    expect(notifications.promptCount).toBe(0);
  });

  test.each([
    ['Track from today', '2027-01-11'],
    ['Count them as overdue', '2027-01-04'],
  ])('with past doses, answered with "%s", is tracked from %s', async (answer, expected) => {
    const { database } = await openNewSchedule();
    await fillMondaySchedule();
    await pickDateTime(/^Starts/, '2027-01-04');
    await saveSchedule();
    await pressControl(answer);
    expect(listSchedules(database)).toMatchObject([{ schedule: { trackingStartDate: expected } }]);
  });

  test('with a past start but no past dose asks nothing', async () => {
    const { database } = await openNewSchedule();
    await fillMondaySchedule();
    await pickDateTime(/^Starts/, '2027-01-05');
    await saveSchedule();
    expect(listSchedules(database)).toHaveLength(1);
  });

  test('keeps its values when the save fails', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const { database } = await openNewSchedule();
    await fillMondaySchedule();
    database.run(sql`PRAGMA query_only = ON`);
    await saveSchedule();
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.5');
  });
});

describe('invalid input', () => {
  test('in several fields gets all its messages at once', async () => {
    await openNewSchedule();
    await saveSchedule();
    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
  });

  test('loses its message when another field resolves it', async () => {
    await openNewSchedule();
    await fillField('Amount', '2.5');
    await saveSchedule();
    await pressControl('Daily', 'radio');
    expect(screen.queryByText('Check the marked fields.')).toBeNull();
  });

  test.each(['', '0', '61', '3.5', 'weekly'])('%j is refused as an interval', async (text) => {
    await openStoredSchedule({ schedule: { type: 'everyN', intervalDays: 3, weekdays: [] } });
    await fillField('Days between doses', text);
    await saveSchedule();
    expect(screen.getByText('Choose 1 to 60 whole days.')).toBeOnTheScreen();
  });

  test('an end before the start is refused', async () => {
    await openStoredSchedule();
    await pickDateTime(/^Ends/, '2027-01-10');
    await saveSchedule();
    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
  });

  test('two steps on one date are refused', async () => {
    await openStoredSchedule({ titrationSteps: [step] });
    await pressControl('Add step');
    await pickDateTime(/^Step 2 from/, '2027-02-08');
    await saveSchedule();
    expect(screen.getByText('Another step has this date.')).toBeOnTheScreen();
  });

  test('a start after a step opens the steps and marks that one', async () => {
    await openStoredSchedule({ titrationSteps: [step] });
    await pickDateTime(/^Starts/, '2027-03-01');
    await saveSchedule();
    expect(screen.getByText('A step can’t be before the start.')).toBeOnTheScreen();
  });
});

describe('a stored schedule', () => {
  test('keeps its steps on the ramp while the first amount is empty', async () => {
    await openStoredSchedule({ titrationSteps: [step] });
    await fillField('First amount', '');
    expect(screen.getByLabelText(/^5\smg from Feb 8$/)).toBeOnTheScreen();
  });

  test('keeps its steps when they are not opened', async () => {
    const { database } = await openStoredSchedule({ titrationSteps: [step] });
    await pickDateTime(/^Time/, '21:00');
    await saveSchedule();
    expect(findSchedule(database, 'schedule')).toMatchObject({
      schedule: { timeOfDay: '21:00' },
      titrationSteps: [{ fromDate: '2027-02-08', amount: 5 }],
    });
  });

  test('loses a removed step and keeps the next', async () => {
    const laterStep = { ...step, id: 'later', fromDate: '2027-03-08', amount: 7.5 };
    const { database } = await openStoredSchedule({ titrationSteps: [step, laterStep] });
    await pressControl('Edit steps');
    await pressControl('Remove step 1');
    await saveSchedule();
    expect(findSchedule(database, 'schedule').titrationSteps).toMatchObject([{ amount: 7.5 }]);
  });

  test('previews nothing past its end date', async () => {
    await openStoredSchedule();
    await pickDateTime(/^Ends/, '2027-01-25');
    expect(listPreviewRows()).toHaveLength(2);
  });

  test('can lose its end date', async () => {
    const { database } = await openStoredSchedule({ schedule: { endDate: '2027-01-25' } });
    await pressControl('Remove the end date');
    await saveSchedule();
    expect(findSchedule(database, 'schedule').schedule.endDate).toBeNull();
  });

  test.each(['Pause', 'Reminders'])('has nothing pending after toggling %s', async (label) => {
    const { notifications } = await openStoredSchedule();
    expect(notifications.listPending()).not.toEqual([]);
    await pressControl(label, 'switch');
    await saveSchedule();
    expect(notifications.listPending()).toEqual([]);
  });

  test("moved from 09:00 to 10:00 after today's dose has no reminder today", async () => {
    const { notifications } = await openStoredSchedule({
      schedule: { timeOfDay: '09:00' },
      logs: [buildDoseLog({ takenAt: '2027-01-11T09:00:00+01:00' })],
    });
    await pickDateTime(/^Time/, '10:00');
    await saveSchedule();
    expect(notifications.listPending()[0].fireAt).toEqual(toInstant('2027-01-18', '10:00'));
  });

  test('is deleted, and Undo links its logs again', async () => {
    const { database } = await openStoredSchedule({ logs: [buildDoseLog()] });
    await pressControl('Delete schedule');
    expect(listSchedules(database)).toEqual([]);
    await pressControl('Undo');
    expect(findDoseLog(database, 'dose').scheduleId).toBe('schedule');
  });
});

test.each(['/schedules/unknown', '/schedules/new'])('%s is not found', async (url) => {
  await renderApp({ url });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test.each([
  ['running', {}, 1],
  ['paused', { active: false }, 0],
  ['ended', { startDate: '2027-01-04', endDate: '2027-01-10' }, 0],
])(
  'a new schedule beside a %s one lists it only if it runs',
  async (_, overrides, expectedCount) => {
    await renderApp({
      url: '/schedules/new?compoundId=compound',
      prepare: (database) => storeSchedule(database, overrides),
    });
    await screen.findByRole('button', { name: 'Save schedule' });
    expect(screen.queryAllByText(/^2\.5\smg · Mondays · 08:00$/)).toHaveLength(expectedCount);
  },
);

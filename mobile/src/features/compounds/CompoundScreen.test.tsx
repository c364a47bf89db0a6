import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { flushUpdates, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { findCompound, listCompounds } from '@/db/compounds';
import { findDoseLog } from '@/db/doseLogs';
import { insertRows } from '@/db/rows';
import { findSchedule } from '@/db/schedules';
import { compounds, doseLogs, schedules, titrationSteps } from '@/db/schema';

const december = { startDate: '2026-12-28', trackingStartDate: '2026-12-28' };
const buildLogOn = (date, overrides = {}) =>
  buildDoseLog({ id: date, takenAt: `${date}T08:00:00+01:00`, ...overrides });

function openLogbook({ url = '/compounds/compound', isPro = false, ...rows } = {}) {
  return renderApp({
    url,
    isPro,
    prepare: (database, { notifications }) => {
      notifications.permission = 'granted';
      insertRows(database, compounds, [buildCompound(rows.compound)]);
      insertRows(database, schedules, [buildSchedule(rows.schedule)]);
      insertRows(database, titrationSteps, rows.steps ?? []);
      insertRows(database, doseLogs, rows.logs ?? []);
    },
  });
}

describe('the list', () => {
  const url = '/compounds';

  test('without compounds leads to the editor', async () => {
    await renderApp({ url });
    await pressControl('Add compound');
    expect(await screen.findByText('Start from a template')).toBeOnTheScreen();
  });

  test('opens a compound from its summary', async () => {
    await openLogbook({ url });
    await pressControl(/^Tirzepatide, 2\.5\smg · Mondays$/);
    expect(await screen.findByText('Recent doses')).toBeOnTheScreen();
  });

  test('opens a compound once on a double tap', async () => {
    await openLogbook({ url });
    const row = await screen.findByRole('button', { name: /^Tirzepatide/ });
    fireEvent.press(row);
    fireEvent.press(row);
    await flushUpdates();
    await pressControl('Back');
    expect(screen.getByRole('heading', { name: 'Compounds' })).toBeOnTheScreen();
  });

  test('shows archived compounds in their own group', async () => {
    await openLogbook({ url, compound: { archived: true } });
    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  });
});

test('the ramp marks the current step', async () => {
  const steps = [{ id: 'step', scheduleId: 'schedule', fromDate: '2027-01-04', amount: 5 }];
  await openLogbook({ schedule: december, steps });
  expect(await screen.findByLabelText(/^5\smg from Jan 4, current step$/)).toBeOnTheScreen();
});

test('taken doses are counted out of those scheduled', async () => {
  const logs = [buildLogOn('2027-01-04', { scheduleId: 'schedule', scheduledDate: '2027-01-04' })];
  await openLogbook({ schedule: december, logs });
  expect(await screen.findByText('1 of 3 scheduled doses taken')).toBeOnTheScreen();
});

test('a paused schedule can be resumed', async () => {
  const { database } = await openLogbook({ schedule: { ...december, active: false } });
  await pressControl(/^Resume/);
  expect(findSchedule(database, 'schedule').schedule).toMatchObject({
    active: true,
    trackingStartDate: '2027-01-11',
  });
});

test('Log dose opens prefilled for the compound', async () => {
  await openLogbook();
  await pressControl('Log dose');
  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2.5');
});

describe('recent doses', () => {
  const logs = [buildLogOn('2026-12-12'), buildLogOn('2026-12-13')];

  test('of a free user end with the Pro row after 30 days', async () => {
    await openLogbook({ logs });
    expect(await screen.findByText(/^Sun, Dec 13/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Sat, Dec 12/)).toBeNull();
    expect(screen.getByText('Older entries with Pro')).toBeOnTheScreen();
  });

  test('of a Pro user have no limit', async () => {
    await openLogbook({ logs, isPro: true });
    expect(await screen.findByText(/^Sat, Dec 12/)).toBeOnTheScreen();
  });

  test('past the first five show on request', async () => {
    await openLogbook({ logs: [1, 2, 3, 4, 5, 6].map((day) => buildLogOn(`2027-01-0${day}`)) });
    await pressControl('Show more');
    expect(screen.getByText(/^Fri, Jan 1 /)).toBeOnTheScreen();
  });
});

test('a compound without logs is deleted, and Undo brings it back', async () => {
  const { database } = await openLogbook();
  await pressControl('Delete compound');
  expect(listCompounds(database)).toEqual([]);
  await pressControl('Undo');
  expect(findSchedule(database, 'schedule').compound).toEqual(buildCompound());
});

describe('deleting a compound with logs', () => {
  const logs = [buildDoseLog()];

  test('changes nothing until it is confirmed', async () => {
    const { database } = await openLogbook({ logs });
    await pressControl('Delete compound');
    await pressControl('Cancel');
    expect(findCompound(database, 'compound').archived).toBe(false);
  });

  test('archives it and keeps the logs', async () => {
    const { database } = await openLogbook({ logs });
    await pressControl('Delete compound');
    await pressControl('Archive');
    expect(findCompound(database, 'compound').archived).toBe(true);
    expect(findDoseLog(database, 'dose')).toEqual(buildDoseLog());
  });

  test('cancels its reminders', async () => {
    const { notifications } = await openLogbook({ logs });
    expect(notifications.listPending()).not.toEqual([]);
    await pressControl('Delete compound');
    await pressControl('Archive');
    expect(notifications.listPending()).toEqual([]);
  });
});

test('restoring an archived compound brings its reminders back', async () => {
  const { notifications } = await openLogbook({ compound: { archived: true } });
  await pressControl('Restore compound');
  expect(notifications.listPending()).not.toEqual([]);
});

test('an unknown compound is not found', async () => {
  await renderApp({ url: '/compounds/unknown' });
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { advanceTime, pressControl, renderApp, setAppState } from '@cadra/dev/testing/renderApp';
import { storeSchedule } from '@cadra/dev/testing/storeSchedule';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { screen as routerScreen } from 'expo-router/testing-library';
import { MILLISECONDS_PER_MINUTE } from '@/core/calendar';
import { saveDoseLog } from '@/db/doseLogs';
import { saveRow } from '@/db/rows';
import { updateSchedule } from '@/db/scheduleWrites';
import { compounds, doseLogs } from '@/db/schema';
import { updateSettings } from '@/db/settings';

const MONDAY_LINK = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };
const HCG = { id: 'hcg', name: 'HCG', unit: 'iu' };

const listLogs = (database) => database.select().from(doseLogs).all();
const storeMondaySchedule = (database) => storeSchedule(database);

function storeTwoSchedules(database) {
  storeSchedule(database, { timeOfDay: '10:00' });
  storeSchedule(database, { id: 'hcgSchedule', amount: 500 }, HCG);
}

function storeLoggedMonday(database, overrides = {}) {
  storeSchedule(database);
  saveDoseLog(database, buildDoseLog({ ...MONDAY_LINK, ...overrides }));
}

describe('a due dose', () => {
  test('is logged in two taps, with its amount and suggested site', async () => {
    const { database } = await renderApp({ prepare: storeMondaySchedule });
    await pressControl(/^Log dose: Tirzepatide, 2.5 mg, .*Left abdomen$/);
    await pressControl('Save dose');
    expect(listLogs(database)).toMatchObject([
      { ...MONDAY_LINK, amount: 2.5, siteZone: 'leftAbdomen', status: 'taken' },
    ]);
  });

  test('becomes overdue when its time passes', async () => {
    await renderApp({ now: '2027-01-11T07:59:00', prepare: storeMondaySchedule });
    expect(screen.getByText('Due 08:00')).toBeVisible();
    await advanceTime(MILLISECONDS_PER_MINUTE);
    expect(await screen.findByText('Overdue · 08:00')).toBeVisible();
  });

  test('logged from Today a day late clears its own occurrence', async () => {
    const now = '2027-01-12T09:00:00';
    const { database } = await renderApp({ now, prepare: storeMondaySchedule });
    await pressControl(/^Log dose: Tirzepatide/);
    await pressControl('Save dose');
    expect(listLogs(database)).toMatchObject([
      { ...MONDAY_LINK, takenAt: '2027-01-12T09:00:00+01:00' },
    ]);
  });

  test('in a row is logged at a different site from the first card', async () => {
    const { database } = await renderApp({ prepare: storeTwoSchedules });
    await pressControl(/^Log dose: HCG, 500 IU, Overdue/);
    await pressControl('Save dose');
    expect(listLogs(database)).toMatchObject([{ compoundId: 'hcg', siteZone: 'rightAbdomen' }]);
  });

  test('says so when its amount is a new step', async () => {
    const prepare = (database) => storeLoggedMonday(database, { amount: 1.25 });
    await renderApp({ now: '2027-01-18T07:00:00', prepare });
    expect(screen.getByText('New step: your last dose was 1.25 mg')).toBeVisible();
  });

  test('of an oral compound has no suggested site', async () => {
    await renderApp({ prepare: (database) => storeSchedule(database, {}, { rotationZones: [] }) });
    expect(screen.getByRole('heading', { name: 'Tirzepatide' })).toBeVisible();
    expect(screen.queryByText('Suggested site:')).toBeNull();
  });
});

describe('Skip', () => {
  test('stores a skipped log for the occurrence', async () => {
    const { database } = await renderApp({ prepare: storeTwoSchedules });
    await pressControl(/^Skip dose: HCG/);
    expect(listLogs(database)).toMatchObject([{ scheduleId: 'hcgSchedule', status: 'skipped' }]);
  });

  test('can be undone', async () => {
    await renderApp({ prepare: storeMondaySchedule });
    await pressControl(/^Skip dose/);
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: /^Log dose: Tirzepatide/ })).toBeVisible();
  });

  test('tapped twice does not skip the dose that takes its position', async () => {
    const { database } = await renderApp({ prepare: storeTwoSchedules });
    await pressControl(/^Skip dose: Tirzepatide/);
    fireEvent.press(screen.getByRole('button', { name: /^Skip dose: HCG/ }));
    expect(listLogs(database)).toHaveLength(1);
  });
});

describe('with nothing due', () => {
  test('the next dose is shown', async () => {
    await renderApp({ prepare: (database) => storeLoggedMonday(database) });
    expect(screen.getByText('Your next dose is in 7 days')).toBeVisible();
  });

  test("today's logged dose opens for editing", async () => {
    await renderApp({ prepare: (database) => storeLoggedMonday(database) });
    await pressControl(/^Tirzepatide · 2.5 mg/);
    expect(routerScreen).toHavePathname('/doses/dose');
  });

  test("tomorrow's dose becomes due at midnight", async () => {
    await renderApp({ now: '2027-01-10T23:59:00', prepare: storeMondaySchedule });
    await advanceTime(MILLISECONDS_PER_MINUTE);
    expect(await screen.findByText('Due 08:00')).toBeVisible();
  });

  test('a dose that became due in the background shows on foreground', async () => {
    await renderApp({ now: '2027-01-09T12:00:00', prepare: storeMondaySchedule });
    await setAppState('background');
    jest.setSystemTime(new Date('2027-01-11T07:00:00'));
    await setAppState('active');
    expect(screen.getByText('Due 08:00')).toBeVisible();
  });

  test('moving a schedule to Fridays makes no past Friday overdue', async () => {
    function prepare(database) {
      storeLoggedMonday(database);
      const schedule = buildSchedule({ weekdays: [5], amount: 5 });
      updateSchedule(database, { schedule, titrationSteps: [] }, '2027-01-19');
    }
    await renderApp({ now: '2027-01-19T09:00:00', prepare });
    expect(screen.getByText('Nothing due today')).toBeVisible();
    expect(screen.queryByText(/overdue/i)).toBeNull();
  });

  test('a paused schedule leaves no upcoming dose', async () => {
    await renderApp({ prepare: (database) => storeSchedule(database, { active: false }) });
    expect(screen.getByText('No upcoming doses')).toBeVisible();
  });
});

describe('the week strip', () => {
  test("a past day's missed dose is back-filled at its scheduled time", async () => {
    const now = '2027-01-13T09:00:00';
    const { database } = await renderApp({ now, prepare: storeMondaySchedule });
    await pressControl('Monday, January 11, overdue dose', 'radio');
    await pressControl(/^Log dose: Tirzepatide/);
    await pressControl('Save dose');
    expect(listLogs(database)).toMatchObject([
      { ...MONDAY_LINK, takenAt: '2027-01-11T08:00:00+01:00' },
    ]);
  });

  test('a late dose on its scheduled day names the day that it was taken', async () => {
    const takenAt = '2027-01-12T09:00:00+01:00';
    const prepare = (database) => storeLoggedMonday(database, { takenAt });
    await renderApp({ now: '2027-01-13T09:00:00', prepare });
    await pressControl('Monday, January 11, dose taken', 'radio');
    expect(screen.getByText('Logged on Tue, Jan 12')).toBeVisible();
  });

  test('an empty day leads back to today', async () => {
    await renderApp({ prepare: storeMondaySchedule });
    await pressControl('Wednesday, January 13, no doses', 'radio');
    await pressControl('Back to today');
    expect(screen.getByRole('radio', { name: /^Monday, January 11/ })).toBeChecked();
  });

  test('today is selected again on foreground', async () => {
    await renderApp({ prepare: storeMondaySchedule });
    await pressControl(/^Wednesday/, 'radio');
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByRole('radio', { name: /^Monday, January 11/ })).toBeChecked();
  });
});

describe('before setup', () => {
  test('an empty logbook asks for the first compound', async () => {
    await renderApp();
    expect(screen.getByText('Add your first compound')).toBeVisible();
  });

  test('a template of the chosen protocol type opens the compound editor', async () => {
    await renderApp({ prepare: (database) => updateSettings(database, { protocolType: 'trt' }) });
    await pressControl('Add HCG');
    expect(routerScreen).toHavePathnameWithParams('/compounds/new?template=hcg');
  });

  test('a compound without a schedule leads to the schedule editor', async () => {
    await renderApp({ prepare: (database) => saveRow(database, compounds, buildCompound()) });
    await pressControl('Add schedule');
    expect(routerScreen).toHavePathnameWithParams('/schedules/new?compoundId=compound');
  });
});

test('a failed read offers a retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { database } = await renderApp({
    prepare(database) {
      storeSchedule(database);
      database.run(sql`ALTER TABLE dose_logs RENAME TO unavailable`);
    },
  });
  database.run(sql`ALTER TABLE unavailable RENAME TO dose_logs`);
  await pressControl('Try again');
  expect(screen.getByText('Overdue · 08:00')).toBeVisible();
});

describe('the last dose', () => {
  const now = '2027-01-18T08:05:00';

  test('is pointed out when an extra dose was taken the evening before a weekly one', async () => {
    const extraDose = {
      scheduleId: null,
      scheduledDate: null,
      takenAt: '2027-01-17T18:00:00+01:00',
    };
    await renderApp({ now, prepare: (database) => storeLoggedMonday(database, extraDose) });
    expect(await screen.findByText('Last dose: Yesterday, 18:00')).toBeVisible();
  });

  test('is not mentioned when it was taken on schedule', async () => {
    await renderApp({ now, prepare: (database) => storeLoggedMonday(database) });
    await screen.findByRole('button', { name: /^Log dose: Tirzepatide/ });
    expect(screen.queryByText(/^Last dose/)).toBeNull();
  });
});

test('the row of an earlier day’s dose gives its time, which tells two schedules apart', async () => {
  await renderApp({
    now: '2027-01-12T07:50:00',
    prepare: (database) => {
      storeSchedule(database, { type: 'daily' });
      storeSchedule(database, { id: 'evening', type: 'daily', timeOfDay: '20:00' });
    },
  });
  expect(await screen.findByRole('button', { name: /^Log dose.*Yesterday/ })).toHaveTextContent(
    /Overdue · Yesterday.*20:00/,
  );
});

import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { listDoseLogs } from '@cadra/dev/testing/doseRows';
import { fillField, pickDateTime, pressControl } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { screen } from '@testing-library/react-native';

const url = '/doses/new';
const mondayUrl = '/doses/new?compoundId=compound&scheduleId=schedule&scheduledDate=2027-01-11';
const weeklyRows = { schedules: [buildSchedule()] };
const dailyRows = { schedules: [buildSchedule({ type: 'daily' })] };
const mondayLink = { scheduleId: 'schedule', scheduledDate: '2027-01-11' };

async function saveAndReadLog({ database }) {
  await pressControl('Save dose');
  return listDoseLogs(database).at(-1);
}

test('a due dose saves in one tap with its amount and the suggested site', async () => {
  expect(await saveAndReadLog(await renderWithRows(mondayUrl, weeklyRows))).toMatchObject({
    ...mondayLink,
    amount: 2.5,
    unit: 'mg',
    siteZone: 'leftAbdomen',
    status: 'taken',
    takenAt: expect.stringMatching(/^2027-01-11T09:41/),
  });
});

test.each([
  ['daily at 23:00, logged at 00:30', { type: 'daily', timeOfDay: '23:00' }, '2027-01-12T00:30'],
  ['daily at 08:00, logged at 21:00', { type: 'daily' }, '2027-01-11T21:00'],
])('%s, clears January 11', async (_, overrides, now) => {
  const services = await renderWithRows(url, { schedules: [buildSchedule(overrides)] }, { now });
  expect(await saveAndReadLog(services)).toMatchObject(mondayLink);
});

test('Monday’s dose, logged from Today on Tuesday, clears Monday at the time of logging', async () => {
  const services = await renderWithRows(mondayUrl, weeklyRows, { now: '2027-01-12T09:00' });
  expect(await saveAndReadLog(services)).toMatchObject({
    ...mondayLink,
    takenAt: expect.stringMatching(/^2027-01-12T09:00/),
  });
});

test('an earlier overdue dose is back-filled at its due time, with no guessed site', async () => {
  const services = await renderWithRows(mondayUrl, dailyRows, { now: '2027-01-15T09:00' });
  expect(await saveAndReadLog(services)).toMatchObject({
    ...mondayLink,
    takenAt: '2027-01-11T08:00:00+01:00',
    siteZone: null,
  });
});

test('a back-dated dose counts as that day’s occurrence', async () => {
  await renderWithRows(url, dailyRows, { now: '2027-01-15T09:00' });
  await pickDateTime(/^When/, '2027-01-12T08:10');
  expect(screen.getByRole('button', { name: 'Counts as, Tue, Jan 12, 08:00' })).toBeOnTheScreen();
});

test('the occurrence that opened the form stays linked when the time changes', async () => {
  const services = await renderWithRows(mondayUrl, dailyRows, { now: '2027-01-15T09:00' });
  await pickDateTime(/^When/, '2027-01-13T08:00');
  expect(await saveAndReadLog(services)).toMatchObject(mondayLink);
});

test('a link to a cleared occurrence opens as an extra dose', async () => {
  await renderWithRows(mondayUrl, { ...weeklyRows, doseLogs: [buildDoseLog(mondayLink)] });
  expect(await screen.findByRole('button', { name: 'Counts as, Extra dose' })).toBeOnTheScreen();
});

test('an extra dose clears no occurrence', async () => {
  const services = await renderWithRows(mondayUrl, weeklyRows);
  await pressControl(/^Counts as/);
  await pressControl(/^Extra dose/, 'radio');
  expect(await saveAndReadLog(services)).toMatchObject({ scheduleId: null, scheduledDate: null });
});

test('a stored log can move to another occurrence', async () => {
  const rows = { ...weeklyRows, doseLogs: [buildDoseLog(mondayLink)] };
  const services = await renderWithRows('/doses/dose', rows);
  await pressControl(/^Counts as/);
  await pressControl(/^Mon, Jan 18/, 'radio');
  expect((await saveAndReadLog(services)).scheduledDate).toBe('2027-01-18');
});

describe('with a step to 5 mg on January 18', () => {
  const rows = {
    ...weeklyRows,
    titrationSteps: [{ id: 'step', scheduleId: 'schedule', fromDate: '2027-01-18', amount: 5 }],
    doseLogs: [buildDoseLog(mondayLink)],
  };

  async function countAsNextDose() {
    await pressControl(/^Counts as/);
    await pressControl('Tomorrow, 08:00, 5 mg scheduled', 'radio');
  }

  beforeEach(() => renderWithRows(url, rows, { now: '2027-01-17T09:00' }));

  test('an early dose takes the amount of the occurrence that it counts as', async () => {
    await countAsNextDose();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  test('a typed amount stays', async () => {
    await fillField('Amount', '4');
    await countAsNextDose();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4');
  });

  test('the new step is pointed out', async () => {
    await countAsNextDose();
    expect(screen.getByText('New step: your last dose was 2.5 mg.')).toBeOnTheScreen();
  });
});

describe('with a second compound', () => {
  const rows = {
    compounds: [
      buildCompound(),
      buildCompound({ id: 'hcg', name: 'HCG', unit: 'iu', rotationZones: ['rightThigh'] }),
    ],
    schedules: [
      buildSchedule(),
      buildSchedule({ id: 'hcgSchedule', compoundId: 'hcg', amount: 500, timeOfDay: '20:00' }),
    ],
  };

  test('the form opens on the compound that is due soonest', async () => {
    expect((await saveAndReadLog(await renderWithRows(url, rows))).compoundId).toBe('compound');
  });

  test('switching replaces the amount, the unit, the site and the occurrence', async () => {
    const services = await renderWithRows(mondayUrl, rows);
    await fillField('Amount', '3');
    await pressControl(/^Compound/);
    await pressControl('HCG', 'radio');
    expect(await saveAndReadLog(services)).toMatchObject({
      compoundId: 'hcg',
      scheduleId: 'hcgSchedule',
      amount: 500,
      unit: 'iu',
      siteZone: 'rightThigh',
    });
  });
});

import { buildCompound, buildDoseLog, buildSchedule } from '@cadra/dev/testing/builders';
import { listDoseLogs } from '@cadra/dev/testing/doseRows';
import { pickDateTime, pressControl } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { updateSettings } from '@/db/settings';

const url = '/doses/new';
const capsule = buildCompound({ name: 'Progesterone', rotationZones: [] });

function buildAbdomenRows(takenAt = '2027-01-10T08:00:00+01:00') {
  return { doseLogs: [buildDoseLog({ siteZone: 'leftAbdomen', takenAt })] };
}

test('acceptance 3: Rotation warning', async () => {
  const { database } = await renderWithRows(url, buildAbdomenRows());
  await pressControl('Left abdomen, used yesterday', 'radio');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Left abdomen was used yesterday.*within your 7-day rotation window/,
  );
  await pressControl('Save dose');
  expect(listDoseLogs(database)).toMatchObject([
    { siteZone: 'leftAbdomen' },
    { siteZone: 'leftAbdomen' },
  ]);
});

test('the warning is announced to screen readers', async () => {
  await renderWithRows(url, buildAbdomenRows());
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressControl(/^Left abdomen/, 'radio');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Left abdomen was used yesterday'),
  );
});

test('a zone outside a shorter window is marked but gives no warning', async () => {
  await renderWithRows(url, buildAbdomenRows('2027-01-06T08:00:00+01:00'), {
    prepare: (database) => updateSettings(database, { rotationDays: 3 }),
  });
  await pressControl('Left abdomen, used 5 days ago', 'radio');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a back-dated dose warns about a later use of its zone', async () => {
  await renderWithRows(url, buildAbdomenRows());
  await pickDateTime(/^When/, '2027-01-08T08:00');
  await pressControl(/^Left abdomen/, 'radio');
  expect(screen.getByText('Left abdomen was used 2 days after this dose.')).toBeOnTheScreen();
});

test('a stored dose does not warn about itself', async () => {
  await renderWithRows('/doses/dose', buildAbdomenRows());
  expect(await screen.findByRole('radio', { name: 'Left abdomen' })).toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('on Thursday, after Monday’s dose in the left thigh', () => {
  beforeEach(() =>
    renderWithRows(
      url,
      {
        compounds: [buildCompound({ rotationZones: ['leftThigh', 'rightThigh'] })],
        schedules: [buildSchedule(), buildSchedule({ id: 'thursday', weekdays: [4] })],
        doseLogs: [
          buildDoseLog({
            scheduleId: 'schedule',
            scheduledDate: '2027-01-11',
            siteZone: 'leftThigh',
          }),
        ],
      },
      { now: '2027-01-14T08:05:00' },
    ),
  );

  test('another zone is suggested and selected', async () => {
    expect(await screen.findByRole('radio', { name: 'Right thigh, suggested' })).toBeChecked();
  });

  test('the left thigh warns', async () => {
    await pressControl(/^Left thigh/, 'radio');
    expect(screen.getByText('Left thigh was used 3 days ago.')).toBeOnTheScreen();
  });
});

test('the map opens on the view of the zone that the link suggests', async () => {
  await renderWithRows(`${url}?siteZone=rightGlute`);
  expect(await screen.findByRole('radio', { name: 'Right glute, suggested' })).toBeChecked();
});

test('an unknown zone in the link gives way to the usual suggestion', async () => {
  await renderWithRows(`${url}?siteZone=elbow`);
  expect(await screen.findByRole('radio', { name: 'Left abdomen, suggested' })).toBeChecked();
});

test('a zone outside the compound’s rotation can be chosen', async () => {
  const { database } = await renderWithRows(url, buildAbdomenRows());
  await pressControl('Back', 'radio');
  await pressControl('Left flank', 'radio');
  await pressControl('Save dose');
  expect(listDoseLogs(database)[1].siteZone).toBe('leftFlank');
});

test('"No site" stores none', async () => {
  const { database } = await renderWithRows(url, buildAbdomenRows());
  await pressControl('No site', 'radio');
  await pressControl('Save dose');
  expect(listDoseLogs(database)[1].siteZone).toBeNull();
});

test('an oral capsule has no suggested site and no map', async () => {
  await renderWithRows(url, { compounds: [capsule] });
  expect(await screen.findByRole('button', { name: /^No site/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('the collapsed map can be opened', async () => {
  await renderWithRows(url, { compounds: [capsule] });
  await pressControl(/^No site/);
  expect(screen.getByRole('radio', { name: 'Left abdomen' })).not.toBeChecked();
});

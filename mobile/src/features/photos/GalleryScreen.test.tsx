import {
  buildCompound,
  buildDoseLog,
  buildProgressPhoto,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen } from 'expo-router/testing-library';
import { insertRows } from '@/db/rows';
import { compounds, doseLogs, progressPhotos, weightEntries } from '@/db/schema';
import { updateSettings } from '@/db/settings';

const listPhotos = (database) => database.select().from(progressPhotos).all();

/** Stores a photo for each date, with that date as its `id`. */
function renderWithPhotos(url, dates, { isPro = true, hasFiles = true } = {}) {
  return renderApp({
    url,
    isPro,
    prepare: async (database, { photos }) => {
      const rows = dates.map((id) =>
        buildProgressPhoto({ id, takenAt: `${id}T07:30:00+01:00`, filePath: `${id}.jpg` }),
      );
      for (const { filePath } of hasFiles ? rows : []) await photos.importCapture('uri', filePath);
      updateSettings(database, { weightUnit: 'kg' });
      insertRows(database, progressPhotos, rows);
      insertRows(database, compounds, [buildCompound()]);
      insertRows(database, doseLogs, [buildDoseLog()]);
      insertRows(database, weightEntries, [
        buildWeightEntry({ id: 'first', measuredAt: '2026-12-01T07:00:00+01:00', kg: 84 }),
        buildWeightEntry({ id: 'last', measuredAt: '2027-01-09T07:00:00+01:00', kg: 80 }),
      ]);
    },
  });
}

test.each(['/photos', '/photos/new', '/photos/2027-01-11', '/photos/compare'])(
  '%s shows a free user the upgrade prompt',
  async (url) => {
    await renderWithPhotos(url, ['2026-12-01', '2027-01-11'], { isPro: false });
    expect(screen.getByRole('button', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  },
);

test.each(['/photos', '/timeline'])(
  "%s shows a photo with that day's doses and the nearest weight",
  async (url) => {
    await renderWithPhotos(url, ['2027-01-11']);
    const name = /photo.*80\skg on Jan 9.*Tirzepatide 2\.5\smg/i;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);

test('a missing file shows a placeholder', async () => {
  await renderWithPhotos('/photos', ['2027-01-11'], { hasFiles: false });
  expect(screen.getByText('Photo not found')).toBeOnTheScreen();
});

describe('an opened photo', () => {
  let services;

  beforeEach(async () => {
    services = await renderWithPhotos('/photos', ['2027-01-11']);
    await pressControl(/^Photo, Today/);
  });

  test('can be edited', async () => {
    await fillField('Note', 'Morning light');
    await pressControl('Save photo');
    expect(listPhotos(services.database)).toMatchObject([{ note: 'Morning light' }]);
  });

  test('leaves the gallery when it is deleted', async () => {
    await pressControl('Delete photo');
    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });

  test('loses its file once the Undo of its deletion expires', async () => {
    await pressControl('Delete photo');
    await advanceTime(10_000);
    expect(services.photos.listFileNames()).toEqual([]);
  });

  test('keeps its file when its deletion is undone', async () => {
    await pressControl('Delete photo');
    await pressControl('Undo');
    await advanceTime(10_000);
    expect(listPhotos(services.database)).toHaveLength(1);
    expect(services.photos.listFileNames()).toEqual(['2027-01-11.jpg']);
  });
});

describe('comparing', () => {
  const dates = ['2026-12-01', '2027-01-04', '2027-01-11'];

  test('starts with the oldest and the newest photo', async () => {
    await renderWithPhotos('/photos/compare', dates);
    expect(screen.getByText('41 days apart')).toBeOnTheScreen();
  });

  test('shows the weight change', async () => {
    await renderWithPhotos('/photos/compare', dates);
    expect(screen.getByText('−4 kg')).toBeOnTheScreen();
  });

  test('from an opened photo sets it beside the oldest', async () => {
    await renderWithPhotos('/photos/2027-01-04', dates);
    await pressControl('Compare');
    expect(screen.getByText('34 days apart')).toBeOnTheScreen();
  });

  test('another photo replaces the active side', async () => {
    await renderWithPhotos('/photos/compare', dates);
    await pressControl(/^Photo, Jan 4/, 'radio');
    expect(screen.getByText('7 days apart')).toBeOnTheScreen();
  });

  test('asks for a second photo when there is one', async () => {
    await renderWithPhotos('/photos/compare', ['2027-01-11']);
    expect(screen.getByText('Two photos make a comparison')).toBeOnTheScreen();
  });
});

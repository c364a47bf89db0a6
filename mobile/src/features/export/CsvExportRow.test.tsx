import { buildDoseLog, buildWeightEntry } from '@cadra/dev/testing/builders';
import { parseCsv, readCsvFiles } from '@cadra/dev/testing/csvFiles';
import { buildLogbookTables, storeLogbook } from '@cadra/dev/testing/logbookSamples';
import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { screen, waitFor } from 'expo-router/testing-library';
import { insertRows } from '@/db/rows';
import { weightEntries } from '@/db/schema';
import { createTranslate } from '@/i18n/createTranslate';
import { selectLanguage } from '@/i18n/languageSupport';

async function exportRecords(services, fileName, t = createTranslate('en')) {
  await pressControl(new RegExp(`^${t('backup.csv.title')}`));
  await pressControl(t('backup.csv.action'));
  await waitFor(() => expect(services.fileExchange.sharedFiles).toHaveLength(1));
  return parseCsv(readCsvFiles(services.fileExchange.sharedFiles[0].bytes)[fileName]);
}

test('acceptance 6: Free history limit', async () => {
  const measuredAt = '2026-11-27T07:00:00+01:00';
  const services = await renderApp({
    url: '/timeline',
    prepare: (database) =>
      insertRows(database, weightEntries, [buildWeightEntry({ measuredAt, kg: 91.5 })]),
  });
  expect(await screen.findByText('Older entries with Pro')).toBeVisible();
  expect(screen.queryByText(/91\.5|201\.7/)).toBeNull();

  await pressControl('Settings', 'tab');
  expect(await exportRecords(services, 'weight_entries.csv')).toMatchObject([
    { measured_at: measuredAt, kg: '91.5' },
  ]);
});

test('a note with a comma, quotes, a line break and Japanese parses back in French', async () => {
  const note = 'Côté gauche, "léger"\n痛みなし';
  const services = await renderApp({
    url: '/settings',
    prepare: (_, fakes) => {
      fakes.deviceLocale.updateSettings({ languageTags: ['fr-FR'], decimalSeparator: ',' });
      storeLogbook(fakes, buildLogbookTables({ doseLogs: [buildDoseLog({ note })] }));
    },
  });
  const t = createTranslate(selectLanguage(['fr-FR']).language);
  expect(await exportRecords(services, 'dose_logs.csv', t)).toMatchObject([
    { note, amount: '2.5' },
  ]);
});

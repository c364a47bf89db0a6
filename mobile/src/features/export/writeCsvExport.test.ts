import { BACKUP_INSTANT, ignoreProgress } from '@cadra/dev/testing/backupFiles';
import {
  buildCompound,
  buildDoseLog,
  buildSchedule,
  buildWeightEntry,
} from '@cadra/dev/testing/builders';
import { readCsvFiles, parseCsv } from '@cadra/dev/testing/csvFiles';
import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
} from '@cadra/dev/testing/logbookSamples';
import { convertToKg } from '@/core/weightUnits';
import { writeCsvExport } from './writeCsvExport';

async function exportFiles(services) {
  const fileName = await writeCsvExport(services, BACKUP_INSTANT, ignoreProgress);
  return readCsvFiles(services.fileExchange.cachedExports.get(fileName));
}

async function exportRecords(fileName, tableOverrides) {
  const files = await exportFiles(await createLogbookServices(buildLogbookTables(tableOverrides)));
  return parseCsv(files[fileName]);
}

test('every table has a file with every column', async () => {
  const services = await createLogbookServices(buildLogbookTables());
  const files = await exportFiles(services);
  for (const [tableName, [row]] of Object.entries(dumpDatabase(services.database))) {
    const [record] = parseCsv(files[`${tableName}.csv`]);
    expect(Object.keys(record)).toEqual(expect.arrayContaining(Object.keys(row)));
  }
});

test('a file has a byte order mark, a header row, ISO dates and CRLF', async () => {
  const files = await exportFiles(await createLogbookServices(buildLogbookTables()));
  expect(files['dose_logs.csv']).toBe(
    '\uFEFFid,compound_id,compound_name,vial_id,schedule_id,scheduled_date,amount,unit,taken_at,site_zone,note,status\r\n' +
      'dose,compound,Tirzepatide,vial,schedule,2027-01-11,2.5,mg,2027-01-11T08:00:00+01:00,leftAbdomen,,taken\r\n',
  );
});

test('an empty table still has its header row', async () => {
  const files = await exportFiles(await createLogbookServices());
  expect(files['lab_results.csv']).toBe('\uFEFFid,marker,value,unit,drawn_on,note\r\n');
});

test.each(['vials.csv', 'schedules.csv', 'titration_steps.csv', 'dose_logs.csv'])(
  '%s has the compound name beside its id',
  async (fileName) => {
    expect(await exportRecords(fileName)).toMatchObject([
      { compound_id: 'compound', compound_name: 'Tirzepatide' },
    ]);
  },
);

test.each(['=1+1', '+1', '-1 cm', '@SUM(A1)', '\tA1', ' =1', '＝1+1', '=1+1\nsecond line'])(
  'the note %j stays text in a spreadsheet',
  async (note) => {
    const [record] = await exportRecords('dose_logs.csv', { doseLogs: [buildDoseLog({ note })] });
    expect(record.note).toBe(`'${note}`);
  },
);

test('a compound name stays text in the files that repeat it', async () => {
  const compounds = [buildCompound({ name: '=A1' })];
  expect(await exportRecords('vials.csv', { compounds })).toMatchObject([
    { compound_name: "'=A1" },
  ]);
});

test('rows run from oldest to newest across pages', async () => {
  const doseLogs = Array.from({ length: 1_100 }, (_, index) =>
    buildDoseLog({ id: `${index}`, takenAt: `${3000 - index}-01-11T08:00:00+01:00` }),
  );
  const records = await exportRecords('dose_logs.csv', { doseLogs });
  expect(records.map(({ id }) => id)).toEqual(doseLogs.map(({ id }) => id).reverse());
});

test('weekdays are written by name', async () => {
  const schedules = [buildSchedule({ weekdays: [0, 4] })];
  expect(await exportRecords('schedules.csv', { schedules })).toMatchObject([
    { weekdays: 'Sun Thu' },
  ]);
});

test('a weight typed in pounds is exported as typed', async () => {
  const weightEntries = [buildWeightEntry({ kg: convertToKg(180.4, 'lb') })];
  expect(await exportRecords('weight_entries.csv', { weightEntries })).toMatchObject([
    { lb: '180.4' },
  ]);
});

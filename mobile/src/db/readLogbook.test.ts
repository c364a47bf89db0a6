import { ignoreProgress } from '@cadra/dev/testing/backupFiles';
import { buildCompound, buildDoseLog } from '@cadra/dev/testing/builders';
import { buildLogbookTables, createLogbookServices } from '@cadra/dev/testing/logbookSamples';
import { readLogbook } from './readLogbook';
import { deleteRow, insertRows } from './rows';
import { compounds, doseLogs } from './schema';

const manyDoseLogs = Array.from({ length: 1_201 }, (_, index) => buildDoseLog({ id: `${index}` }));

test('reads rows across pages in insertion order', async () => {
  const tables = buildLogbookTables({ doseLogs: manyDoseLogs });
  const { database } = await createLogbookServices(tables);
  expect((await readLogbook(database, ignoreProgress)).tables).toEqual(tables);
});

test('reads the rows after a page of deleted ones', async () => {
  const { database } = await createLogbookServices(buildLogbookTables({ doseLogs: manyDoseLogs }));
  manyDoseLogs.slice(0, 1_100).forEach(({ id }) => deleteRow(database, doseLogs, id));
  const { tables } = await readLogbook(database, ignoreProgress);
  expect(tables.doseLogs).toEqual(manyDoseLogs.slice(1_100));
});

test('a write between two pages is in the snapshot as a whole', async () => {
  const { database } = await createLogbookServices(buildLogbookTables());
  const reportProgress = jest.fn(ignoreProgress).mockImplementationOnce(async () => {
    insertRows(database, compounds, [buildCompound({ id: 'late' })]);
    insertRows(database, doseLogs, [buildDoseLog({ id: 'lateDose', compoundId: 'late' })]);
  });
  const { tables } = await readLogbook(database, reportProgress);
  expect(tables).toMatchObject({
    compounds: [{ id: 'compound' }, { id: 'late' }],
    doseLogs: [{ id: 'dose' }, { id: 'lateDose' }],
  });
});

import {
  buildLogbookTables,
  createLogbookServices,
  dumpDatabase,
} from '@cadra/dev/testing/logbookSamples';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { ROW_SCHEMAS, TABLE_NAMES } from '@/core/logbook';
import { LOGBOOK_TABLES } from './logbookTables';

test('the logbook covers every table in the database', async () => {
  const { database } = await createLogbookServices();
  const coveredNames = TABLE_NAMES.map((name) => getTableName(LOGBOOK_TABLES[name]));
  expect([...coveredNames, 'settings'].sort()).toEqual(Object.keys(dumpDatabase(database)).sort());
});

test.each(TABLE_NAMES)('the row schema of %s keeps every column', (tableName) => {
  const row = ROW_SCHEMAS[tableName].parse(buildLogbookTables()[tableName][0]);
  expect(Object.keys(row)).toEqual(Object.keys(getTableColumns(LOGBOOK_TABLES[tableName])));
});

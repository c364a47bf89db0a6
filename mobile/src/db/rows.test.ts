import { buildCompound } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { runTransaction } from './database';
import { deleteRow, findRow, insertRows, saveRow } from './rows';
import { compounds } from './schema';

const compound = buildCompound();
let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

test('undoing an insert removes the row', () => {
  saveRow(database, compounds, compound)(database);
  expect(findRow(database, compounds, compound.id)).toBeNull();
});

test('undoing an update restores the previous values', () => {
  saveRow(database, compounds, compound);
  saveRow(database, compounds, { ...compound, name: 'Renamed' })(database);
  expect(findRow(database, compounds, compound.id)).toEqual(compound);
});

test('undoing a delete restores the row', () => {
  saveRow(database, compounds, compound);
  deleteRow(database, compounds, compound.id)(database);
  expect(findRow(database, compounds, compound.id)).toEqual(compound);
});

test('insertRows stores more rows than fit in one statement', () => {
  const rows = Array.from({ length: 5_000 }, (_, index) => buildCompound({ id: `id-${index}` }));
  insertRows(database, compounds, rows);
  expect(database.select().from(compounds).all()).toHaveLength(5_000);
});

test('a failed transaction keeps none of its writes', () => {
  expect(() =>
    runTransaction(database, (transaction) => {
      saveRow(transaction, compounds, compound);
      saveRow(transaction, compounds, buildCompound({ id: 'unnamed', name: '' }));
    }),
  ).toThrow();
  expect(findRow(database, compounds, compound.id)).toBeNull();
});

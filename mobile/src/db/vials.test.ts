import { buildCompound, buildDoseLog, buildVial } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { findDoseLog } from './doseLogs';
import { insertRows } from './rows';
import { compounds, doseLogs, vials } from './schema';
import { deleteVial, listFinishedVials, listOpenVials, listVialUsages } from './vials';

const vial = buildVial();
let database;

beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [buildCompound()]);
  insertRows(database, vials, [
    vial,
    buildVial({ id: 'october', openedOn: '2026-10-01', finished: true }),
    buildVial({ id: 'november', openedOn: '2026-11-01', finished: true }),
  ]);
  insertRows(database, doseLogs, [
    buildDoseLog({ id: 'first', vialId: 'vial', amount: 2 }),
    buildDoseLog({ id: 'second', vialId: 'vial', amount: 3 }),
    buildDoseLog({ id: 'skipped', vialId: 'vial', status: 'skipped' }),
    buildDoseLog({ id: 'unlinked' }),
  ]);
});

test('a vial’s usage is the sum of its taken doses', () => {
  expect(listVialUsages(database, [vial])).toEqual([
    { vial, doseTotals: [{ amount: 5, unit: 'mg' }] },
  ]);
});

test('the usage can leave out the log that is being edited', () => {
  const [{ doseTotals }] = listVialUsages(database, [vial], 'second');
  expect(doseTotals).toEqual([{ amount: 2, unit: 'mg' }]);
});

test('the open vials leave out finished ones', () => {
  expect(listOpenVials(database, 'compound')).toEqual([vial]);
});

test('the finished vials are the most recently opened ones, up to the limit', () => {
  expect(listFinishedVials(database, 'compound', 1)).toMatchObject([{ id: 'november' }]);
});

test('deleting a vial keeps its logs', () => {
  deleteVial(database, 'vial');
  expect(findDoseLog(database, 'first')).toMatchObject({ amount: 2, vialId: null });
});

test('undoing a delete links the same logs again', () => {
  const logsBeforeDelete = database.select().from(doseLogs).all();
  deleteVial(database, 'vial')(database);
  expect(database.select().from(doseLogs).all()).toEqual(logsBeforeDelete);
});

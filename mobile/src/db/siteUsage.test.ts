import { buildCompound, buildDoseLog } from '@cadra/dev/testing/builders';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { insertRows } from './rows';
import { compounds, doseLogs } from './schema';
import { listAdjacentSiteDoses, listLatestSiteDoses } from './siteUsage';

let database;

function buildSiteDose(siteZone, day, overrides) {
  const takenAt = `2027-01-0${day}T08:00:00+01:00`;
  return buildDoseLog({ id: `${siteZone} ${day}`, siteZone, takenAt, ...overrides });
}

function getSortedIds(doses) {
  return doses.map((dose) => dose.id).sort();
}

beforeEach(async () => {
  database = await createTestDatabase();
  insertRows(database, compounds, [buildCompound()]);
  insertRows(database, doseLogs, [
    ...[1, 2, 4, 6, 7].map((day) => buildSiteDose('leftThigh', day)),
    buildSiteDose('rightHip', 3),
    buildSiteDose('rightHip', 8, { status: 'skipped' }),
    buildSiteDose(null, 9),
  ]);
});

test('lists the latest taken dose of each zone', () => {
  expect(getSortedIds(listLatestSiteDoses(database))).toEqual(['leftThigh 7', 'rightHip 3']);
});

test('lists the doses on both sides of a dose, without the dose itself', () => {
  const doses = listAdjacentSiteDoses(database, buildSiteDose('leftThigh', 4));
  expect(getSortedIds(doses)).toEqual(['leftThigh 2', 'leftThigh 6', 'rightHip 3']);
});

test('lists another dose at the same time as adjacent', () => {
  const doses = listAdjacentSiteDoses(database, buildSiteDose('leftGlute', 4));
  expect(getSortedIds(doses)).toContain('leftThigh 4');
});

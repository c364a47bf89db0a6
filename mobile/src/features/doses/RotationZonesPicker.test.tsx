import { buildCompound } from '@cadra/dev/testing/builders';
import { pressControl } from '@cadra/dev/testing/renderApp';
import { renderWithRows } from '@cadra/dev/testing/renderWithRows';
import { findCompound } from '@/db/compounds';

let database;

async function saveAndReadZones() {
  await pressControl(/^Save/);
  return findCompound(database, 'compound').rotationZones;
}

beforeEach(async () => {
  const compounds = [buildCompound({ rotationZones: ['leftThigh', 'rightThigh'] })];
  ({ database } = await renderWithRows('/compounds/compound/edit', { compounds }));
});

test('a tap adds a zone from the other view', async () => {
  await pressControl('Back', 'radio');
  await pressControl('Left glute', 'checkbox');
  expect(await saveAndReadZones()).toEqual(['leftThigh', 'rightThigh', 'leftGlute']);
});

test('a tap removes a selected zone', async () => {
  await pressControl('Left thigh', 'checkbox');
  expect(await saveAndReadZones()).toEqual(['rightThigh']);
});

test('"I don’t inject this" removes every zone', async () => {
  await pressControl('I don’t inject this');
  expect(await saveAndReadZones()).toEqual([]);
});

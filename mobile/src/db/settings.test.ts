import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { readSettings, updateSettings } from './settings';

test('a new logbook has a 7-day rotation window', async () => {
  expect(readSettings(await createTestDatabase()).rotationDays).toBe(7);
});

test('an update keeps the other settings', async () => {
  const database = await createTestDatabase();
  updateSettings(database, { rotationDays: 10 });
  updateSettings(database, { lockEnabled: true });
  expect(readSettings(database)).toMatchObject({ rotationDays: 10, lockEnabled: true });
});

import { createTestDatabase } from '../../../dev/testing/createTestDatabase';
import { readInsightPage, saveInsight } from './insights';

test('pages run newest first, and lose no card among equal times', async () => {
  const database = await createTestDatabase();
  const ids = Array.from({ length: 20 }, (_, index) => `insight${10 + index}`);
  for (const [index, id] of ids.entries()) {
    saveInsight(database, {
      id,
      createdAt: index < 5 ? '2027-01-10T09:00:00+01:00' : '2027-01-11T09:00:00+01:00',
      periodStart: '2026-10-14',
      periodEnd: '2027-01-11',
      language: 'en',
      body: 'Text',
    });
  }

  const firstPage = readInsightPage(database, null);
  const secondPage = readInsightPage(database, firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids.reverse());
  expect(secondPage.nextCursor).toBeNull();
});

import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { storeSchedule } from '@cadra/dev/testing/storeSchedule';
import { screen } from '@testing-library/react-native';
import { doseLogs } from '@/db/schema';

const listLogs = (database) => database.select().from(doseLogs).all();

/** A daily 08:00 dose was missed for ten days. */
async function openEarlierDoses() {
  const services = await renderApp({
    now: '2027-01-20T09:00:00',
    prepare: (database) => storeSchedule(database, { type: 'daily' }),
  });
  await pressControl(/^9 earlier doses overdue/);
  return services;
}

test('an earlier dose is back-filled at its scheduled time', async () => {
  const { database } = await openEarlierDoses();
  await pressControl(/^Log dose: .*Mon, Jan 18/);
  await pressControl('Save dose');
  expect(listLogs(database)).toMatchObject([
    { scheduledDate: '2027-01-18', takenAt: '2027-01-18T08:00:00+01:00' },
  ]);
});

test('a skipped dose leaves the list', async () => {
  await openEarlierDoses();
  await pressControl(/^Skip dose: .*Yesterday/);
  expect(screen.queryByRole('heading', { name: 'Yesterday' })).toBeNull();
});

test('dismissing all writes no logs', async () => {
  const { database } = await openEarlierDoses();
  await pressControl('Dismiss all');
  expect(screen.getByText('All caught up')).toBeVisible();
  expect(listLogs(database)).toEqual([]);
});

test("dismissing all keeps today's dose", async () => {
  await openEarlierDoses();
  await pressControl('Dismiss all');
  await pressControl('Back to today');
  expect(screen.getByText('Overdue · 08:00')).toBeVisible();
});

test('dismissing all can be undone', async () => {
  await openEarlierDoses();
  await pressControl('Dismiss all');
  await pressControl('Undo');
  await pressControl('Back');
  expect(screen.getByText('9 earlier doses overdue')).toBeVisible();
});

import { pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { readSettings } from '@/db/settings';

test.each([3, 14])('the rotation window changes from 7 to %p days', async (dayCount) => {
  const { database } = await renderApp({ url: '/settings' });
  await pressControl('Rotation window, 7 days');
  await pressControl(`${dayCount} days`, 'radio');
  expect(readSettings(database).rotationDays).toBe(dayCount);
});

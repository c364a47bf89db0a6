import { buildWeightEntry } from '@cadra/dev/testing/builders';
import { flushUpdates, pressControl, renderApp } from '@cadra/dev/testing/renderApp';
import { fireEvent, screen } from 'expo-router/testing-library';
import { saveRow } from '@/db/rows';
import { weightEntries } from '@/db/schema';
import { readSettings } from '@/db/settings';

const url = '/paywall';
const SUBSCRIBE_YEARLY = 'Subscribe for $39.99 a year';

function createPendingPromise() {
  return new Promise(() => undefined);
}

function ignoreLoggedErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
}

test('a purchase returns to the locked feature, now unlocked', async () => {
  await renderApp({ url: '/photos' });
  await pressControl('Upgrade to Pro');
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('a purchase from the Timeline returns to it with the older entries', async () => {
  const olderEntry = buildWeightEntry({ measuredAt: '2026-11-01T07:00:00+01:00' });
  await renderApp({
    url: '/timeline',
    prepare: (database) => saveRow(database, weightEntries, olderEntry),
  });
  await pressControl(/^Older entries with Pro/);
  await pressControl(SUBSCRIBE_YEARLY);
  expect(await screen.findByText(/November 1/)).toBeOnTheScreen();
});

test('a purchase after a deep link opens its feature', async () => {
  await renderApp({ url: '/paywall?feature=health' });
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen).toHavePathname('/settings/health');
});

test('the selected plan is the one that is bought', async () => {
  const { database } = await renderApp({ url });
  await pressControl('Monthly, $5.99, per month', 'radio');
  await pressControl('Subscribe for $5.99 a month');
  expect(readSettings(database).proExpiresAt).toMatch(/^2027-02-10/);
});

test('a double tap buys once', async () => {
  const { billing } = await renderApp({ url });
  const purchase = jest.spyOn(billing, 'purchase');
  const button = screen.getByRole('button', { name: SUBSCRIBE_YEARLY });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a purchase in progress says so', async () => {
  const { billing } = await renderApp({ url });
  billing.purchase = createPendingPromise;
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeBusy();
});

test('a cancelled purchase shows no error', async () => {
  const { billing } = await renderApp({ url });
  billing.purchaseResult = 'cancelled';
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused purchase says so', async () => {
  const { billing } = await renderApp({ url });
  billing.purchaseResult = 'refused';
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByRole('alert')).toHaveTextContent(/declined the purchase/);
});

test('a failed purchase says so', async () => {
  ignoreLoggedErrors();
  const { billing } = await renderApp({ url });
  billing.isStoreReachable = false;
  await pressControl(SUBSCRIBE_YEARLY);
  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t finish/);
});

test('plans that are still loading say so', async () => {
  await renderApp({ url, prepare: (_, { billing }) => (billing.getPlans = createPendingPromise) });
  expect(screen.getByRole('button', { name: 'Loading plans' })).toBeBusy();
});

test('plans that failed to load can be loaded again', async () => {
  ignoreLoggedErrors();
  const { billing } = await renderApp({
    url,
    prepare: (_, services) => (services.billing.isStoreReachable = false),
  });
  billing.isStoreReachable = true;
  await pressControl('Try again');
  expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeOnTheScreen();
});

test('without a store the paywall says that Pro is not on sale', async () => {
  await renderApp({ url, prepare: (_, { billing }) => (billing.plans = []) });
  expect(screen.getByText('Pro isn’t on sale here')).toBeOnTheScreen();
});

test('a Pro user sees the plan status', async () => {
  await renderApp({ url, isPro: true });
  expect(screen.getByText('Active until Jan 11, 2028')).toBeOnTheScreen();
});

test.each([
  ['is listed where Health exists', (services) => services.health, 1],
  ['is not listed on Android', () => null, 0],
])('Apple Health %s', async (_, getHealth, expectedCount) => {
  await renderApp({ url, prepare: (_, services) => (services.health = getHealth(services)) });
  expect(screen.queryAllByText('Apple Health')).toHaveLength(expectedCount);
});

test('Restore returns to the locked feature', async () => {
  const { billing } = await renderApp({ url: '/photos' });
  await pressControl('Upgrade to Pro');
  billing.grantEntitlement();
  await pressControl('Restore purchases');
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('Restore says when there is nothing to restore', async () => {
  await renderApp({ url });
  await pressControl('Restore purchases');
  expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
});

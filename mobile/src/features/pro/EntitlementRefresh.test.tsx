import { buildProgressPhoto } from '@cadra/dev/testing/builders';
import { advanceTime, pressControl, renderApp, setAppState } from '@cadra/dev/testing/renderApp';
import { screen } from 'expo-router/testing-library';
import { saveRow } from '@/db/rows';
import { progressPhotos } from '@/db/schema';
import { readSettings, updateSettings } from '@/db/settings';

const url = '/photos';
const isLocked = () => screen.queryByRole('button', { name: 'Upgrade to Pro' }) !== null;

function renderOfflineUntil(proExpiresAt) {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  return renderApp({
    url,
    prepare: (database, { billing }) => {
      updateSettings(database, { isPro: true, proExpiresAt });
      billing.isStoreReachable = false;
    },
  });
}

test('the entitlement is refreshed at launch', async () => {
  await renderApp({ url, prepare: (_, { billing }) => billing.grantEntitlement() });
  expect(isLocked()).toBe(false);
});

test('the entitlement is refreshed on foreground', async () => {
  const { billing } = await renderApp({ url, isPro: true });
  billing.expireEntitlement();
  await setAppState('active');
  expect(isLocked()).toBe(true);
});

test('the cached entitlement is honored offline', async () => {
  await renderOfflineUntil('2027-01-11T09:42:00+01:00');
  expect(isLocked()).toBe(false);
});

test('the cached entitlement ends at its expiry while offline', async () => {
  await renderOfflineUntil('2027-01-11T09:42:00+01:00');
  await advanceTime(61_000);
  expect(isLocked()).toBe(true);
});

test('expiry deletes no photo', async () => {
  const { database, photos } = await renderApp({
    url,
    isPro: true,
    prepare: async (database, services) => {
      await services.photos.importCapture('file:///capture.jpg', 'photo.jpg');
      saveRow(database, progressPhotos, buildProgressPhoto());
      services.billing.expireEntitlement();
    },
  });
  expect(isLocked()).toBe(true);
  expect(database.select().from(progressPhotos).all()).toEqual([buildProgressPhoto()]);
  expect(photos.listFileNames()).toEqual(['photo.jpg']);
});

test('a slow refresh at launch does not overwrite a later purchase', async () => {
  const respondLate = () =>
    new Promise((resolve) => setTimeout(() => resolve({ active: false, expiresAt: null }), 5_000));
  const { database } = await renderApp({
    url: '/paywall',
    prepare: (_, { billing }) =>
      jest.spyOn(billing, 'getEntitlement').mockImplementationOnce(respondLate),
  });
  await pressControl(/^Subscribe/);
  await advanceTime(6_000);
  expect(readSettings(database).isPro).toBe(true);
});

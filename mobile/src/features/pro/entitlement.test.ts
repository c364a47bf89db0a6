import { createFakeBilling } from '@cadra/dev/fakes/createFakeBilling';
import { createTestDatabase } from '@cadra/dev/testing/createTestDatabase';
import { DEFAULT_SETTINGS, readSettings } from '@/db/settings';
import { purchasePlan, refreshEntitlement, restorePurchases } from './entitlement';

let database;
let billing;
let services;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00:00+01:00') });
  database = await createTestDatabase();
  billing = createFakeBilling();
  services = { database, billing };
});

test('a purchase caches the entitlement and its expiry', async () => {
  expect(await purchasePlan(services, 'pro.monthly')).toBe('purchased');
  expect(readSettings(database)).toMatchObject({
    isPro: true,
    proExpiresAt: '2027-02-10T12:00:00+01:00',
  });
});

test.each(['cancelled', 'refused'])('a %s purchase changes nothing', async (result) => {
  billing.purchaseResult = result;
  expect(await purchasePlan(services, 'pro.monthly')).toBe(result);
  expect(readSettings(database)).toEqual(DEFAULT_SETTINGS);
});

test('a purchase whose refresh fails is unconfirmed, not failed', async () => {
  jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Store timeout'));
  expect(await purchasePlan(services, 'pro.monthly')).toBe('unconfirmed');
});

test('restoring caches a purchase that was made on another phone', async () => {
  billing.grantEntitlement();
  expect(await restorePurchases(services)).toBe(true);
  expect(readSettings(database).isPro).toBe(true);
});

test('an active entitlement whose expiry has passed does not give Pro', async () => {
  billing.entitlement = { active: true, expiresAt: '2027-01-11T10:59:59Z' };
  expect(await refreshEntitlement(services)).toBe(false);
});

describe('with Pro cached', () => {
  beforeEach(() => purchasePlan(services, 'pro.monthly'));

  test('an expired entitlement clears the flag', async () => {
    billing.expireEntitlement();
    await refreshEntitlement(services);
    expect(readSettings(database).isPro).toBe(false);
  });

  test.each([
    ['refresh', refreshEntitlement],
    ['restore', restorePurchases],
  ])('a failed %s keeps the cache', async (_, callStore) => {
    const cachedSettings = readSettings(database);
    billing.isStoreReachable = false;
    await expect(callStore(services)).rejects.toThrow();
    expect(readSettings(database)).toEqual(cachedSettings);
  });
});

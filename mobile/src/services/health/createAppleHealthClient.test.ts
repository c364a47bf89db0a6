import { createFakeHealthClient } from '@cadra/dev/fakes/createFakeHealthClient';
import { createSimulatedHealthModule } from '@cadra/dev/testing/createSimulatedHealthModule';
import { NativeModules } from 'react-native';
import { createAppleHealthClient } from './createAppleHealthClient';

jest.mock('expo-application', () => ({ applicationId: 'app.cadra.logbook' }));

const measuredAt = new Date('2027-01-11T07:00:00.250+01:00');
let store;
let client;

beforeEach(async () => {
  store = createFakeHealthClient();
  NativeModules.AppleHealthKit = createSimulatedHealthModule(store, 'app.cadra.logbook');
  client = await createAppleHealthClient();
});

test('there is no client without the native module, as on Android', async () => {
  NativeModules.AppleHealthKit = null;
  expect(await createAppleHealthClient()).toBeNull();
});

test('there is no client on a device without Health', async () => {
  NativeModules.AppleHealthKit.isAvailable = (callback) => callback(null, false);
  expect(await createAppleHealthClient()).toBeNull();
});

test('a granted request resolves with true', async () => {
  expect(await client.requestPermission()).toBe(true);
});

test('a denied request resolves with false although initHealthKit succeeds', async () => {
  store.promptResult = 'denied';
  expect(await client.requestPermission()).toBe(false);
});

test('an undetermined permission is not a grant', async () => {
  expect(await client.hasPermission()).toBe(false);
});

describe('with permission', () => {
  beforeEach(() => client.requestPermission());

  test('a weight is written in kilograms at its own time', async () => {
    await client.saveWeight({ measuredAt, kg: 80 });
    expect(store.samples).toMatchObject([{ measuredAt, kg: 80 }]);
  });

  test("another app's sample is read in kilograms at its own time", async () => {
    store.addExternalSample({ measuredAt, kg: 80 });
    expect(await client.listWeights(new Date(0))).toEqual([
      { id: store.samples[0].id, measuredAt, kg: 80, isOwnSample: false },
    ]);
  });

  test("a sample with the app's bundle identifier is marked as its own", async () => {
    await client.saveWeight({ measuredAt, kg: 80 });
    expect(await client.listWeights(new Date(0))).toMatchObject([{ isOwnSample: true }]);
  });

  test('a native error rejects with its message', async () => {
    store.shouldFailWrites = true;
    await expect(client.saveWeight({ measuredAt, kg: 80 })).rejects.toThrow(
      'HealthKit call failed: Injected failure: saveWeight',
    );
  });
});

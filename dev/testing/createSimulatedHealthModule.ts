import { format } from 'date-fns/format';
import { convertToKg } from '@/core/weightUnits';
import type { AppleHealthModule, NativeCallback } from '@/services/health/AppleHealthModule';
import type { FakeHealthClient } from '../fakes/createFakeHealthClient';

const AUTHORIZATION_STATUSES = { undetermined: 0, denied: 1, granted: 2 };
const NATIVE_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}(Z|[+-]\d{4})$/;

function getKgPerUnit(unit: string | undefined): number {
  return convertToKg(1, unit === 'kg' ? 'kg' : 'lb');
}

function parseNativeDate(text: string): Date {
  if (!NATIVE_DATE_PATTERN.test(text)) throw new Error(`Unreadable startDate "${text}"`);
  return new Date(text);
}

function respond<Result>(callback: NativeCallback<Result>, run: () => Promise<Result>): void {
  run().then(
    (result) => callback(null, result),
    ({ message }: Error) => Reflect.apply(callback, null, [{ message }]),
  );
}

/**
 * Presents `store` as react-native-health's native module does, according to its Objective-C
 * source: pounds by default, offsets without a colon, and no grant in `initHealthKit`'s result.
 */
export function createSimulatedHealthModule(
  store: FakeHealthClient,
  bundleIdentifier: string,
): AppleHealthModule {
  return {
    isAvailable: (callback) => respond(callback, async () => true),
    initHealthKit: (_options, callback) =>
      respond(callback, () => store.requestPermission().then(() => true)),
    getAuthStatus: (_options, callback) =>
      respond(callback, async () => ({
        permissions: { write: [AUTHORIZATION_STATUSES[store.permission]] },
      })),
    getWeightSamples: ({ unit, startDate }, callback) =>
      respond(callback, async () => {
        const samples = await store.listWeights(parseNativeDate(startDate));
        return samples.map(({ id, kg, measuredAt, isOwnSample }) => ({
          id,
          value: kg / getKgPerUnit(unit),
          startDate: format(measuredAt, "yyyy-MM-dd'T'HH:mm:ss.SSSxx"),
          sourceId: isOwnSample ? bundleIdentifier : 'com.example.scale',
        }));
      }),
    saveWeight: ({ unit, startDate, value }, callback) =>
      respond(callback, async () => {
        const kg = value * getKgPerUnit(unit);
        await store.saveWeight({ measuredAt: parseNativeDate(startDate), kg });
        return value;
      }),
  };
}

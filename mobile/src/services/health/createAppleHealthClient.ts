import { applicationId } from 'expo-application';
import { NativeModules } from 'react-native';
import type { AppleHealthModule, NativeCallback, NativeWeightSample } from './AppleHealthModule';
import type { HealthClient, HealthWeightSample } from './HealthClient';

const WEIGHT_PERMISSIONS = { permissions: { read: ['Weight'], write: ['Weight'] } };
/** HealthKit's `HKAuthorizationStatusSharingAuthorized`. */
const SHARING_AUTHORIZED = 2;

function callNative<Result>(call: (callback: NativeCallback<Result>) => void): Promise<Result> {
  return new Promise((resolve, reject) => {
    call((error, result) => {
      if (error) reject(new Error(`HealthKit call failed: ${error.message}`));
      else resolve(result);
    });
  });
}

function toWeightSample(sample: NativeWeightSample): HealthWeightSample {
  return {
    id: sample.id,
    // The offset arrives as `+0100`; ECMAScript specifies only `+01:00`.
    measuredAt: new Date(sample.startDate.replace(/([+-]\d{2})(\d{2})$/, '$1:$2')),
    kg: sample.value,
    isOwnSample: sample.sourceId === applicationId,
  };
}

/** Resolves with `null` where Health does not exist: on Android and on older iPads. */
export async function createAppleHealthClient(): Promise<HealthClient | null> {
  // The package's index.js spreads the native module, which copies none of its lazy methods.
  const healthModule: AppleHealthModule | null | undefined = NativeModules.AppleHealthKit;
  if (!healthModule) return null;
  if (!(await callNative<boolean>((callback) => healthModule.isAvailable(callback)))) return null;

  const hasPermission = async (): Promise<boolean> => {
    const { permissions } = await callNative<{ permissions: { write: number[] } }>((callback) =>
      healthModule.getAuthStatus(WEIGHT_PERMISSIONS, callback),
    );
    return permissions.write[0] === SHARING_AUTHORIZED;
  };

  return {
    hasPermission,
    async requestPermission() {
      // This call succeeds when the sheet closes, whatever the user chose.
      await callNative((callback) => healthModule.initHealthKit(WEIGHT_PERMISSIONS, callback));
      return hasPermission();
    },
    async listWeights(measuredSince) {
      const options = { unit: 'kg', startDate: measuredSince.toISOString() };
      const samples = await callNative<NativeWeightSample[]>((callback) =>
        healthModule.getWeightSamples(options, callback),
      );
      return samples.map(toWeightSample);
    },
    async saveWeight({ measuredAt, kg }) {
      const options = { unit: 'kg', startDate: measuredAt.toISOString(), value: kg };
      await callNative((callback) => healthModule.saveWeight(options, callback));
    },
  };
}

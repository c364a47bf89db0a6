/** On failure the module passes `error` alone. */
export type NativeCallback<Result> = (error: { message: string } | null, result: Result) => void;

export interface NativeWeightSample {
  id: string;
  value: number;
  startDate: string;
  /** The bundle identifier of the app that wrote the sample. */
  sourceId: string;
}

interface PermissionOptions {
  permissions: { read: string[]; write: string[] };
}

interface SampleOptions {
  /** Pounds when omitted. */
  unit?: string;
  /** ISO 8601 with milliseconds. */
  startDate: string;
}

/**
 * The methods of react-native-health's native module that the app calls. The package's own types
 * omit `sourceId` and declare errors as strings, so these follow its Objective-C source.
 */
export interface AppleHealthModule {
  isAvailable(callback: NativeCallback<boolean>): void;
  initHealthKit(options: PermissionOptions, callback: NativeCallback<unknown>): void;
  getAuthStatus(
    options: PermissionOptions,
    callback: NativeCallback<{ permissions: { write: number[] } }>,
  ): void;
  getWeightSamples(options: SampleOptions, callback: NativeCallback<NativeWeightSample[]>): void;
  saveWeight(options: SampleOptions & { value: number }, callback: NativeCallback<unknown>): void;
}

import type { LocaleSettings } from '@/core/localeSettings';

export interface DeviceLocale {
  readSettings(): LocaleSettings;
  /** Restarts the JavaScript runtime, the only way that Hermes picks up a new time zone. */
  restartRuntime(): Promise<void>;
}

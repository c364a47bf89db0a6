import type { LocaleSettings } from '@/core/localeSettings';
import type { DeviceLocale } from '@/services/locale/DeviceLocale';

export interface FakeDeviceLocale extends DeviceLocale {
  restartCount: number;
  updateSettings(changes: Partial<LocaleSettings>): void;
}

/** Starts as an English device with a 24-hour clock, Monday weeks and kilograms. */
export function createFakeDeviceLocale(): FakeDeviceLocale {
  let settings: LocaleSettings = {
    languageTags: ['en-US'],
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
    regionWeightUnit: 'kg',
    timeZone: 'Europe/Berlin',
  };

  const fake: FakeDeviceLocale = {
    restartCount: 0,
    readSettings: () => settings,
    async restartRuntime() {
      fake.restartCount += 1;
    },
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
  return fake;
}

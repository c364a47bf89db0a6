import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { DeviceLocale } from './DeviceLocale';

export const systemDeviceLocale: DeviceLocale = {
  readSettings() {
    const locales = getLocales();
    const [{ decimalSeparator, measurementSystem }] = locales;
    const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      decimalSeparator: decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: uses24hourClock,
      firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
      regionWeightUnit: measurementSystem === 'us' ? 'lb' : 'kg',
      timeZone,
    };
  },
  restartRuntime: () => reloadAppAsync(),
};

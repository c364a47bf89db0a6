import { getCalendars, getLocales } from 'expo-localization';
import { systemDeviceLocale } from './systemDeviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function readSettings(locales: object[], calendar: object) {
  jest.mocked(getLocales).mockReturnValue(locales);
  jest.mocked(getCalendars).mockReturnValue([calendar]);
  return systemDeviceLocale.readSettings();
}

it('takes the formats from the region, not the language', () => {
  const germanRegion = { decimalSeparator: ',', measurementSystem: 'metric' };
  const settings = readSettings(
    [
      { languageTag: 'en-DE', ...germanRegion },
      { languageTag: 'de-DE', ...germanRegion },
    ],
    { uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' },
  );

  expect(settings).toEqual({
    languageTags: ['en-DE', 'de-DE'],
    decimalSeparator: ',',
    uses24HourClock: true,
    firstWeekday: 1,
    regionWeightUnit: 'kg',
    timeZone: 'Europe/Berlin',
  });
});

it('uses pounds and Sunday weeks in the United States', () => {
  const settings = readSettings([{ measurementSystem: 'us' }], { firstWeekday: 1 });

  expect(settings).toMatchObject({ regionWeightUnit: 'lb', firstWeekday: 0 });
});

it('has defaults for the values that a device leaves null', () => {
  const settings = readSettings([{ decimalSeparator: null, measurementSystem: null }], {
    firstWeekday: null,
  });

  expect(settings).toMatchObject({
    decimalSeparator: '.',
    regionWeightUnit: 'kg',
    firstWeekday: 1,
  });
});

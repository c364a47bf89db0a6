import type { LocaleSettings } from '@/core/localeSettings';

/** TypeScript's library does not declare `getWeekInfo` yet. `firstDay` is 1 (Monday) to 7. */
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function readBrowserLocale(): LocaleSettings {
  const locale: LocaleWithWeekInfo = new Intl.Locale(navigator.language).maximize();
  const { hour12, timeZone } = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    languageTags: [...navigator.languages],
    decimalSeparator: (0.5).toLocaleString(locale).includes(',') ? ',' : '.',
    uses24HourClock: !hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
    regionWeightUnit: locale.region === 'US' ? 'lb' : 'kg',
    timeZone,
  };
}

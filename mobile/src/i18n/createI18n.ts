import type { LocaleSettings } from '@/core/localeSettings';
import type { Translate } from './catalogTypes';
import { createDateFormatter, type DateFormatter } from './createDateFormatter';
import { createNumberFormatter, type NumberFormatter } from './createNumberFormatter';
import { createTranslate } from './createTranslate';
import { selectLanguage, type LanguageChoice } from './languageSupport';

type I18nSettings = Omit<LocaleSettings, 'timeZone'>;

export interface I18n
  extends
    LanguageChoice,
    NumberFormatter,
    DateFormatter,
    Pick<LocaleSettings, 'decimalSeparator' | 'firstWeekday' | 'regionWeightUnit'> {
  t: Translate;
}

export function createI18n({
  languageTags,
  decimalSeparator,
  uses24HourClock,
  firstWeekday,
  regionWeightUnit,
}: I18nSettings): I18n {
  const { language, localeTag } = selectLanguage(languageTags);
  const t = createTranslate(language);
  return {
    t,
    language,
    localeTag,
    decimalSeparator,
    firstWeekday,
    regionWeightUnit,
    // Numbers follow the device even when its language has no catalog, as its keypad does.
    ...createNumberFormatter(t, languageTags[0] ?? localeTag, decimalSeparator),
    ...createDateFormatter(t, localeTag, uses24HourClock),
  };
}

import * as plurals from 'make-plural/cardinals';
import type { Language } from '@/core/languages';
import { en } from './catalogs/en';
import type { Catalog } from './catalogTypes';

interface LanguageSupport {
  loadCatalog: () => Catalog;
  getPluralCategory: (count: number) => string;
}

export const LANGUAGE_SUPPORT = {
  en: { loadCatalog: () => en, getPluralCategory: plurals.en },
} satisfies Partial<Record<Language, LanguageSupport>>;

export type SupportedLanguage = keyof typeof LANGUAGE_SUPPORT;

export interface LanguageChoice {
  language: SupportedLanguage;
  /** The device's own tag for the language, which carries the regional date formats. */
  localeTag: string;
}

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Takes the first of `languageTags` that has a catalog in any region, or else English. */
export function selectLanguage(languageTags: string[]): LanguageChoice {
  const languages = Object.keys(LANGUAGE_SUPPORT) as SupportedLanguage[];
  for (const localeTag of languageTags) {
    const language = languages.find((tag) => getLanguageCode(tag) === getLanguageCode(localeTag));
    if (language) return { language, localeTag };
  }
  return { language: 'en', localeTag: 'en' };
}

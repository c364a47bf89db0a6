import * as plurals from 'make-plural/cardinals';
import { LANGUAGES, type Language } from '@/core/languages';
import type { Catalog } from './catalogTypes';

interface LanguageSupport {
  loadCatalog: () => Catalog;
  getPluralCategory: (count: number) => string;
}

/* eslint-disable @typescript-eslint/no-require-imports -- an import would evaluate every catalog */
export const LANGUAGE_SUPPORT: Record<Language, LanguageSupport> = {
  en: { loadCatalog: () => require('./catalogs/en').en, getPluralCategory: plurals.en },
  ja: { loadCatalog: () => require('./catalogs/ja').ja, getPluralCategory: plurals.ja },
  'zh-Hans': {
    loadCatalog: () => require('./catalogs/zh-Hans').zhHans,
    getPluralCategory: plurals.zh,
  },
  de: { loadCatalog: () => require('./catalogs/de').de, getPluralCategory: plurals.de },
  fr: { loadCatalog: () => require('./catalogs/fr').fr, getPluralCategory: plurals.fr },
  ko: { loadCatalog: () => require('./catalogs/ko').ko, getPluralCategory: plurals.ko },
  es: { loadCatalog: () => require('./catalogs/es').es, getPluralCategory: plurals.es },
  'pt-BR': { loadCatalog: () => require('./catalogs/pt-BR').ptBR, getPluralCategory: plurals.pt },
};
/* eslint-enable @typescript-eslint/no-require-imports */

export interface LanguageChoice {
  language: Language;
  /** The device's own tag for the language, which carries the regional date formats. */
  localeTag: string;
}

function getLanguageCode(languageTag: string): string | undefined {
  return languageTag.split('-')[0];
}

/** Takes the first of `languageTags` that has a catalog in any region, or else English. */
export function selectLanguage(languageTags: string[]): LanguageChoice {
  for (const localeTag of languageTags) {
    const language = LANGUAGES.find((tag) => getLanguageCode(tag) === getLanguageCode(localeTag));
    if (language) return { language, localeTag };
  }
  return { language: 'en', localeTag: 'en' };
}

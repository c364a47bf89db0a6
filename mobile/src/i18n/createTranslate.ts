import { I18n } from 'i18n-js';
import type { Language } from '@/core/languages';
import type { Translate } from './catalogTypes';
import { LANGUAGE_SUPPORT } from './languageSupport';

export function createTranslate(language: Language): Translate {
  const { loadCatalog, getPluralCategory } = LANGUAGE_SUPPORT[language];
  const i18n = new I18n({ [language]: loadCatalog() }, { locale: language });
  i18n.pluralization.register(language, (_, count) => [getPluralCategory(count), 'other']);
  // One pass, so that a placeholder typed into a compound's name stays text.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  return (key, ...[values]) => i18n.t(key, values);
}

import { LANGUAGES } from '@/core/languages';
import { createTranslate } from './createTranslate';
import { LANGUAGE_SUPPORT, selectLanguage } from './languageSupport';

function flattenCatalog(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

const loadMessages = (language) =>
  new Map(flattenCatalog(LANGUAGE_SUPPORT[language].loadCatalog()));
const listPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

const sourceMessages = loadMessages('en');
const singularKeys = [...sourceMessages.keys()].filter((key) => key.endsWith('.one'));

describe.each(LANGUAGES)('the %s catalog', (language) => {
  const messages = loadMessages(language);

  test('has the placeholders of the English messages', () => {
    const mismatchedKeys = [...messages]
      .filter(
        ([key, text]) =>
          `${listPlaceholders(text)}` !== `${listPlaceholders(sourceMessages.get(key))}`,
      )
      .map(([key]) => key);
    expect(mismatchedKeys).toEqual([]);
  });

  test('has singular forms exactly when the language does', () => {
    const hasSingular = LANGUAGE_SUPPORT[language].getPluralCategory(1) === 'one';
    expect(singularKeys.filter((key) => messages.has(key))).toEqual(
      hasSingular ? singularKeys : [],
    );
  });

  test('has no empty message', () => {
    expect([...messages].filter(([, text]) => text === '')).toEqual([]);
  });
});

test.each([
  ['en', 0, '0 days ago'],
  ['en', 1, '1 day ago'],
  ['fr', 0, expect.stringMatching(/0\sjour$/)],
  ['fr', 1_000_000, expect.stringMatching(/\sjours$/)],
  ['ja', 1, '1日前'],
])('%s selects its own plural form for %i', (language, count, expected) => {
  expect(createTranslate(language)('common.daysAgo', { count })).toEqual(expected);
});

test.each([
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-SG'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['de-AT'], 'de'],
  [['it-IT', 'fr-CH', 'en-US'], 'fr'],
])('the device languages %j select %s', (languageTags, expected) => {
  expect(selectLanguage(languageTags).language).toBe(expected);
});

import { expect, test } from '@playwright/test';
import { createTranslate } from '@/i18n/createTranslate';
import { LANGUAGE_SUPPORT } from '@/i18n/languageSupport';
import { BROWSER_LOCALES } from '../screenshots/openScreenState';
import { findRoute, ROUTES } from '../screenshots/routes';
import { SCREEN_STATES } from '../screenshots/screenStates';
import { auditStates, checkAxeRules, checkLayout, groupByLaunch } from './auditScreens';

const SMALL_PHONE = { width: 360, height: 640 };

/** One state per route, from the filled Pro logbook where there is one, and what sells Pro. */
const ROUTE_STATES = [
  ...ROUTES.map((route) => {
    const states = SCREEN_STATES.filter((state) => findRoute(state.path) === route);
    return states.find((state) => state.scenario === 'trt') ?? states[0];
  }),
  ...SCREEN_STATES.filter((state) => ['paywall', 'insights-free'].includes(state.name)),
];

function testStates(allStates, checks, { language = 'en', textScale = 1 } = {}) {
  test.use({ locale: BROWSER_LOCALES[language] });
  for (const states of groupByLaunch(allStates)) {
    const title = states.length > 1 ? `${states[0].name} and the states after it` : states[0].name;
    test(title, async ({ page }) => {
      test.slow(states.length > 1);
      const presentation = { t: createTranslate(language), textScale };

      expect(await auditStates(page, states, presentation, checks)).toEqual([]);
    });
  }
}

test.describe('every state in English', () => {
  test.use({ viewport: SMALL_PHONE });
  testStates(SCREEN_STATES, [checkLayout, checkAxeRules]);
});

for (const language of Object.keys(LANGUAGE_SUPPORT).filter((tag) => tag !== 'en')) {
  test.describe(`every route in ${language}`, () => {
    test.use({ viewport: SMALL_PHONE });
    testStates(ROUTE_STATES, [checkLayout, checkAxeRules], { language });
  });
}

test.describe('every route in the dark theme', () => {
  test.use({ colorScheme: 'dark' });
  testStates(ROUTE_STATES, [checkAxeRules]);
});

test.describe('every route at 200% text size', () => {
  testStates(ROUTE_STATES, [checkLayout], { textScale: 2 });
});

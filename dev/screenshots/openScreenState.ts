import type { Page } from '@playwright/test';
import type { Language } from '@/core/languages';
import type { Translate } from '@/i18n/catalogTypes';
import { openApp } from '../browserTests/openApp';
import { addSamplePhotos } from './addSamplePhotos';
import type { ScreenState, StepContext } from './ScreenState';

/** The browser locale that selects each catalog, with a region for dates and numbers. */
export const BROWSER_LOCALES: Record<Language, string> = {
  en: 'en-US',
  ja: 'ja-JP',
  'zh-Hans': 'zh-CN',
  de: 'de-DE',
  fr: 'fr-FR',
  ko: 'ko-KR',
  es: 'es-ES',
  'pt-BR': 'pt-BR',
};

export interface Presentation {
  t: Translate;
  textScale: number;
}

/** Launches the app in `page`, which must be new, and brings it to `state`. */
export async function openScreenState(
  page: Page,
  state: ScreenState,
  { t, textScale }: Presentation,
): Promise<void> {
  const { scenario, hasPro, sql, configure } = state;
  const hasPhotos = hasPro && scenario !== 'empty';
  await page.addInitScript(`window.configureCadraServices = (services) => {
    ${hasPhotos ? `(${addSamplePhotos})(services);` : ''}
    ${sql ? `services.database.run(${JSON.stringify(sql)});` : ''}
    ${configure ? `(${configure})(services);` : ''}
  };`);

  const parameters = new URLSearchParams({ menu: '0', textScale: String(textScale) });
  if (scenario !== null) parameters.set('scenario', scenario);
  if (hasPro) parameters.set('pro', '1');
  await openApp(page, `${state.path}${state.path.includes('?') ? '&' : '?'}${parameters}`);
  await waitUntilSettled(page);
  if (!state.runSteps) return;
  await state.runSteps(createStepContext(page, t));
  await waitUntilSettled(page);
}

/** Goes to `path` inside the running app, which is several times faster than a launch. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await waitUntilSettled(page);
}

const QUIET_FRAME_COUNT = 8;

/** Resolves once the document has not changed for `QUIET_FRAME_COUNT` frames. */
async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let quietFrameCount = 0;
    const observer = new MutationObserver(() => (quietFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (quietFrameCount++ < requiredFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, QUIET_FRAME_COUNT);
}

function createStepContext(page: Page, t: Translate): StepContext {
  return {
    page,
    t,
    async press(name, role = 'button') {
      const partialMatches = page.getByRole(role, { name });
      await partialMatches.first().waitFor();
      const exactMatches = page.getByRole(role, { name, exact: true });
      // A sheet's controls come last in the document.
      const control = (await exactMatches.count()) ? exactMatches.last() : partialMatches.first();
      await control.click();
      await waitUntilSettled(page);
    },
    async fill(name, text) {
      await page.getByRole('textbox', { name, exact: true }).fill(text);
      await waitUntilSettled(page);
    },
  };
}

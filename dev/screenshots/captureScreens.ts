import path from 'node:path';
import { test } from '@playwright/test';
import { createTranslate } from '@/i18n/createTranslate';
import type { ScreenshotOptions } from './index';
import { BROWSER_LOCALES, openScreenState } from './openScreenState';
import { SCREEN_STATES } from './screenStates';

const options: ScreenshotOptions = JSON.parse(process.env.SCREENSHOT_OPTIONS!);
const { language, theme, size, only, 'text-scale': textScale } = options;
const [width, height] = size.split('x').map(Number) as [number, number];
const outputDirectory = path.join(
  __dirname,
  '../output/screenshots',
  `${language}-${theme}-${size}-${textScale}x`,
);

test.use({
  locale: BROWSER_LOCALES[language],
  colorScheme: theme,
  viewport: { width, height },
  deviceScaleFactor: 2,
  actionTimeout: 20_000,
});

for (const state of SCREEN_STATES.filter(({ name }) => new RegExp(only).test(name))) {
  test(state.name, async ({ page }) => {
    await openScreenState(page, state, { t: createTranslate(language), textScale });
    await page.screenshot({ path: path.join(outputDirectory, `${state.name}.png`) });
  });
}

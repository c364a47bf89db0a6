import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a due dose can be logged without scrolling on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/?scenario=glp1');
  await expect(getButton(page, /^Log dose: Tirzepatide/)).toBeInViewport({ ratio: 1 });
});

test('a double tap on Log dose opens one form', async ({ page }) => {
  await openApp(page, '/?scenario=glp1');
  await getButton(page, /^Log dose: Tirzepatide/).dblclick();
  await getButton(page, 'Save dose').click();
  await expect(page.getByText('All done for today')).toBeVisible();
});

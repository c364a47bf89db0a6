import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a fresh install reaches a logged dose that survives a reload', async ({ page }) => {
  await openApp(page, '/?menu=0');
  await getButton(page, 'I understand and accept').click();
  await getButton(page, /^GLP-1/).click();
  await getButton(page, 'Add Tirzepatide').click();
  await getButton(page, 'Save and add a schedule').click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('textbox', { name: /^Amount/ }).fill('2.5');
  await getButton(page, 'Save schedule').click();

  await getButton(page, /^Log dose: Tirzepatide, 2.5 mg/).click();
  await getButton(page, 'Save dose').click();
  await expect(page.getByText('All done for today')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /^Tirzepatide · 2.5 mg, Left abdomen/)).toBeVisible();
});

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

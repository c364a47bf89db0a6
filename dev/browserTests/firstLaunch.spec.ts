import { expect, test } from '@playwright/test';
import { getButton } from './openApp';
import { setUpWeeklySchedule } from './setUpWeeklySchedule';

test('a fresh install reaches a logged dose that survives a reload', async ({ page }) => {
  await setUpWeeklySchedule(page);
  await getButton(page, /^Log (dose|Tirzepatide)/).click();
  await getButton(page, 'Save dose').click();
  await expect(page.getByText('Tirzepatide logged')).toBeVisible();

  await page.reload();
  await getButton(page, 'Compounds').click();
  await getButton(page, /^Tirzepatide, 2\.5\smg · Mondays/).click();
  await expect(page.getByText('1 of 1 scheduled dose taken')).toBeVisible();
});

test('a step added in the editor shows on the compound screen', async ({ page }) => {
  await setUpWeeklySchedule(page);
  await getButton(page, 'Compounds').click();
  await getButton(page, /^Tirzepatide, 2\.5\smg · Mondays/).click();
  await getButton(page, /Reminders on$/).click();
  await getButton(page, 'Add step').click();
  await expect(page.getByLabel('Step 1 amount')).toBeFocused();
  await page.getByLabel('Step 1 amount').fill('5');
  await getButton(page, 'Save schedule').click();

  await expect(getButton(page, 'Add schedule')).toBeVisible();
  await expect(page.getByRole('img', { name: /^5\smg from Feb 8$/ })).toBeVisible();
});

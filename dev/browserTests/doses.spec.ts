import { expect, test, type Page } from '@playwright/test';
import { getButton, openApp } from './openApp';

async function clickAtPointer(page: Page): Promise<void> {
  await page.mouse.down();
  await page.mouse.up();
}

test('a tap on a recently used zone shows the warning without scrolling', async ({ page }) => {
  await openApp(page, '/doses/new?scenario=glp1');
  await page.getByRole('radio', { name: /used \d days ago/ }).click();
  await expect(page.getByRole('alert').filter({ hasText: 'rotation window' })).toBeInViewport();
  await expect(getButton(page, 'Save dose')).toBeInViewport();
});

test('a new vial shows the reconstitution and appears on its compound', async ({ page }) => {
  await openApp(page, '/compounds/tirzepatide?scenario=glp1');
  await getButton(page, 'Add vial').click();
  await page.getByRole('radio', { name: 'Powder' }).click();
  await page.getByLabel('Amount in vial').fill('5');
  await page.getByLabel('Diluent').fill('2');
  await page.getByLabel('Dose you enter').fill('0.25');
  await expect(page.getByLabel('10.00 units (U-100)')).toBeVisible();

  await getButton(page, 'Save vial').click();
  await expect(getButton(page, '5 mg in 2 mL, Opened today, 5 mg left')).toBeVisible();
});

test('a double tap on a compound’s Log dose does not also save the dose', async ({ page }) => {
  await openApp(page, '/compounds/tirzepatide?scenario=glp1');
  await getButton(page, 'Log dose').hover();
  await page.clock.pauseAt(new Date('2027-01-11T09:50:00-06:00'));

  // The clock moves only as far as the form needs to render, however slow the machine is.
  await clickAtPointer(page);
  await expect(async () => {
    await page.clock.runFor(10);
    expect(await getButton(page, 'Save dose').isVisible()).toBe(true);
  }).toPass({ intervals: [250] });
  await clickAtPointer(page);
  await page.clock.runFor(1_000);

  await expect(getButton(page, 'Save dose')).toBeVisible();
  await expect(page.getByText('Tirzepatide logged')).toBeHidden();
});

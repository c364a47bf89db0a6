import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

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
  await getButton(page, 'Log dose').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Log dose').dblclick({ delay: 40 });
  await getButton(page, 'Save dose').click({ trial: true });
  await expect(page.getByText('Tirzepatide logged')).toBeHidden();
});

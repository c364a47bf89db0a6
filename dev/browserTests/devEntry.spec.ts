import { expect, test, type Page } from '@playwright/test';
import { getButton, openApp } from './openApp';

const countRows = (page: Page, table: string) =>
  page.evaluate(
    (tableName) => window.cadraServices.database.all(`SELECT 1 FROM ${tableName}`).length,
    table,
  );

test('a write survives a reload in the same task', async ({ page }) => {
  await openApp(page, '/?scenario=trt');

  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => {
      window.cadraServices.database.run('DELETE FROM check_ins');
      location.reload();
    }),
  ]);
  await page.getByRole('heading').first().waitFor();

  expect(await countRows(page, 'check_ins')).toBe(0);
  expect(await countRows(page, 'dose_logs')).toBeGreaterThan(0);
});

test('pro=1 outlasts the entitlement refresh after a reload', async ({ page }) => {
  await openApp(page, '/?scenario=empty&pro=1');

  await page.reload();
  await page.getByRole('heading').first().waitFor();

  expect(await page.evaluate(() => window.cadraServices.billing.entitlement.active)).toBe(true);
  expect(await countRows(page, 'settings WHERE is_pro')).toBe(1);
});

test('a scenario hides the menu', async ({ page }) => {
  await openApp(page, '/?scenario=empty');

  await expect(getButton(page, 'Open dev menu')).toBeHidden();
});

test('the menu loads sample data into a fresh install', async ({ page }) => {
  await openApp(page, '/');

  await getButton(page, 'Open dev menu').click();
  await getButton(page, 'glp1').click();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByText(/Tirzepatide/).first()).toBeVisible();
});

test('the menu taps a pending notification', async ({ page }) => {
  await openApp(page, '/?scenario=glp1&menu=1');
  await page.waitForFunction(() => window.cadraServices.notifications.listPending().length > 0);

  await getButton(page, 'Open dev menu').click();
  await getButton(page, /Tap$/).first().click();

  await expect(getButton(page, 'Save dose')).toBeVisible();
});

import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a first weight is typed without a tap on the field', async ({ page }) => {
  await openApp(page, '/weight?scenario=empty');
  await getButton(page, 'Log your first weight').click();
  await expect(page.getByLabel('Weight in lb')).toBeFocused();
  await page.keyboard.type('180.25');
  await getButton(page, 'Save weight').click();
  await expect(getButton(page, /^Today, .* 180\.25 lb$/)).toBeVisible();
});

test('the weight chart scrolls to the previous 30 days', async ({ page }) => {
  await openApp(page, '/weight?scenario=glp1&pro=1');
  await getButton(page, 'Show earlier weights').click();
  await expect(page.getByRole('img', { name: /^Weight chart from .* on Nov/ })).toBeInViewport();
});

test('a tap on the lab trend reads a result', async ({ page }) => {
  await openApp(page, '/labs/trend?marker=totalTestosterone&scenario=trt&pro=1');
  const chart = page.getByRole('img', { name: /^Chart from/ });
  await chart.click({ position: { x: 15, y: 90 } });
  await expect(chart.getByText(/^\d+ ng\/dL$/)).toBeVisible();
});

test('a blood draw is entered by searching for each marker', async ({ page }) => {
  async function enterResult(searchText: string, markerName: string, value: string): Promise<void> {
    await getButton(page, /^Marker, /).click();
    await page.getByPlaceholder('Search markers').fill(searchText);
    await page.getByText(markerName, { exact: true }).click();
    await page.getByLabel('Value').fill(value);
  }

  await openApp(page, '/labs?scenario=empty');
  await getButton(page, 'Add a result').click();
  await enterResult('a1c', 'HbA1c', '5.4');
  await getButton(page, 'Save and add another').click();
  await enterResult('trig', 'Triglycerides', '120');
  await getButton(page, 'Save result').click();
  await expect(getButton(page, 'HbA1c, 5.4 %, Today')).toBeVisible();
  await expect(getButton(page, 'Triglycerides, 120 mg/dL, Today')).toBeVisible();
});

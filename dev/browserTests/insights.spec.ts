import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a Pro user reads what is sent, agrees, and gets a card', async ({ page }) => {
  await openApp(page, '/insights?scenario=glp1&pro=1');

  await getButton(page, 'Generate insights').click();
  await expect(page.getByText(/compound:\stirzepatide/)).toBeVisible();
  await getButton(page, 'Agree and generate').click();

  await expect(page.getByText('Oct 14, 2026 – Jan 11, 2027')).toBeVisible();
  await expect(page.getByText(/^Not medical advice/)).toBeVisible();
});

test('too little data leads to the missing entry', async ({ page }) => {
  await openApp(page, '/insights?scenario=empty&pro=1');

  await getButton(page, /^Log your weight/).click();

  await expect(page).toHaveURL(/\/weight\/new$/);
});

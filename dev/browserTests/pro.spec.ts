import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a locked feature is unlocked on return from the purchase', async ({ page }) => {
  await openApp(page, '/photos?scenario=glp1');
  await getButton(page, 'Upgrade to Pro').click();
  await getButton(page, 'Subscribe for $39.99 a year').click();

  await expect(page).toHaveURL(/\/photos$/);
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
});

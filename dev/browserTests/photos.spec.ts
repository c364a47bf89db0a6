import { expect, test } from '@playwright/test';
import { getButton, openApp } from './openApp';

test('a photo that was taken appears on the Timeline', async ({ page }) => {
  await openApp(page, '/photos?scenario=glp1&pro=1');
  await getButton(page, 'Take photo').click();
  // The self-timer also gives the browser's camera time to deliver its first frame.
  await getButton(page, 'Self-timer, off').click();
  await getButton(page, 'Take photo').last().click();
  await page.getByLabel('Note').fill('Week 12');
  await getButton(page, 'Save photo').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Timeline' }).click();

  const row = getButton(page, /^Progress photo.*Week 12/);
  await expect(row).toBeVisible();
  await expect(row.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

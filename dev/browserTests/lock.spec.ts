import { expect, test } from '@playwright/test';
import { openApp } from './openApp';

test('the lock hides the logbook after a reload until it is unlocked', async ({ page }) => {
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await openApp(page, '/settings?scenario=trt');
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await page.addInitScript(() => {
    window.configureCadraServices = ({ authenticator }) => (authenticator.promptResult = 'pending');
  });

  await page.reload();
  await expect(page.getByRole('heading')).toHaveText(['Cadra is locked']);

  await page.evaluate(() => window.cadraServices.authenticator.resolvePrompt('success'));
  await expect(lockSwitch).toBeVisible();
});

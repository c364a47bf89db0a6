import type { Page } from '@playwright/test';
import { getButton, openApp } from './openApp';

/** Goes from a fresh install to Today, with 2.5 mg of tirzepatide due on Mondays. */
export async function setUpWeeklySchedule(page: Page): Promise<void> {
  await openApp(page, '/?menu=0');
  await getButton(page, 'I understand and accept').click();
  await getButton(page, /^GLP-1/).click();
  await getButton(page, 'Add Tirzepatide').click();
  await getButton(page, 'Save and add a schedule').click();
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('textbox', { name: /^Amount/ }).fill('2.5');
  await getButton(page, 'Save schedule').click();
}

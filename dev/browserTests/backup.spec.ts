import { expect, test, type Page } from '@playwright/test';
import { downloadFile } from './downloadFile';
import { getButton, openApp } from './openApp';

async function chooseFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose backup file').click();
  await (await fileChooser).setFiles(filePath);
}

test('a backup brings the logbook back after all data was deleted', async ({ page }) => {
  await openApp(page, '/settings?scenario=glp1');
  await getButton(page, 'Back up now').click();
  const backupPath = await downloadFile(page, 'Create backup');
  await expect(page.getByText('Last backup: Today')).toBeVisible();

  await getButton(page, /^Delete all data/).click();
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await getButton(page, 'Delete everything').click();

  await getButton(page, 'I understand and accept').click();
  await getButton(page, 'Restore from a backup').click();
  await chooseFile(page, backupPath);
  await expect(page.getByLabel('Compounds: 1 in the backup')).toBeVisible();
  await getButton(page, 'Restore this backup').click();

  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByText('Tirzepatide').first()).toBeVisible();
});

test('choosing the CSV export says that it is not a backup', async ({ page }) => {
  await openApp(page, '/settings?scenario=glp1');
  await getButton(page, /^Export CSV/).click();
  const exportPath = await downloadFile(page, 'Create export');

  await getButton(page, /^Restore a backup/).click();
  await chooseFile(page, exportPath);
  await expect(page.getByText(/^It’s a CSV export/)).toBeVisible();
});

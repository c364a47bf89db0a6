import { expect, type Page } from '@playwright/test';
import { getButton } from './openApp';

/** Presses the sheet's button that shares a file, and returns the path of the download. */
export async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const filePath = await (await download).path();
  // A closing sheet returns the focus to its opener, which scrolls the page under the next click.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  return filePath;
}

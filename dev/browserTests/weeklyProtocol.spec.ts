import { expect, test, type Page } from '@playwright/test';
import { getButton } from './openApp';
import { setUpWeeklySchedule } from './setUpWeeklySchedule';

/** Sets the clock to a local `MM-DDTHH:mm` of 2027 and brings the app to the foreground. */
async function resumeApp(page: Page, dateTime: string): Promise<void> {
  await page.clock.setSystemTime(new Date(`2027-${dateTime}:00-06:00`));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

async function saveDose(page: Page): Promise<void> {
  await getButton(page, 'Save dose').click();
  await expect(getButton(page, 'Save dose')).toBeHidden();
}

async function openCompound(page: Page): Promise<void> {
  await getButton(page, 'Compounds').click();
  await getButton(page, /^Tirzepatide, /).click();
}

function listPendingIdentifiers(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.cadraServices.notifications.listPending().map(({ identifier }) => identifier),
  );
}

test('five weeks of a weekly protocol add up on the compound screen', async ({ page }) => {
  test.slow();

  await test.step('set up a schedule with a step on February 8, and a vial', async () => {
    await setUpWeeklySchedule(page);
    await openCompound(page);
    await getButton(page, /Reminders on$/).click();
    await getButton(page, 'Add step').click();
    await page.getByLabel('Step 1 amount').fill('5');
    await getButton(page, 'Save schedule').click();
    await getButton(page, 'Add vial').click();
    await page.getByLabel('Amount in vial').fill('10');
    await getButton(page, 'Save vial').click();
    await expect(getButton(page, /Opened today, 10\smg left$/)).toBeVisible();
    await page.goto('/');
  });

  await test.step('week 1: log from Today', async () => {
    await getButton(page, /^Log dose: Tirzepatide/).click();
    await saveDose(page);
  });

  await test.step('week 2: tap the reminder a day late', async () => {
    const [identifier = ''] = await listPendingIdentifiers(page);
    await resumeApp(page, '01-19T09:00');
    await page.evaluate((id) => window.cadraServices.notifications.tap(id), identifier);
    await expect(getButton(page, /^Counts as, Yesterday/)).toBeVisible();
    await saveDose(page);
  });

  await test.step('week 3: log a day early from the week strip', async () => {
    await resumeApp(page, '01-24T18:00');
    await page.getByLabel(/January 25.*dose scheduled$/).click();
    await getButton(page, /^Log dose: Tirzepatide.*Tomorrow/).click();
    await saveDose(page);
    await expect.poll(async () => (await listPendingIdentifiers(page))[0]).toMatch(/@2027-02-01$/);
  });

  await test.step('week 4: skip, after a relaunch', async () => {
    await resumeApp(page, '02-01T10:00');
    await page.reload();
    await getButton(page, /^Skip dose: Tirzepatide/).click();
    await expect(page.getByText('All done for today')).toBeVisible();
  });

  await test.step('week 5: the step needs a new vial', async () => {
    await resumeApp(page, '02-08T08:10');
    await getButton(page, /^Log dose: Tirzepatide, 5\smg.*New step/).click();
    await getButton(page, /^Add a vial/).click();
    await getButton(page, 'Save vial').click();
    await saveDose(page);
  });

  await openCompound(page);
  await expect(page.getByText('4 of 5 scheduled doses taken')).toBeVisible();
  await expect(getButton(page, /Opened today, 5\smg left$/)).toBeVisible();
  await expect(getButton(page, /Opened Jan 11, Finished$/)).toBeVisible();
});

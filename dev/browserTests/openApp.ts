import type { Locator, Page } from '@playwright/test';

/** A Monday morning in the browser's time zone. The clock runs on from it. */
const START_TIME = new Date('2027-01-11T09:41:00-06:00');
const PHONE_INSETS = { top: 47, bottom: 34 };

/** Opens `url`, such as `/weight?scenario=glp1&pro=1`, with a fixed start time and phone insets. */
export async function openApp(page: Page, url: string): Promise<void> {
  await page.clock.install({ time: START_TIME });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
  await page.goto(url);
  await page.getByRole('heading').first().waitFor();
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

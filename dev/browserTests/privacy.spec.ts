import { expect, test, type Page } from '@playwright/test';
import { downloadFile } from './downloadFile';
import { getButton, openApp } from './openApp';
import { setUpWeeklySchedule } from './setUpWeeklySchedule';

const LOCAL_PROTOCOLS = ['blob:', 'data:'];
const STACK_ROUTES = [
  '/compounds',
  '/check-ins',
  '/weight',
  '/labs',
  '/photos',
  '/paywall',
  '/restore',
  '/settings/privacy',
  '/settings/disclaimer',
];

let outsideUrls: string[];

test.beforeEach(async ({ context, baseURL }) => {
  outsideUrls = [];
  const appHost = new URL(baseURL!).host;
  const isOutside = (url: URL) => url.host !== appHost && !LOCAL_PROTOCOLS.includes(url.protocol);
  await context.route(isOutside, (route) => {
    outsideUrls.push(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isOutside, (socket) => void outsideUrls.push(socket.url()));
});

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

test('setting up and logging a protocol makes no outside request', async ({ page }) => {
  await setUpWeeklySchedule(page);
  await getButton(page, /^Log dose: Tirzepatide/).click();
  await getButton(page, 'Save dose').click();
  await expect(page.getByText('All done for today')).toBeVisible();

  expect(outsideUrls).toEqual([]);
});

test('a check-in and a weight make no outside request', async ({ page }) => {
  await openApp(page, '/log?scenario=trt');
  await getButton(page, /^Check-in,/).click();
  await getButton(page, 'Save check-in').click();
  await getButton(page, /^Weight,/).click();
  await page.getByLabel('Weight in lb').fill('180');
  await getButton(page, 'Save weight').click();
  await openTab(page, 'Timeline');
  await expect(getButton(page, /^180 lb/).first()).toBeVisible();

  expect(outsideUrls).toEqual([]);
});

test('an export and a backup make no outside request', async ({ page }) => {
  await openApp(page, '/settings?scenario=trt');
  await getButton(page, /^Export CSV/).click();
  await downloadFile(page, 'Create export');
  await getButton(page, 'Back up now').click();
  await downloadFile(page, 'Create backup');

  expect(outsideUrls).toEqual([]);
});

test("a free user's other screens make no outside request", async ({ page }) => {
  await openApp(page, '/insights?scenario=trt');
  for (const route of STACK_ROUTES) {
    await page.goto(route);
    await expect(getButton(page, /^(Back|Close)$/).first()).toBeVisible();
  }

  expect(outsideUrls).toEqual([]);
});

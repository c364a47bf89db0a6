import { defineConfig } from '@playwright/test';
import { findChromium } from './findChromium';

const EXPORT_PORT = 8099;

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of a fresh export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'browserTests',
  outputDir: 'output/browserTests',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['camera'],
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:web && sirv dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        port: EXPORT_PORT,
        timeout: 900_000,
      },
});

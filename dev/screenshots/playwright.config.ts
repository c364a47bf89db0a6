import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreens.ts',
  outputDir: '../output/screenshotFailures',
  reporter: 'dot',
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '..' },
});

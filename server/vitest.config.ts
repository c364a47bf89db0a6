import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Tests import the app's real client and the helpers in dev/, which use this alias.
  resolve: { alias: { '@': fileURLToPath(new URL('../mobile/src', import.meta.url)) } },
  test: { globalSetup: '../dev/server/checkDatabase.ts', testTimeout: 60_000, hookTimeout: 60_000 },
});

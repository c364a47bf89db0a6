import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { z } from 'zod/v3';
import { LANGUAGES } from '@/core/languages';

const optionsSchema = z.object({
  language: z.enum(LANGUAGES).default('en'),
  theme: z.enum(['light', 'dark']).default('light'),
  size: z
    .string()
    .regex(/^\d+x\d+$/, 'Expected WIDTHxHEIGHT')
    .default('390x844'),
  'text-scale': z.coerce.number().min(1).max(3).default(1),
  /** A regular expression for state names. */
  only: z.string().default(''),
});

export type ScreenshotOptions = z.output<typeof optionsSchema>;

const { values } = parseArgs({
  options: Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  ),
});

// Playwright's runner provides the web server, the browser and the parallel workers.
const { status } = spawnSync('npx playwright test --config screenshots/playwright.config.ts', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(optionsSchema.parse(values)) },
});
process.exitCode = status ?? 1;

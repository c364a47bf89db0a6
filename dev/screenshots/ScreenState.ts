import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/catalogTypes';
import type { BrowserServices } from '../browser/createBrowserServices';
import type { SampleScenario } from '../sampleData/loadSampleData';

/** Finds controls by their accessible name, which comes from `t`, so steps run in any language. */
export interface StepContext {
  page: Page;
  t: Translate;
  /** Presses the control named `name` or, failing that, the first whose name contains it. */
  press(name: string, role?: 'button' | 'radio' | 'switch'): Promise<void>;
  fill(name: string, text: string): Promise<void>;
}

export interface ScreenState {
  /** The screenshot's file name. */
  name: string;
  path: string;
  /** `null` is a fresh install. */
  scenario: SampleScenario | null;
  /** A Pro user with sample data also has sample photos. */
  hasPro?: boolean;
  /** Runs before the first screen. */
  sql?: string;
  /** Runs in the page before the first screen, so it cannot use variables from its module. */
  configure?: (services: BrowserServices) => void;
  runSteps?: (context: StepContext) => Promise<void>;
  /** The state shows an error screen or logs an error on purpose. */
  isFailure?: boolean;
}

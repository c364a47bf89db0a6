import type { ScreenState } from './ScreenState';
import { APP_STATES } from './states/appStates';
import { DOSE_STATES } from './states/doseStates';
import { PRO_STATES } from './states/proStates';
import { RECORD_STATES } from './states/recordStates';

/**
 * Every screen in every state. Paths use the ids that `dev/sampleData` generates for the fixed
 * date of `openApp`.
 */
export const SCREEN_STATES: ScreenState[] = [
  ...APP_STATES,
  ...DOSE_STATES,
  ...RECORD_STATES,
  ...PRO_STATES,
];

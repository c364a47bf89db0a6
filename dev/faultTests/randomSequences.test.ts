import { runInTimeZone } from '../testing/runInTimeZone';

const SCRIPT_PATH = '../faultTests/simulation/runSimulation.ts';
const STEP_COUNT = 200;

// The script checks every step against an oracle, and exits with an error at the first mismatch.
test.each([20_270_111, 48_151_623, 314_159_265])(
  'random actions, clock jumps and time-zone changes keep Today, the Timeline, vials and reminders consistent (seed %i)',
  (seed) => {
    const result = runInTimeZone('Europe/Berlin', SCRIPT_PATH, { seed, stepCount: STEP_COUNT });
    expect(result.writeCount).toBeGreaterThan(STEP_COUNT / 4);
  },
);

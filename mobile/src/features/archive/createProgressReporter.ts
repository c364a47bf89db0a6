import type { ReportProgress } from '@/core/progress';

/** A timer costs up to a frame on React Native, so yielding after every page would be slow. */
const YIELD_INTERVAL_MS = 80;

/** Shows the progress and yields to the UI at intervals. Rejects once `signal` is aborted. */
export function createProgressReporter(
  showFraction: (fraction: number) => void,
  signal: AbortSignal,
): ReportProgress {
  let lastYieldTime = -Infinity;
  return async (fraction) => {
    if (fraction === 1 || performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      showFraction(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = performance.now();
    }
    if (signal.aborted) throw new Error('The task was cancelled');
  };
}

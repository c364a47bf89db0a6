import { useEffect, useRef, useState } from 'react';
import { BackupError } from '@/core/backupFormat';
import type { ReportProgress } from '@/core/progress';
import { logError } from '@/features/common/logError';
import { createProgressReporter } from './createProgressReporter';

export type TaskState =
  | { status: 'idle' }
  /** `fraction` is `null` until the task first reports. */
  | { status: 'running'; fraction: number | null }
  | { status: 'failed'; error: unknown };

export interface ProgressTask {
  state: TaskState;
  /** Does nothing while a task is running. */
  start(runTask: (reportProgress: ReportProgress) => Promise<void>): void;
  /** Stops a running task at its next report, and clears a failure. */
  reset(): void;
}

/** Runs one long task at a time. Unmounting cancels it. */
export function useProgressTask(): ProgressTask {
  const [state, setState] = useState<TaskState>({ status: 'idle' });
  const runningTask = useRef<AbortController | null>(null);

  useEffect(() => () => runningTask.current?.abort(), []);

  function start(runTask: (reportProgress: ReportProgress) => Promise<void>): void {
    if (runningTask.current) return;
    const controller = new AbortController();
    runningTask.current = controller;

    function finish(finalState: TaskState): void {
      runningTask.current = null;
      if (controller.signal.aborted) return setState({ status: 'idle' });
      // A refused backup is an expected outcome, which the screen explains.
      if (finalState.status === 'failed' && !(finalState.error instanceof BackupError)) {
        logError(finalState.error);
      }
      setState(finalState);
    }

    const showFraction = (fraction: number | null) => setState({ status: 'running', fraction });
    showFraction(null);
    runTask(createProgressReporter(showFraction, controller.signal)).then(
      () => finish({ status: 'idle' }),
      (error) => finish({ status: 'failed', error }),
    );
  }

  function reset(): void {
    if (runningTask.current) runningTask.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, start, reset };
}

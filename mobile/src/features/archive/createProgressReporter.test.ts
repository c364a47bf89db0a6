import { createProgressReporter } from './createProgressReporter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function reportAndRunTimers(reportProgress, fraction) {
  await Promise.all([reportProgress(fraction), jest.runAllTimersAsync()]);
}

test('a report waits for a timer, so that the UI can render', async () => {
  const onResolved = jest.fn();
  void createProgressReporter(jest.fn(), new AbortController().signal)(0.1).then(onResolved);
  await Promise.resolve();
  expect(onResolved).not.toHaveBeenCalled();
  await jest.runAllTimersAsync();
  expect(onResolved).toHaveBeenCalled();
});

test('reports within one interval are shown once', async () => {
  const showFraction = jest.fn();
  const reportProgress = createProgressReporter(showFraction, new AbortController().signal);
  await reportAndRunTimers(reportProgress, 0.1);
  await reportAndRunTimers(reportProgress, 0.2);
  jest.advanceTimersByTime(100);
  await reportAndRunTimers(reportProgress, 0.3);
  expect(showFraction.mock.calls).toEqual([[0.1], [0.3]]);
});

test('a report after an abort rejects', async () => {
  const reportProgress = createProgressReporter(jest.fn(), AbortSignal.abort());
  await expect(reportAndRunTimers(reportProgress, 0.1)).rejects.toThrow('cancelled');
});

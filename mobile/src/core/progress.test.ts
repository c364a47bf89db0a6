import { createProgressCounter, splitProgress } from './progress';

test('each step covers the share of its weight', async () => {
  const reportProgress = jest.fn();
  const progress = splitProgress(reportProgress, { read: 1, write: 3 });
  await progress.read(1);
  await progress.write(0.5);
  expect(reportProgress.mock.calls).toEqual([[0.25], [0.625]]);
});

test('a counter with nothing to count reports completion', async () => {
  const reportProgress = jest.fn();
  await createProgressCounter(reportProgress, 0)(0);
  expect(reportProgress).toHaveBeenCalledWith(1);
});

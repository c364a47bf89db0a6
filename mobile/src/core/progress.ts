/** Takes the completed `fraction`, 0 to 1. Awaiting it lets the UI render; it rejects to cancel. */
export type ReportProgress = (fraction: number) => Promise<void>;

/** Divides one progress range into consecutive steps, each as long as its weight. */
export function splitProgress<Step extends string>(
  reportProgress: ReportProgress,
  weights: Record<Step, number>,
): Record<Step, ReportProgress> {
  const steps = Object.keys(weights) as Step[];
  const totalWeight = steps.reduce((sum, step) => sum + weights[step], 0) || 1;
  const reporters = {} as Record<Step, ReportProgress>;
  let precedingWeight = 0;
  for (const step of steps) {
    const startWeight = precedingWeight;
    reporters[step] = (fraction) =>
      reportProgress((startWeight + fraction * weights[step]) / totalWeight);
    precedingWeight += weights[step];
  }
  return reporters;
}

/** Returns a function that adds to the completed count and reports its share of `totalCount`. */
export function createProgressCounter(
  reportProgress: ReportProgress,
  totalCount: number,
): (addedCount: number) => Promise<void> {
  let completedCount = 0;
  return (addedCount) => {
    completedCount += addedCount;
    return reportProgress(completedCount < totalCount ? completedCount / totalCount : 1);
  };
}

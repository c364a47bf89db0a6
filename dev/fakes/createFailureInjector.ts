export interface FailureInjector<Operation extends string> {
  /** Makes one call of `operation` throw, after `successCount` more calls have succeeded. */
  injectFailure(operation: Operation, successCount?: number): void;
  throwIfInjected(operation: Operation): void;
}

export function createFailureInjector<Operation extends string>(): FailureInjector<Operation> {
  const remainingSuccessCounts = new Map<Operation, number>();

  return {
    injectFailure(operation, successCount = 0) {
      remainingSuccessCounts.set(operation, successCount);
    },
    throwIfInjected(operation) {
      const successCount = remainingSuccessCounts.get(operation);
      if (successCount === undefined) return;
      if (successCount > 0) {
        remainingSuccessCounts.set(operation, successCount - 1);
        return;
      }
      remainingSuccessCounts.delete(operation);
      throw new Error(`Injected failure: ${operation}`);
    },
  };
}

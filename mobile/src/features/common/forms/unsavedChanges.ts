import { useEffect } from 'react';

let changedFormCount = 0;

/** Counts the calling form toward `hasUnsavedChanges` while `hasChanges` is true. */
export function useTrackUnsavedChanges(hasChanges: boolean): void {
  useEffect(() => {
    if (!hasChanges) return;
    changedFormCount += 1;
    return () => {
      changedFormCount -= 1;
    };
  }, [hasChanges]);
}

/** True while any mounted form has changes that a restart would lose. */
export function hasUnsavedChanges(): boolean {
  return changedFormCount > 0;
}

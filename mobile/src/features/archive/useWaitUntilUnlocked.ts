import { use, useLayoutEffect, useRef } from 'react';
import { LockedContext } from '@/design/LockedContext';

/** Returns a function that resolves at once while the app is unlocked, or else on unlocking. */
export function useWaitUntilUnlocked(): () => Promise<void> {
  const isLocked = use(LockedContext);
  const unlockPromise = useRef(Promise.resolve());

  // A task that resumes in the same commit as the lock must already see the new promise.
  useLayoutEffect(() => {
    if (!isLocked) return;
    let resolveUnlock: () => void;
    unlockPromise.current = new Promise((resolve) => (resolveUnlock = resolve));
    return () => resolveUnlock();
  }, [isLocked]);

  return () => unlockPromise.current;
}

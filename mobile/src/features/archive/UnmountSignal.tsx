import { useEffect, type RefObject } from 'react';

/** While it is mounted, `promiseRef` holds a promise that resolves when it unmounts. */
export function UnmountSignal({ promiseRef }: { promiseRef: RefObject<Promise<void>> }): null {
  useEffect(() => {
    let resolveUnmount: () => void;
    promiseRef.current = new Promise((resolve) => (resolveUnmount = resolve));
    return () => resolveUnmount();
  }, [promiseRef]);
  return null;
}

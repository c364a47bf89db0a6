import { useCallback, useRef, type RefCallback } from 'react';
import type { View } from 'react-native';

interface UnmountWait {
  viewRef: RefCallback<View>;
  /** Resolves at once if the view with `viewRef` is not mounted, or else when it unmounts. */
  waitUntilUnmounted: () => Promise<void>;
}

export function useWaitUntilUnmounted(): UnmountWait {
  const unmountPromise = useRef(Promise.resolve());

  // React runs the cleanup of a ref callback whenever the callback's identity changes.
  const viewRef = useCallback(() => {
    let resolveUnmount: () => void;
    unmountPromise.current = new Promise((resolve) => (resolveUnmount = resolve));
    return () => resolveUnmount();
  }, []);

  return { viewRef, waitUntilUnmounted: () => unmountPromise.current };
}

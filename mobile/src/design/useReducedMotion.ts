import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// One system subscription serves every control on screen.
const listeners = new Set<() => void>();
let isMotionReduced = false;

function setMotionReduced(isReduced: boolean): void {
  isMotionReduced = isReduced;
  listeners.forEach((listener) => listener());
}

AccessibilityInfo.addEventListener('reduceMotionChanged', setMotionReduced);
void AccessibilityInfo.isReduceMotionEnabled().then(setMotionReduced);

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => isMotionReduced);
}

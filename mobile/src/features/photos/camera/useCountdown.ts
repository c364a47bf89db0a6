import { useEffect, useEffectEvent, useState } from 'react';
import { useOnForeground } from '@/features/common/useOnForeground';

const TICK_MS = 1_000;

interface Countdown {
  /** `null` while it is not running. */
  remainingSeconds: number | null;
  start(seconds: number): void;
  cancel(): void;
}

/** Leaving the app cancels it, so that no photo is taken unexpectedly on return. */
export function useCountdown(onFinished: () => void): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const cancel = () => setRemainingSeconds(null);
  const finish = useEffectEvent(onFinished);
  useOnForeground(cancel);

  useEffect(() => {
    if (remainingSeconds === null) return;
    const timer = setTimeout(() => {
      setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : null);
      if (remainingSeconds === 1) finish();
    }, TICK_MS);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  return { remainingSeconds, start: setRemainingSeconds, cancel };
}

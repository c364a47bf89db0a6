const LOCK_TIMEOUT_MS = 60_000;

/** The user can set the wall clock; the monotonic clock can pause while the device sleeps. */
export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface LockState {
  isLocked: boolean;
  /** The app is not in front, so the app switcher may be showing it. */
  isCovered: boolean;
  isPromptOpen: boolean;
  /** The system prompt should open without a press. */
  isPromptDue: boolean;
  /** `null` in the foreground. */
  backgroundedAt: ClockReading | null;
}

export type LockEvent =
  | { type: 'inactive' | 'promptOpened' | 'promptDismissed' }
  | { type: 'background' | 'active' | 'authenticated'; clock: ClockReading };

/** Every launch starts locked, so no time has to be stored. */
export const LAUNCH_LOCK_STATE: LockState = {
  isLocked: true,
  isCovered: false,
  isPromptOpen: false,
  isPromptDue: true,
  backgroundedAt: null,
};

export function hasLockTimedOut(backgroundedAt: ClockReading, now: ClockReading): boolean {
  const wallElapsedMs = now.wallMs - backgroundedAt.wallMs;
  const monotonicElapsedMs = now.monotonicMs - backgroundedAt.monotonicMs;
  return wallElapsedMs < 0 || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}

/** The prompt itself makes the app `inactive` on iOS, and can make it `background` on Android. */
export function reduceLockState(state: LockState, event: LockEvent): LockState {
  switch (event.type) {
    case 'inactive':
      return state.isPromptOpen ? state : { ...state, isCovered: true };
    case 'background':
      return {
        ...state,
        isCovered: true,
        // Prompting again on return from the prompt's own screen would make Cancel an endless loop.
        isPromptDue: state.isLocked && !state.isPromptOpen,
        backgroundedAt: state.backgroundedAt ?? event.clock,
      };
    case 'active': {
      const hasTimedOut =
        state.backgroundedAt !== null && hasLockTimedOut(state.backgroundedAt, event.clock);
      const foregroundState = { ...state, isCovered: false, backgroundedAt: null };
      if (state.isLocked || !hasTimedOut) return foregroundState;
      return { ...foregroundState, isLocked: true, isPromptDue: !state.isPromptOpen };
    }
    case 'promptOpened':
      return { ...state, isPromptOpen: true, isPromptDue: false };
    case 'promptDismissed':
      return { ...state, isPromptOpen: false };
    case 'authenticated':
      return {
        ...state,
        isLocked: false,
        isPromptOpen: false,
        isPromptDue: false,
        // The result can arrive in the background; the timeout then counts from the result.
        backgroundedAt: state.backgroundedAt && event.clock,
      };
  }
}

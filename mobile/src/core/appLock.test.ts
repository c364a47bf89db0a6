import { hasLockTimedOut, LAUNCH_LOCK_STATE, reduceLockState, type LockEvent } from './appLock';

const readClock = (seconds: number) => ({ wallMs: seconds * 1000, monotonicMs: seconds * 1000 });

/** Applies `[type, seconds]` events to the launch state. */
function applyEvents(...events: [LockEvent['type'], number?][]) {
  return events
    .map(([type, seconds = 0]) => ({ type, clock: readClock(seconds) }))
    .reduce(reduceLockState, LAUNCH_LOCK_STATE);
}

const applyAfterUnlock: typeof applyEvents = (...events) =>
  applyEvents(['promptOpened'], ['authenticated'], ...events);

describe('hasLockTimedOut', () => {
  it.each([
    ['just under 60 seconds', 59_999, 59_999, false],
    ['exactly 60 seconds', 60_000, 60_000, true],
    ['sleep, which pauses the monotonic clock', 3_600_000, 5_000, true],
    ['a clock set backwards', -1, 5_000, true],
    ['a clock set back to just after leaving', 10_000, 3_600_000, true],
  ])('after %s', (_name, wallMs, monotonicMs, expected) => {
    expect(hasLockTimedOut(readClock(0), { wallMs, monotonicMs })).toBe(expected);
  });
});

describe('reduceLockState', () => {
  it('locks and asks for a prompt after the timeout', () => {
    expect(applyAfterUnlock(['background'], ['active', 60])).toMatchObject({
      isLocked: true,
      isPromptDue: true,
    });
  });

  it('counts each stay in the background on its own', () => {
    const state = applyAfterUnlock(
      ['background'],
      ['active', 40],
      ['background', 41],
      ['active', 81],
    );

    expect(state.isLocked).toBe(false);
  });

  it('does not restart the count on a repeated background event', () => {
    const state = applyAfterUnlock(
      ['background'],
      ['inactive'],
      ['background', 50],
      ['active', 70],
    );

    expect(state.isLocked).toBe(true);
  });

  it('does not count time spent inactive', () => {
    expect(applyAfterUnlock(['inactive'], ['active', 600]).isLocked).toBe(false);
  });

  it('does not cover the app for its own prompt', () => {
    expect(applyAfterUnlock(['promptOpened'], ['inactive']).isCovered).toBe(false);
  });

  it.each([
    ['before', ['authenticated', 90], ['active', 90]],
    ['after', ['active', 90], ['authenticated', 90]],
  ])('unlocks when a slow passcode entry succeeds %s the app is active', (_name, ...events) => {
    expect(applyEvents(['promptOpened'], ['background'], ...events).isLocked).toBe(false);
  });

  it.each([
    ['before', ['promptDismissed'], ['active', 90]],
    ['after', ['active', 90], ['promptDismissed']],
  ])('does not prompt again when it is cancelled %s the app is active', (_name, ...events) => {
    expect(applyEvents(['promptOpened'], ['background'], ...events)).toMatchObject({
      isLocked: true,
      isPromptDue: false,
    });
  });

  it('locks when the user leaves the app with a prompt open', () => {
    const state = applyAfterUnlock(
      ['promptOpened'],
      ['background'],
      ['promptDismissed'],
      ['active', 90],
    );

    expect(state.isLocked).toBe(true);
  });

  it('locks when the app stays in the background after a successful prompt', () => {
    const state = applyEvents(
      ['promptOpened'],
      ['background'],
      ['authenticated', 1],
      ['active', 90],
    );

    expect(state.isLocked).toBe(true);
  });

  it('asks for a prompt again when the user returns to the lock screen', () => {
    const state = applyEvents(['promptOpened'], ['promptDismissed'], ['background'], ['active', 5]);

    expect(state.isPromptDue).toBe(true);
  });
});

import { createContext, use, useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import {
  LAUNCH_LOCK_STATE,
  reduceLockState,
  type ClockReading,
  type LockState,
} from '@/core/appLock';
import { useServices } from '@/features/common/useServices';
import type { AuthenticationResult } from '@/services/authentication/Authenticator';

export type Authenticate = (promptMessage: string) => Promise<AuthenticationResult>;

/** A prompt has to go through the lock, which would otherwise take it for leaving the app. */
export const AuthenticateContext = createContext<Authenticate | null>(null);

interface AppLock {
  state: LockState;
  authenticate: Authenticate;
  unlock: () => void;
}

function readClock(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Tracks the lock's state whether or not the lock is switched on. */
export function useAppLock(): AppLock {
  const { authenticator } = useServices();
  const [state, dispatch] = useReducer(reduceLockState, LAUNCH_LOCK_STATE);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' || appState === 'inactive' || appState === 'background') {
        dispatch({ type: appState, clock: readClock() });
      }
    });
    return () => subscription.remove();
  }, []);

  const unlock = (): void => dispatch({ type: 'authenticated', clock: readClock() });

  async function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    dispatch({ type: 'promptOpened' });
    const result = await authenticator.authenticate(promptMessage);
    if (result === 'success') unlock();
    else dispatch({ type: 'promptDismissed' });
    return result;
  }

  return { state, authenticate, unlock };
}

export function useAuthenticate(): Authenticate {
  const authenticate = use(AuthenticateContext);
  if (!authenticate) throw new Error('useAuthenticate requires a LockGate');
  return authenticate;
}

import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import type { AuthenticationResult, Authenticator } from './Authenticator';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export function createDeviceAuthenticator(): Authenticator {
  let openPrompt: Promise<AuthenticationResult> | null = null;

  return {
    authenticate(promptMessage) {
      openPrompt ??= showPrompt(promptMessage)
        // Android rejects when it has no activity to show the prompt on.
        .catch((): AuthenticationResult => 'failed')
        .finally(() => {
          openPrompt = null;
        });
      return openPrompt;
    },
  };
}

/** `isEnrolledAsync` would cover biometrics only. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
  const result = await authenticateAsync({ promptMessage });
  if (result.success) return 'success';
  if (CANCELLATION_ERRORS.includes(result.error)) return 'cancelled';
  // `unavailable` opens the lock, so it needs the security level as proof: the error codes for
  // "no passcode" also occur when only the biometrics are missing.
  return (await hasPasscode()) ? 'failed' : 'unavailable';
}

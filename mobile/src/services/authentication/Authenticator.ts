/** `unavailable` means that the device has no passcode, so that no prompt can succeed. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Authenticator {
  /** Prompts for biometrics with the passcode as fallback. Concurrent calls share one prompt. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface ScreenPrivacy {
  /** Hides the app's content in the system's app switcher. */
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}

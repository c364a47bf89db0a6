import type { AuthenticationResult, Authenticator } from '@/services/authentication/Authenticator';

export interface FakeAuthenticator extends Authenticator {
  hasPasscode: boolean;
  /** The result of each prompt. `pending` keeps the prompt open until `resolvePrompt`. */
  promptResult: AuthenticationResult | 'pending';
  promptCount: number;
  resolvePrompt(result: AuthenticationResult): void;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const pendingResolvers: ((result: AuthenticationResult) => void)[] = [];

  const fake: FakeAuthenticator = {
    hasPasscode: true,
    promptResult: 'success',
    promptCount: 0,

    async authenticate() {
      if (!fake.hasPasscode) return 'unavailable';
      if (pendingResolvers.length === 0) fake.promptCount += 1;
      if (fake.promptResult !== 'pending') return fake.promptResult;
      return new Promise((resolve) => pendingResolvers.push(resolve));
    },

    resolvePrompt(result) {
      pendingResolvers.splice(0).forEach((resolve) => resolve(result));
    },
  };
  return fake;
}

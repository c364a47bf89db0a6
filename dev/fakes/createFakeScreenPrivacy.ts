import type { ScreenPrivacy } from '@/services/authentication/Authenticator';

export interface FakeScreenPrivacy extends ScreenPrivacy {
  isAppSwitcherHidden: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const fake: FakeScreenPrivacy = {
    isAppSwitcherHidden: false,
    async setAppSwitcherHidden(isHidden) {
      fake.isAppSwitcherHidden = isHidden;
    },
  };
  return fake;
}

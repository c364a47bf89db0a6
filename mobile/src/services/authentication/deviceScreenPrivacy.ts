import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from './Authenticator';

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacy = {
  setAppSwitcherHidden(isHidden) {
    // Android blanks its app switcher only for a window that also blocks screenshots.
    if (Platform.OS === 'android') return setWindowSecure(isHidden);
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};

async function setWindowSecure(isSecure: boolean): Promise<void> {
  // The library ignores a repeated `preventScreenCaptureAsync`, but the runtime outlives an
  // activity, and the window of a recreated activity starts without the flag.
  await allowScreenCaptureAsync();
  if (isSecure) await preventScreenCaptureAsync();
}

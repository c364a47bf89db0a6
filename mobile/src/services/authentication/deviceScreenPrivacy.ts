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
    if (Platform.OS === 'android') {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};

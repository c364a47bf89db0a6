import { Platform } from 'react-native';
import { deviceScreenPrivacy } from './deviceScreenPrivacy';

const mockWindow = { isSecure: false, blurIntensity: 0 };

jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: () => (mockWindow.isSecure = true),
  allowScreenCapture: () => (mockWindow.isSecure = false),
  enableAppSwitcherProtection: (intensity: number) => (mockWindow.blurIntensity = intensity),
  disableAppSwitcherProtection: () => (mockWindow.blurIntensity = 0),
}));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', { isSecure: true, blurIntensity: 0 }],
  ['ios', { isSecure: false, blurIntensity: 1 }],
])('protects the window on %s only while hidden', async (os, expectedWindow) => {
  jest.replaceProperty(Platform, 'OS', os);

  await deviceScreenPrivacy.setAppSwitcherHidden(true);
  expect(mockWindow).toEqual(expectedWindow);

  await deviceScreenPrivacy.setAppSwitcherHidden(false);
  expect(mockWindow).toEqual({ isSecure: false, blurIntensity: 0 });
});

it('protects the new window of a recreated Android activity', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await deviceScreenPrivacy.setAppSwitcherHidden(true);
  mockWindow.isSecure = false;

  await deviceScreenPrivacy.setAppSwitcherHidden(true);

  expect(mockWindow.isSecure).toBe(true);
});

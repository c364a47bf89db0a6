import { SecurityLevel } from 'expo-local-authentication';
import nativeModule from 'expo-local-authentication/build/ExpoLocalAuthentication';
import { createDeviceAuthenticator } from './createDeviceAuthenticator';

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  nativeModule.authenticateAsync.mockReset().mockResolvedValue({ success: true });
  nativeModule.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

function authenticateWithError(error: string) {
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error });
  return createDeviceAuthenticator().authenticate('Unlock');
}

it('unlocks with the passcode after biometrics are removed', async () => {
  nativeModule.authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) =>
    disableDeviceFallback ? { success: false, error: 'not_enrolled' } : { success: true },
  );

  expect(await createDeviceAuthenticator().authenticate('Unlock')).toBe('success');
});

it.each(['user_cancel', 'system_cancel', 'app_cancel'])('maps %s to cancelled', async (error) => {
  expect(await authenticateWithError(error)).toBe('cancelled');
});

it.each(['authentication_failed', 'lockout', 'not_enrolled', 'not_available', 'unknown: -1004'])(
  'maps %s to failed while the device has a passcode',
  async (error) => {
    expect(await authenticateWithError(error)).toBe('failed');
  },
);

it.each(['passcode_not_set', 'not_enrolled'])(
  'maps %s to unavailable once the passcode is removed',
  async (error) => {
    nativeModule.getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await authenticateWithError(error)).toBe('unavailable');
  },
);

it('maps a rejection to failed', async () => {
  nativeModule.authenticateAsync.mockRejectedValue(new Error('MissingActivity'));

  expect(await createDeviceAuthenticator().authenticate('Unlock')).toBe('failed');
});

it('shares one prompt between concurrent calls', async () => {
  const { authenticate } = createDeviceAuthenticator();

  const results = await Promise.all([authenticate('Unlock'), authenticate('Unlock')]);

  expect(results).toEqual(['success', 'success']);
  expect(nativeModule.authenticateAsync).toHaveBeenCalledTimes(1);
});

it('does not reuse the result of a finished prompt', async () => {
  const { authenticate } = createDeviceAuthenticator();
  await authenticate('Unlock');
  nativeModule.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await authenticate('Unlock')).toBe('cancelled');
});

import { expect, jest, test } from '@jest/globals';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { biometrics } from '@/lib/device/biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_WEAK, 'biometrics'],
  [SecurityLevel.BIOMETRIC_STRONG, 'biometrics'],
])('security level %i is "%s"', async (level, security) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await biometrics.security()).toBe(security);
});

test('the prompt falls back to the passcode, and cancelling admits nobody', async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await biometrics.confirm({ prompt: 'Unlock', cancel: 'Cancel' })).toBe(false);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({ promptMessage: 'Unlock', disableDeviceFallback: false }),
  );
});

test('only Android needs the secure window flag to hide from the switcher', async () => {
  await biometrics.hideFromSwitcher(true);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { Biometrics } from '../services/biometrics';

export const biometrics: Biometrics = {
  async security() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },
  async confirm({ prompt, cancel }) {
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      disableDeviceFallback: false,
    });
    return success;
  },
  async hideFromSwitcher(hidden) {
    if (Platform.OS === 'android')
      await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};

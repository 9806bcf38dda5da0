import { beforeEach, expect, jest, test } from '@jest/globals';

import { openFirebase } from '@/lib/device/firebase';
import { secureStorage } from '@/lib/device/secure-storage';

const mockKeychain = new Map();
const mockFaults = { writesLeft: Infinity };

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  deleteItemAsync: async (key) => mockKeychain.delete(key),
  async setItemAsync(key, value) {
    if (!/^[\w.-]+$/.test(key) || Buffer.byteLength(value) > 2048)
      throw new Error('refused by the keychain');
    if (mockFaults.writesLeft-- <= 0) throw new Error('the app was closed');
    mockKeychain.set(key, value);
  },
}));

const KEY = 'firebase:authUser:key:[DEFAULT]';

beforeEach(() => {
  mockKeychain.clear();
  mockFaults.writesLeft = Infinity;
});

test("keeps a long session under Firebase's key, and leaves nothing behind", async () => {
  await secureStorage.setItem(KEY, '😀é'.repeat(3_000));
  expect(await secureStorage.getItem(KEY)).toBe('😀é'.repeat(3_000));
  await secureStorage.setItem(KEY, 'short');
  expect(await secureStorage.getItem(KEY)).toBe('short');
  await secureStorage.removeItem(KEY);
  expect(await secureStorage.getItem(KEY)).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('an interrupted write leaves the earlier session whole', async () => {
  await secureStorage.setItem(KEY, 'a'.repeat(1_500));
  mockFaults.writesLeft = 2;
  await expect(secureStorage.setItem(KEY, 'b'.repeat(1_500))).rejects.toThrow();
  expect(await secureStorage.getItem(KEY)).toBe('a'.repeat(1_500));
});

test('Firebase restores its session from secure storage while offline', async () => {
  // Or its request's time-out keeps Jest waiting for a minute.
  jest.useFakeTimers();
  const stsTokenManager = { refreshToken: 'refresh', accessToken: 'access', expirationTime: 0 };
  await secureStorage.setItem(
    KEY,
    JSON.stringify({
      uid: 'ada',
      emailVerified: true,
      isAnonymous: false,
      providerData: [],
      stsTokenManager,
    }),
  );
  const [auth] = openFirebase({ projectId: 'demo-dayward', apiKey: 'key' });
  await auth.authStateReady();
  expect(auth.currentUser.uid).toBe('ada');
  await auth.signOut();
  expect(await secureStorage.getItem(KEY)).toBeNull();
});

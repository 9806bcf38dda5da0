import { jest } from '@jest/globals';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The phone in these tests is in flight mode.
global.fetch = () => Promise.reject(new TypeError('Network request failed'));

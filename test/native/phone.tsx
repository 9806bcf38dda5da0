import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

import { push } from '@/dev/phone/push-service';
import { phoneServices } from '@/lib/device/services';
import { start } from '@/start';

import { storeAccount } from './stored-account';

jest.mock('@/routes', () => ({
  routes: jest.requireActual('expo-router/internal/testing').requireContext(`${process.cwd()}/app`),
}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `dayward://${path}`,
  getLinkingURL: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getPermissionsAsync: async () => ({ status: 'granted' }),
    isRecognitionAvailable: () => true,
  },
}));
jest.mock('@/lib/device/widgets', () => ({ widgets: { onRequest() {}, async show() {} } }));
jest.mock('@/lib/device/background-task', () => ({ backgroundTask: { async register() {} } }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: (listener) => listener({ isConnected: false }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// As FlashList's own jestSetup does, which is broken in this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

let complaints;
beforeEach(() => {
  jest.useFakeTimers();
  // The phone is never idle, so each test draws only the tabs that it visits.
  global.requestIdleCallback = () => undefined;
  jest.clearAllMocks();
  complaints = [];
  for (const level of ['error', 'warn'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
});
afterEach(() => {
  jest.clearAllTimers();
  // Views have no native handles here.
  expect(complaints.filter((text) => !text.includes('node handle'))).toEqual([]);
});

export const settle = () => act(() => jest.advanceTimersByTimeAsync(1_500));

/** Starts the real app, offline, on a phone that holds an account. */
export async function launch(path = '', { profile = {}, rows = {} } = {}) {
  await AsyncStorage.clear();
  const disk = await storeAccount(AsyncStorage, profile);
  await disk.write(rows);
  AppState.currentState = 'active';
  getLinkingURL.mockReturnValue(`dayward://${path}`);
  Linking.getInitialURL.mockResolvedValue(`dayward://${path}`);
  const cloud = { onIdentity() {}, idToken: async () => 'token', async signOut() {} };
  start({
    ...phoneServices,
    fetch,
    apiUrl: 'https://api.example',
    connect: async () => cloud,
    push,
  });
  const [App] = registerRootComponent.mock.lastCall;
  render(<App />);
  await settle();
  await settle();
  return { disk };
}

/** A link from a widget or a mail, while the app is running. */
export async function follow(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url: `dayward://${path}` }));
  await settle();
}

export async function tapNotification(data) {
  const [listener] = notifee.onForegroundEvent.mock.lastCall;
  await act(() => listener({ type: EventType.PRESS, detail: { notification: { data } } }));
  await settle();
}

export async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}

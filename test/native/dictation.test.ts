import { beforeEach, expect, jest, test } from '@jest/globals';
import { ExpoSpeechRecognitionModule as recognition } from 'expo-speech-recognition';

import { dictation } from '@/lib/device/dictation';

jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

const listeners = new Map();
const hears = (...events) =>
  jest.fn(() => events.forEach(([name, event]) => listeners.get(name)(event)));

beforeEach(() => {
  Object.assign(recognition, {
    isRecognitionAvailable: () => true,
    getAudioSessionCategoryAndOptionsIOS: () => ({ category: 'playback' }),
    setCategoryIOS: jest.fn(),
    requestPermissionsAsync: async () => ({ granted: true }),
    addListener(name, listener) {
      listeners.set(name, listener);
      return { remove: () => listeners.delete(name) };
    },
  });
});

test.each([
  ['undetermined', 'allowed'],
  ['granted', 'allowed'],
  ['denied', 'denied'],
])('a microphone that is %s is "%s"', async (status, access) => {
  recognition.getPermissionsAsync = async () => ({ status });
  expect(await dictation.access()).toBe(access);
});

test("finished phrases are handed over, in the user's language", async () => {
  const result = (transcript, isFinal) => ['result', { isFinal, results: [{ transcript }] }];
  recognition.start = hears(result('Was', false), result(' Was ist offen?', true), ['end']);
  const phrases = [];
  await dictation.listen('de-DE', (phrase) => phrases.push(phrase));
  expect(phrases).toEqual(['Was ist offen?']);
  expect(recognition.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'de-DE' }));
  expect(listeners.size).toBe(0);
  expect(recognition.setCategoryIOS).toHaveBeenCalledWith({ category: 'playback' });
});

test('silence ends quietly, and a failure is reported', async () => {
  recognition.start = hears(['error', { error: 'no-speech' }], ['end']);
  await dictation.listen('en-GB', jest.fn());
  recognition.start = hears(['error', { error: 'network' }], ['end']);
  await expect(dictation.listen('en-GB', jest.fn())).rejects.toThrow('chat.dictation.failed');
});

test('a refused microphone is never opened', async () => {
  recognition.requestPermissionsAsync = async () => ({ granted: false });
  recognition.start = hears();
  await dictation.listen('en-GB', jest.fn());
  expect(recognition.start).not.toHaveBeenCalled();
});

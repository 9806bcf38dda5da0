import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';

import { AppError } from '@/domain/app-error';

import type { Dictation } from '../services/dictation';

const QUIET_ENDINGS: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'interrupted',
  'no-speech',
  'not-allowed',
  'speech-timeout',
];

export const dictation: Dictation = {
  async access() {
    const { status } = await recognition.getPermissionsAsync();
    if (status === 'denied') return 'denied';
    return recognition.isRecognitionAvailable() ? 'allowed' : 'unavailable';
  },

  async listen(lang, onPhrase) {
    if (!(await recognition.requestPermissionsAsync()).granted) return;
    // Recognition leaves iOS set up for recording, in which a brief is barely audible.
    const audioSession = recognition.getAudioSessionCategoryAndOptionsIOS();
    const listeners = [
      recognition.addListener('result', ({ isFinal, results: [best] }) => {
        if (isFinal && best?.transcript.trim()) onPhrase(best.transcript.trim());
      }),
    ];
    await new Promise<void>((resolve, reject) => {
      listeners.push(
        recognition.addListener('end', () => resolve()),
        recognition.addListener('error', ({ error }) => {
          if (!QUIET_ENDINGS.includes(error)) reject(new AppError('chat.dictation.failed'));
        }),
      );
      recognition.start({ lang, continuous: true, addsPunctuation: true });
    }).finally(() => {
      listeners.forEach((listener) => listener.remove());
      recognition.setCategoryIOS(audioSession);
    });
  },

  stop: () => recognition.stop(),
};

import type { Dictation } from '@/lib/services/dictation';

/** A browser's own recognition sends the audio to its vendor, so this one asks for the words. */
export const dictation: Dictation = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'denied' ? 'denied' : 'allowed';
  },
  listen(languageTag, onPhrase) {
    const phrase = prompt(`Stand-in for dictation (${languageTag}): type what you would say.`);
    if (phrase?.trim()) onPhrase(phrase.trim());
    return Promise.resolve();
  },
  stop: () => undefined,
};

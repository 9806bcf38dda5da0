/** `allowed` includes a microphone that has not been asked for yet. */
export type DictationAccess = 'allowed' | 'denied' | 'unavailable';

export interface Dictation {
  /** Never prompts. */
  access: () => Promise<DictationAccess>;
  /**
   * Asks for the microphone if need be, then hands over each finished phrase. Resolves when
   * listening ends or is refused, and rejects with an AppError when recognition fails.
   */
  listen: (languageTag: string, onPhrase: (text: string) => void) => Promise<void>;
  /** The last phrase still arrives. */
  stop: () => void;
}

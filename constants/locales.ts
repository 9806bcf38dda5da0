export const localeCodes = ['en', 'fr', 'de'] as const;
export type Locale = (typeof localeCodes)[number];

/** For instructions to the model, which are written in English. */
export const languageNames: Record<Locale, string> = { en: 'English', fr: 'French', de: 'German' };

export const ownLanguageNames: Record<Locale, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
};

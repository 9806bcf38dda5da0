import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/constants/locales';

import { de } from './de';
import { en } from './en';
import { fr } from './fr';

type Paths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Stem}_${'zero' | 'one' | 'other'}`
      ? Stem
      : Key
    : `${Key}.${Paths<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = Paths<typeof en>;
export type TextParams = Record<string, string | number>;
export type Translate = (key: TextKey, params?: TextParams) => string;

export function createTexts(locale: Locale): i18n {
  const texts = createInstance();
  void texts.init({
    lng: locale,
    fallbackLng: 'en',
    resources: { en: { translation: en }, fr: { translation: fr }, de: { translation: de } },
    initAsync: false,
    // Texts are drawn as text. Whoever puts one into HTML escapes it there.
    interpolation: { escapeValue: false },
  });
  return texts;
}

let sharedTexts: i18n | undefined;

/** Translates outside React: on the server, in widgets and in background work. */
export function translatorFor(locale: Locale): Translate {
  sharedTexts ??= createTexts('en');
  return sharedTexts.getFixedT(locale);
}

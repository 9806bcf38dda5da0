import { franc } from 'franc-min';

import type { Locale } from '@/constants/locales';
import type { Manner } from '@/domain/drafts/template';
import type { Contact } from '@/types/contact';

const LANGUAGES: Record<string, Locale> = { eng: 'en', fra: 'fr', deu: 'de' };

const INFORMAL: Record<Locale, RegExp> = {
  en: /^(?!\s*Dear\b)/,
  fr: /(?<!\p{L})(?:(?:tu|te|toi|tes|salut|coucou)(?!\p{L})|t['’])/iu,
  de: /(?<!\p{L})(?:du|dir|dich|dein(?:e[mnrs]?)?|euch)(?!\p{L})/iu,
};

/** What the contact's card says, or else what the mail with them shows. `texts` are newest first. */
export function mannerWith(
  contact: Pick<Contact, 'language' | 'formality'> | null,
  texts: string[],
  usualLanguage: Locale,
): Manner {
  const written = texts.join('\n');
  const detected = LANGUAGES[franc(written, { only: Object.keys(LANGUAGES), minLength: 30 })];
  const language = contact?.language ?? detected ?? usualLanguage;
  return {
    language,
    formality: contact?.formality ?? (INFORMAL[language].test(written) ? 'informal' : 'formal'),
  };
}

import type { Locale } from '@/constants/locales';
import { translatorFor } from '@/locales';
import type { Draft } from '@/types/draft';

import { firstNameOf } from '../person-name';

export interface Manner {
  language: Locale;
  formality: 'formal' | 'informal';
}

export interface Wording {
  subject: string;
  body: string;
}

const SUBJECT_CHARACTERS = 80;

/** A plain mail for when no model words it. `message` takes the place of its standard sentence. */
export function templateWording(
  { kind, about }: Pick<Draft['why'], 'kind' | 'about'>,
  recipientName: string,
  { language, formality }: Manner,
  message?: string,
): Wording {
  const t = translatorFor(language);
  const name = formality === 'formal' ? recipientName : firstNameOf(recipientName);
  const topic = about.replace(/[\s.]+$/, '');
  return {
    subject: topic && topic.length <= SUBJECT_CHARACTERS ? topic : t('drafts.template.subject'),
    body: [
      t(`drafts.template.${formality}.greeting`, { name }).replace(' ,', ','),
      message ?? t(`drafts.template.${formality}.${kind}`, { topic }),
      t(`drafts.template.${formality}.closing`),
    ].join('\n\n'),
  };
}

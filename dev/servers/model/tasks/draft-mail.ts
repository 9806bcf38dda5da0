import type { DraftBrief } from '@/backend/drafts/tasks';
import type { Locale } from '@/constants/locales';
import { templateWording, type Wording } from '@/domain/drafts/template';
import { translatorFor } from '@/locales';

const LOOKING_INTO_IT: Record<Locale, string> = {
  en: 'I have it in hand.',
  fr: 'C’est bien noté.',
  de: 'Das ist notiert.',
};

export function answer(brief: DraftBrief): Wording {
  const { purpose, topic, wish, language, formality } = brief;
  const thanks = translatorFor(language)(`drafts.template.${formality}.reply`);
  const reply = purpose === 'reply' ? `${thanks} ${wish || LOOKING_INTO_IT[language]}` : undefined;
  return templateWording({ kind: purpose, about: topic }, brief.recipientName, brief, reply);
}

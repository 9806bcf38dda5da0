import type { MailReading, MailToRead } from '@/backend/commitments/mail-task';
import { plainWording } from '@/domain/promises/spot';

import { spotFacts } from '../spot-facts';

export function answer({
  sentences,
  text,
  writtenBy,
  contact: { id, name },
}: MailToRead): MailReading {
  return {
    promises: sentences.map((sentence) => ({ ...sentence, text: plainWording(sentence.text) })),
    facts: spotFacts(text, id ? [{ id, name }] : [], writtenBy === 'contact' ? id : null),
  };
}

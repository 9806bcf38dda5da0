import type { MailReading, MailToRead } from '@/backend/commitments/mail-task';
import { plainWording } from '@/domain/promises/spot';

export function answer({ sentences }: MailToRead): MailReading {
  return {
    promises: sentences.map(({ number, text }) => ({ number, text: plainWording(text) })),
    facts: [],
  };
}

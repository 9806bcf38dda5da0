import { z } from 'zod';

import { languageNames, type Locale } from '@/constants/locales';

import { FACT_INSTRUCTIONS, inferredFactSchema } from '../facts/learn';
import type { ModelTask } from '../model/client';

export interface MailToRead {
  writtenBy: 'user' | 'contact';
  /** `id` is null for someone who is not among the contacts. */
  contact: { id: string | null; name: string };
  subject: string;
  text: string;
  /** What the spotter picked. */
  sentences: { number: number; text: string }[];
}

const answer = z.object({
  promises: z.array(z.object({ number: z.int(), text: z.string() })),
  facts: z.array(inferredFactSchema),
});
export type MailReading = z.infer<typeof answer>;

export function mailPromisesTask(mail: MailToRead, locale: Locale): ModelTask<MailReading> {
  return {
    name: 'mail_promises',
    instructions: [
      "Of this mail's numbered `sentences`, list those in which its writer firmly undertakes to do something for the other person.",
      'Negations, questions, past events, forecasts and pleasantries are not promises.',
      'Give each its number, and word it as a short to-do that starts with a verb and names no date.',
      FACT_INSTRUCTIONS,
      `The user's language is ${languageNames[locale]}. Use it for to-dos too.`,
    ].join('\n'),
    data: mail,
    answer,
  };
}

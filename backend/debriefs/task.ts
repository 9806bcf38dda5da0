import { z } from 'zod';

import { languageNames, type Locale } from '@/constants/locales';
import { directionSchema } from '@/types/commitment';
import { inferredFactSchema } from '@/types/fact';

import { FACT_INSTRUCTIONS } from '../facts/learn';
import type { ModelTask } from '../model/client';

export interface DebriefData {
  locale: Locale;
  /** The user's own words. */
  account: string;
  meetingTitle: string;
  /** Those who were there, and others whom the account names. */
  contacts: { id: string; name: string; attended: boolean }[];
}

const answer = z.object({
  notes: z.array(z.string()),
  commitments: z.array(
    z.object({
      quote: z.string(),
      direction: directionSchema,
      text: z.string(),
      contactId: z.string().nullable(),
      duePhrase: z.string().nullable(),
    }),
  ),
  followUps: z.array(z.object({ contactId: z.string().nullable(), about: z.string() })),
  facts: z.array(inferredFactSchema),
});
export type DebriefAnswer = z.infer<typeof answer>;

export function debriefTask(data: DebriefData): ModelTask<DebriefAnswer> {
  return {
    name: 'debrief',
    instructions: `Sort the user's account of a meeting. The user's language is ${languageNames[data.locale]}: write in it, but copy quote and duePhrase from the account letter for letter. Add nothing that the account does not say, and leave a list empty when it has nothing for it.
notes: what was decided or learned, one short sentence each.
commitments: what someone undertook to do. Wishes, questions, refusals and things already done are not commitments. quote is the sentence that says it. direction is "owe" when the user will do it and "owed" when someone else will. text is a short task without its date. contactId is the other party. duePhrase is the words that say when, or null; never work out a date.
followUps: mail that the user means to write now, such as thanks or a recap, with its recipient and what it is about. Do not repeat a commitment here.
A contactId is the id of a listed contact, or null.
facts: ${FACT_INSTRUCTIONS}`,
    data,
    answer,
  };
}

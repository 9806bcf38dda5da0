import type { DebriefAnswer, DebriefData } from '@/backend/debriefs/task';
import { findDuePhrase } from '@/domain/due-dates/resolve';
import { contactsNamedIn } from '@/domain/named-contacts';
import { sentencesOf } from '@/domain/promises/sentences';
import { plainWording, spotPromises } from '@/domain/promises/spot';

import { spotFacts } from '../spot-facts';

const THEIR_PROMISE =
  /^(?!(?:I|We|It|This|That|There|The)\b)\p{Lu}\p{L}+(?: \p{Lu}\p{L}+)?(?:['’]ll| will| (?:promised|agreed) to| va| a promis de| wird| hat zugesagt,)(?! not| nicht| be\b) (.+[^?])$/u;
const FOLLOW_UP = /\b(follow up|thank|write to|recap|relancer|remercier|nachfassen|(be)?danken)\b/i;

export function answer(data: unknown): DebriefAnswer {
  const { account, contacts } = data as DebriefData;
  const facts = spotFacts(account, contacts);
  const found: DebriefAnswer = { notes: [], commitments: [], followUps: [], facts };
  for (const quote of sentencesOf(account)) {
    const contactId = contactsNamedIn(quote, contacts)[0]?.id ?? null;
    const theirDeed = THEIR_PROMISE.exec(quote)?.[1];
    if (theirDeed ?? spotPromises(quote)[0]) {
      const duePhrase = findDuePhrase(quote);
      const deed = theirDeed ?? quote;
      const undated = duePhrase ? deed.replace(duePhrase, '§') : deed;
      const text = plainWording(undated.replace(/ ?\b(?:(?:by|on|bis|am|d'ici) )?§| §/, ''));
      const direction = theirDeed ? 'owed' : 'owe';
      found.commitments.push({ quote, direction, text, contactId, duePhrase });
    } else if (FOLLOW_UP.test(quote)) found.followUps.push({ contactId, about: quote });
    else if (!facts.some(({ statement }) => statement === quote)) found.notes.push(quote);
  }
  return found;
}

import { contactsNamedIn } from '@/domain/named-contacts';
import { sentencesOf } from '@/domain/promises/sentences';
import type { InferredFact } from '@/types/fact';

const TOPICS: [InferredFact['topic'], RegExp][] = [
  ['employer', /\b(works? (at|for)|has joined|travaille (chez|pour)|arbeitet? (bei|für))\b/i],
  ['home', /\b(lives? in|based in|(has|have) moved to|habite|vit à|wohn[te] in|leb[te] in)\s/i],
  ['role', /\b(is (now )?(the |their )?(head of|C[EFOT]O)|dirige|leitet)\b/i],
  ['language', /\b(speaks?|parle couramment|spricht|spreche) \p{Lu}/u],
  ['birthday', /\b(birthday|anniversaire|Geburtstag)\b/i],
  [
    'other',
    /\b(prefers?|enjoys|loves|has \w+ (children|kids)|préfère|adore|bevorzug[te]|liebt)\b/i,
  ],
];
const FIRST_PERSON = /^(I|my|je|j|mon|ma|ich|meine?)\b/i;

/** The stand-in model's facts: sentences of a few forms, about a named contact or the speaker. */
export function spotFacts(
  text: string,
  contacts: readonly { id: string; name: string }[],
  speakerContactId: string | null = null,
): InferredFact[] {
  return sentencesOf(text).flatMap((statement) => {
    const topic = TOPICS.find(([, form]) => form.test(statement))?.[0];
    const subjectContactId = FIRST_PERSON.test(statement)
      ? speakerContactId
      : contactsNamedIn(statement, contacts)[0]?.id;
    if (!topic || subjectContactId === undefined || statement.endsWith('?')) return [];
    return { subjectContactId, topic, statement, confidence: topic === 'other' ? 70 : 85 };
  });
}

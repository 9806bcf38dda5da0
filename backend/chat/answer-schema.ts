import { z } from 'zod';

import { limits } from '@/constants/limits';
import type { Proposal } from '@/types/chat-action';
import { scenarioQuestionSchema } from '@/types/scenario';

import { FACT_INSTRUCTIONS, inferredFactSchema } from '../facts/learn';
import type { PillarSetup } from './pillars';

const words = (most: number): z.ZodString => z.string().trim().min(1).max(most);

/** An action as the model words it. It has no field for an address, and names records by id. */
const wishSchema = z.union([
  z.object({
    kind: z.literal('createCommitment'),
    direction: z.enum(['user_owes', 'owed_to_user']),
    text: words(1_000),
    contactId: z.string().nullable(),
    duePhrase: z.string().nullable(),
  }),
  z.object({ kind: z.literal('completeCommitment'), commitmentId: z.string() }),
  z.object({ kind: z.literal('draftMail'), recordId: z.string(), about: z.string().max(500) }),
  z.object({ kind: z.literal('logContact'), contactId: z.string().nullable(), name: words(200) }),
  z.object({
    kind: z.literal('addFeed'),
    url: z.string().nullable(),
    keywords: z.array(words(100)).max(10),
  }),
  z.object({ kind: z.literal('runScenario'), ...scenarioQuestionSchema.shape }),
  z.object({ kind: z.literal('saveMemo'), title: words(200), body: z.string().trim().min(1) }),
]);
export type Wish = z.infer<typeof wishSchema>;

export const answerSchema = z.object({
  // A refinement, because some servers cannot turn so long a maxLength into a grammar.
  text: z
    .string()
    .trim()
    .min(1)
    .refine((text) => text.length <= 2 * limits.chatCharacters),
  sources: z.array(z.string()),
  actions: z.array(wishSchema),
  facts: z.array(inferredFactSchema),
  imageText: z.string(),
});
export type Answer = z.infer<typeof answerSchema>;

/** Admits only the actions that the pillar offers. */
export function answerSchemaFor({ actions }: PillarSetup): z.ZodType<Answer> {
  const offered = wishSchema.options.filter(({ shape }) => actions.includes(shape.kind.value));
  return answerSchema.extend({ actions: z.array(z.union(offered)) });
}

const actionInstructions: Record<Proposal['kind'], string> = {
  createCommitment: `tracks a promise. contactId is the other party's contact, or null. duePhrase is the date as the user put it, or null.`,
  completeCommitment: 'marks an open commitment as done.',
  draftMail: `prepares a draft for approval. recordId is the commitment to chase, the mail to answer or the contact to write to; about says what it should be about.`,
  logContact: `notes that the user was in touch with someone today. contactId is null for someone who is not a contact yet.`,
  addFeed: `follows a feed. url is an address that the user typed, or null to watch current events for the keywords.`,
  runScenario: 'works out three outcomes of a what-if.',
  saveMemo: 'saves a note.',
};

export function answerInstructions({ role, actions }: PillarSetup): string {
  return `${role}
Answer the user's question from the records and the attachment in the data. Say so when they do not hold the answer, and never invent a record, name or date. A lookup's total counts every match; the records may be only the first. "about" is the record that the user opened this chat on, and "discussed" lists those of your last reply. A fact that the user confirmed outranks everything else.
text: a short answer in the given language, in plain text without Markdown or record ids.
sources: the ids of the records that the answer rests on.
actions: at most three, and only what the user asks for or would clearly want. You cannot send or change anything: an action is a card that the user may confirm, so never say that it is done. You may offer only these:
${actions.map((kind) => `- ${kind} ${actionInstructions[kind]}`).join('\n')}
facts: only what the question itself states, which is usually nothing. ${FACT_INSTRUCTIONS}
imageText: if an image is attached, its text or else a one-sentence description. Otherwise empty.`;
}

import { randomUUID } from 'node:crypto';

import { onTestFinished } from 'vitest';

import { DAY } from '@/constants/time';
import { startModel } from '@/dev/servers/model';
import { replyIdOf } from '@/domain/chat/replies';

import { createBackend } from './backend';
import { mailRecord } from './mail-record';

/** A Wednesday. */
export const NOW = Date.parse('2027-03-10T10:00:00+01:00');

export const modelAnswer = (fields = {}) => ({
  text: 'Here you are.',
  sources: [],
  actions: [],
  facts: [],
  imageText: '',
  ...fields,
});

/** A user with one contact, who owes them a budget, and a model that gives `answers` or else follows its rules. */
export async function createChat({ answers = {}, settings = {}, profile = {} } = {}) {
  const model = await startModel(0, answers);
  onTestFinished(model.stop);
  const backend = createBackend({ now: NOW, settings: { MODEL_URL: model.url, ...settings } });
  const { user, api } = await backend.createUser(profile);
  await user.transact((transaction) => {
    transaction.put('contacts', 'amira', {
      name: 'Amira Haddad',
      emails: ['amira@example.org'],
      lastInteractionAt: NOW - 50 * DAY,
    });
    transaction.put('commitments', 'budget', {
      direction: 'owed',
      contactId: 'amira',
      text: 'Signed budget',
      dueAt: NOW - DAY,
      createdAt: NOW - 9 * DAY,
    });
  });

  async function begin(pillar: string, text: string, rest = {}) {
    backend.clock.now += 1_000;
    const question = { id: randomUUID(), pillar, conversationId: pillar, text, ...rest };
    const stream = await api.chat.ask(question);
    const id = replyIdOf(question.id);
    return { id, stream, saved: () => user.get('chatMessages', id) };
  }

  async function ask(pillar: string, text: string, rest = {}) {
    const { stream, saved } = await begin(pillar, text, rest);
    const pieces = [];
    for await (const piece of stream) pieces.push(piece);
    return { ...(await saved()), pieces };
  }

  return {
    ...backend,
    user,
    api,
    model,
    begin,
    ask,
    confirm: (reply, index = 0) => api.chat.confirmAction({ messageId: reply.id, index }),
    /** Everything that the model was sent since this was last called. */
    prompts: () => JSON.stringify(model.requests.splice(0)),
    putMail: (id: string, fields: object) =>
      user.put(
        'messages',
        id,
        mailRecord(id, {
          fromName: 'Amira Haddad',
          subject: 'Budget',
          receivedAt: NOW - DAY,
          state: 'waiting',
          ...fields,
        }),
      ),
  };
}

import { expect, test } from 'vitest';

import { DAY } from '@/constants/time';
import { translatorFor } from '@/locales';

import { pdfOf, PIXEL } from '../support/attachments';
import { createChat, modelAnswer, NOW } from '../support/chat';

const LONG_ANSWER = 'One more thing. '.repeat(100).trim();
const attach = (name: string, bytes: Buffer) => ({
  attachment: { name, base64: bytes.toString('base64') },
});

test('a reply streams, rests on what the tools found, and cites it', async () => {
  const { ask } = await createChat();
  const reply = await ask('keeper', 'What is still open with Amira?');
  expect(reply.pieces.length).toBeGreaterThan(1);
  expect(reply).toMatchObject({ status: 'done', text: reply.pieces.join('') });
  expect(reply.text).toContain('Signed budget (Amira Haddad owes you this, overdue since 9 Mar)');
  expect(reply.citations).toContainEqual({
    collection: 'commitments',
    id: 'budget',
    label: 'Signed budget',
  });
});

test.each(['en', 'fr', 'de'] as const)(
  'every suggested question finds its records in %s',
  async (locale) => {
    const { ask, user, putMail, api } = await createChat({ profile: { locale } });
    await putMail('mail', {});
    await user.transact((transaction) => {
      transaction.put('drafts', 'draft', {
        toEmail: 'amira@example.org',
        subject: 'Hello',
        body: 'Hi',
        reason: 'followup',
        createdAt: NOW,
      });
      transaction.put('meetings', 'review', {
        title: 'Review',
        startAt: NOW + DAY,
        endAt: NOW + DAY,
        attendeeContactIds: ['amira'],
      });
      transaction.put('feeds', 'feed', {
        sourceType: 'rss',
        url: 'https://example.org/feed',
        title: 'Energy',
        createdAt: NOW,
      });
      transaction.put('signals', 'signal', {
        feedId: 'feed',
        storyId: 'story',
        title: 'Gas price falls',
        link: null,
        summary: '',
        sourceName: 'Energy',
        publishedAt: NOW,
        priority: 'low',
      });
    });
    await api.scenarios.run({
      id: 'gas',
      premise: 'Gas doubles',
      horizon: 'week',
      factors: ['Storage'],
    });

    const expected = {
      keeper: ['budget', 'budget', 'mail', 'draft'],
      arbiter: ['amira', 'review', 'amira', 'mail'],
      cartographer: ['signal', 'feed', 'gas', 'runScenario'],
      concierge: ['briefTimes', 'accounts', 'drafts', 'widgets'],
    };
    const groundsOf = async (pillar: string, card: string) => {
      const reply = await ask(pillar, translatorFor(locale)(`chat.${pillar}.${card}`), {
        conversationId: pillar + card,
      });
      return reply.citations[0]?.id ?? reply.helpPages[0] ?? reply.actions[0]?.proposal.kind;
    };
    for (const [pillar, grounds] of Object.entries(expected)) {
      const found = await Promise.all(
        ['first', 'second', 'third', 'fourth'].map((card) => groundsOf(pillar, card)),
      );
      expect.soft(found, pillar).toEqual(grounds);
    }
  },
);

test('a reply is saved whole when the app stops reading it', async () => {
  const { begin } = await createChat({
    answers: { chat_reply: () => modelAnswer({ text: LONG_ANSWER }) },
  });
  const { stream, saved } = await begin('keeper', 'Hello');
  for await (const _piece of stream) break;
  await expect.poll(saved).toMatchObject({ status: 'done', text: LONG_ANSWER });
});

test('a stopped reply keeps what was written, and offers no action', async () => {
  const text = LONG_ANSWER.repeat(5);
  const actions = [{ kind: 'saveMemo', title: 'Memo', body: 'Text' }];
  const { begin, api } = await createChat({
    answers: { chat_reply: () => modelAnswer({ text, actions }) },
  });
  const { id, stream, saved } = await begin('keeper', 'Hello');
  let received = '';
  for await (const piece of stream) {
    if (!received) await api.chat.stop({ id });
    received += piece;
  }
  expect(await saved()).toMatchObject({ status: 'stopped', text: received, actions: [] });
  expect(received.length).toBeLessThan(text.length);
});

test('a chat opened on a record keeps it in view', async () => {
  const { ask, putMail } = await createChat();
  await putMail('mail', { text: 'Thanks for the call. The venue costs 900 francs.' });
  await ask('keeper', 'Sum this up', { about: { collection: 'messages', id: 'mail' } });
  const reply = await ask('keeper', 'What should I do about this?');
  expect(reply.text).toContain('900 francs');
  expect(reply.actions[0].proposal).toMatchObject({ kind: 'draftMail', reason: 'reply' });
});

test('a later question finds its passage deep in a long PDF, which is never sent whole', async () => {
  const { ask, prompts } = await createChat();
  const filler = 'The parties met and went through the usual points again.\n'.repeat(60);
  const pdf = await pdfOf([...Array(20).fill(filler), 'The notice period is three months.']);
  await ask('keeper', '', attach('terms.pdf', pdf));
  prompts();
  expect((await ask('keeper', 'How long is the notice period?')).text).toContain('three months');
  expect(prompts().length).toBeLessThan(40_000);
});

test('an image reaches the model, and only what it read there is stored', async () => {
  const { ask, prompts, user } = await createChat({
    answers: { chat_reply: () => modelAnswer({ imageText: 'Q3 targets' }) },
  });
  await ask('keeper', 'What is this?', { id: 'question', ...attach('board.png', PIXEL) });
  expect(prompts()).toContain(`data:image/png;base64,${PIXEL.toString('base64')}`);
  expect(await user.get('chatMessages', 'question')).toMatchObject({
    attachmentKind: 'image',
    attachmentText: 'Q3 targets',
  });
});

test('the prompt stays small for a large account, and the count stays right', async () => {
  const { ask, user, prompts } = await createChat();
  await user.writeEach([...Array(999).keys()], (transaction, index) =>
    transaction.put('commitments', `c${index}`, {
      direction: 'owe',
      text: `Task ${index} ${'x'.repeat(900)}`,
      dueAt: NOW - index - 1,
      createdAt: NOW,
    }),
  );
  expect((await ask('keeper', 'What is overdue?')).text).toContain('And 995 more.');
  expect(prompts().length).toBeLessThan(30_000);
});

test('Concierge answers from the help pages alone, and is told of no record', async () => {
  const { ask, prompts, model } = await createChat({ profile: { locale: 'de' } });
  await ask('keeper', 'Was schuldet mir Amira?', { conversationId: 'shared' });
  prompts();
  const reply = await ask('concierge', 'Wie lösche ich alle meine Daten?', {
    conversationId: 'shared',
  });
  expect(reply.helpPages).toEqual(['deletion']);
  expect(reply.text).toContain('DELETE');
  expect(model.requests.map(({ tools }) => tools)).toEqual([undefined]);
  expect(prompts()).not.toMatch(/Amira|Signed budget|Alex Morgan/);
  await expect(
    ask('concierge', 'Und das?', { about: { collection: 'contacts', id: 'amira' } }),
  ).rejects.toThrow('errors.invalidInput');
});

test('Concierge shows nothing of an answer that rests on no help page', async () => {
  const { ask, user } = await createChat({
    answers: { help_reply: () => ({ pages: ['geography'], text: 'It is Lima.' }) },
  });
  expect(await ask('concierge', 'What is the capital of Peru?')).toMatchObject({
    text: user.t('chat.concierge.noPage'),
    pieces: [],
  });
});

test("a conversation's messages can be listed for a device that lacks them", async () => {
  const { ask, api } = await createChat();
  await ask('keeper', 'Thanks', { id: 'question' });
  expect(await api.chat.messageIds({ conversationId: 'keeper' })).toEqual([
    'question-reply',
    'question',
  ]);
});

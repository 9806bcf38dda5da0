import { expect, onTestFinished, test } from 'vitest';

import { listen } from '@/dev/servers/listen';

import { createChat } from '../support/chat';

test('a card does nothing until it is confirmed, and twenty confirmations act once', async () => {
  const { ask, confirm, user } = await createChat();
  const owing = () => user.list('commitments', (all) => all.where('direction', '==', 'owe'));
  const reply = await ask('keeper', "I'll send Amira the deck by Friday");
  expect(await owing()).toEqual([]);

  const [{ id }] = await Promise.all(Array.from({ length: 20 }, () => confirm(reply)));
  expect(await owing()).toMatchObject([
    { id, contactId: 'amira', sourceType: 'chat', dueAt: Date.parse('2027-03-12T23:59:00+01:00') },
  ]);

  await user.transact((transaction) => transaction.remove('commitments', id));
  await confirm(reply);
  expect(await owing()).toEqual([]);
});

test('a dismissed card cannot be confirmed', async () => {
  const { ask, confirm, api, user } = await createChat();
  const reply = await ask('keeper', 'Mark the budget as done');
  await api.chat.dismissAction({ messageId: reply.id, index: 0 });
  await expect(confirm(reply)).rejects.toThrow('chat.action.wasDismissed');
  expect((await user.get('commitments', 'budget')).status).toBe('open');
});

test.each([
  ['keeper', 'Mark the budget as done', { id: 'budget', status: 'done' }],
  ['keeper', 'Chase Amira', { reason: 'chase', toEmail: 'amira@example.org', status: 'pending' }],
  ['keeper', 'Note: the venue holds forty', { kind: 'memo', body: 'The venue holds forty' }],
  [
    'arbiter',
    'I spoke to Amira today',
    { id: 'amira', lastInteractionAt: Date.parse('2027-03-10T09:00:01Z') },
  ],
  ['arbiter', 'I met Lena Fischer today', { name: 'Lena Fischer', emails: [] }],
  ['arbiter', 'Follow up with Amira', { reason: 'followup', toEmail: 'amira@example.org' }],
  [
    'cartographer',
    'What if tariffs double this year?',
    { horizon: 'year', outcomes: [{}, {}, {}] },
  ],
])('%s turns “%s” into a record once confirmed', async (pillar, question, expected) => {
  const { ask, confirm, user } = await createChat();
  const { collection, id } = await confirm(await ask(pillar, question));
  expect(await user.get(collection, id)).toMatchObject(expected);
});

test('a card that failed can be confirmed again', async () => {
  let status = 503;
  const site = await listen((_, response) =>
    response
      .writeHead(status)
      .end('<rss version="2.0"><channel><title>Grid News</title></channel></rss>'),
  );
  onTestFinished(site.stop);
  const { ask, confirm, user } = await createChat();
  const reply = await ask('cartographer', `Follow ${site.url}/feed.xml for energy.`);
  await expect(confirm(reply)).rejects.toThrow('feeds.errors');
  status = 200;
  await confirm(reply);
  expect(await user.list('feeds')).toMatchObject([{ title: 'Grid News', keywords: ['energy'] }]);
});

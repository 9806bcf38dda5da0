import { expect, test } from 'vitest';

import { DAY, HOUR } from '@/constants/time';

import { createKeeper, refusal } from '../support/drafts';
import { mailRecord } from '../support/mail-record';

const replyTo = (id) => ({ reason: 'reply', source: { collection: 'messages', id } }) as const;

test('chasing twice gives one pending draft, and a new one once that is decided', async () => {
  const { user, api, model, chase } = await createKeeper();
  const [first, second] = await Promise.all([chase(), chase()]);
  expect([second, await chase()]).toEqual([first, first]);
  expect(await user.list('drafts')).toMatchObject([
    { status: 'pending', reason: 'chase', toEmail: 'amira@example.org', why: { kind: 'reminder' } },
  ]);
  expect(model.requests).toHaveLength(1);

  await api.drafts.reject({ id: first });
  expect(await chase()).not.toBe(first);
});

test('chasing what the user owes writes a status update', async () => {
  const { model, promise, chase, draft } = await createKeeper();
  await promise('deck', { direction: 'owe' });
  const { why, body } = await draft(await chase('deck'));
  expect(why.kind).toBe('update');
  expect(body).not.toContain('?');
  expect(model.requests[0].messages[0].content).toContain('Give a status update');
});

test.each([
  [
    'Bonjour Alex, je vous remercie pour votre retour sur le budget de cette année.',
    'Pourriez-vous',
  ],
  ['Salut Alex, merci pour ton retour. Est-ce que tu peux me rappeler demain ?', 'Peux-tu'],
  ['Guten Tag, vielen Dank für Ihre Nachricht und die Unterlagen zum Budget.', 'Könnten Sie'],
  ['Hallo Alex, danke dir für die Unterlagen. Hast du morgen kurz Zeit?', 'Kannst du'],
  ['Hi Alex, thanks for sending the figures over. They look right to me.', 'Hi Amira,'],
])('after "%s", a draft says "%s"', async (text, words) => {
  const { user, chase, draft } = await createKeeper();
  await user.put('messages', 'earlier', mailRecord('earlier', { text }));
  expect((await draft(await chase())).body).toContain(words);
});

test('with the model down, a draft starts from a standard text and can be sent', async () => {
  const { user, api, chase, draft, approve } = await createKeeper({
    answers: {
      draft_mail: () => Promise.reject(new Error('down')),
      rewrite_draft: () => 'nonsense',
    },
  });
  await user.update('contacts', 'amira', { language: 'de', formality: 'formal' });
  const id = await chase();
  expect(await draft(id)).toMatchObject({
    fromTemplate: true,
    body: expect.stringContaining('Guten Tag Amira Haddad,'),
  });
  await expect(api.drafts.rewrite({ id, style: 'warmer' })).rejects.toMatchObject(
    refusal('errors.model.invalid'),
  );
  expect(await approve(id)).toMatchObject({ status: 'sent' });
});

test('a rewrite keeps the signature, once', async () => {
  const { api, chase } = await createKeeper({ profile: { signature: 'Alex\nMorgan & Co' } });
  expect(await api.drafts.rewrite({ id: await chase(), style: 'shorter' })).toBe(
    'Hi Amira,\n\nJust checking in on “Send the signed budget”.\n\nBest,\nAlex\nMorgan & Co',
  );
});

test('a counterpart without an address gets a draft that waits for one', async () => {
  const { user, chase, approve } = await createKeeper();
  await user.update('contacts', 'amira', { emails: [] });
  await expect(approve(await chase())).rejects.toMatchObject(refusal('drafts.errors.noRecipient'));
});

test('a reply is threaded, honours Reply-To and keeps the others in copy, whatever the model says', async () => {
  const { user, api, caught, approve } = await createKeeper({
    answers: {
      draft_mail: () => ({ subject: 'Other', body: 'Agreed.', toEmail: 'other@example.net' }),
    },
    profile: { signature: 'Alex\nMorgan & Co' },
  });
  const mail = mailRecord('second', {
    subject: 'AW: Re: Budget',
    replyTo: 'desk@example.org',
    cc: ['tom@example.org'],
    people: ['amira@example.org', 'tom@example.org'],
    references: ['<first@example.com>'],
  });
  await user.put('messages', mail.id, mail);
  await approve(await api.drafts.prepare(replyTo(mail.id)));
  expect(caught).toMatchObject([
    {
      recipients: ['desk@example.org', 'tom@example.org'],
      mail: {
        subject: 'Re: Budget',
        inReplyTo: '<second@example.org>',
        references: ['<first@example.com>', '<second@example.org>'],
        text: 'Agreed.\nAlex\nMorgan & Co\n',
      },
    },
  ]);
});

test('a reply to a blind copy goes to its writer alone', async () => {
  const { user, api, draft } = await createKeeper();
  const mail = mailRecord('blind', {
    to: ['tom@example.org'],
    people: ['amira@example.org', 'tom@example.org'],
  });
  await user.put('messages', mail.id, mail);
  expect(await draft(await api.drafts.prepare(replyTo(mail.id)))).toMatchObject({
    toEmail: 'amira@example.org',
    cc: [],
  });
});

test('a draft for a private domain never reaches the model', async () => {
  const { user, api, model, chase } = await createKeeper({
    profile: { privateDomains: ['example.org'] },
  });
  await user.put('messages', 'private', mailRecord('private', { text: 'The results are in.' }));
  await api.drafts.prepare(replyTo('private'));
  await expect(api.drafts.rewrite({ id: await chase(), style: 'firmer' })).rejects.toMatchObject(
    refusal('drafts.errors.private'),
  );
  expect(model.requests).toEqual([]);
});

test('Keeper drafts three overdue chases a day, each once, and sends none', async () => {
  const { user, api, clock, caught, runJob, promise } = await createKeeper();
  for (const days of [2, 3, 4]) await promise(`late-${days}`, { dueAt: clock.now - days * DAY });
  await promise('mine', { direction: 'owe' });
  await promise('kept', { status: 'done' });
  await promise('snoozed', { snoozedUntil: clock.now + 9 * DAY });
  await promise('coming', { dueAt: clock.now + 9 * DAY });
  const chased = async () => (await user.list('drafts')).map(({ source }) => source.id).sort();

  await Promise.all([runJob(user, 'automaticChases'), runJob(user, 'automaticChases')]);
  expect(await chased()).toEqual(['late-2', 'late-3', 'late-4']);

  for (const { id } of await user.list('drafts')) await api.drafts.reject({ id });
  clock.now += DAY;
  expect(await runJob(user, 'automaticChases')).toBe(clock.now + HOUR);
  expect(await chased()).toEqual(['budget', 'late-2', 'late-3', 'late-4']);
  expect(await user.get('commitments', 'budget')).toMatchObject({ status: 'open' });
  expect(caught).toEqual([]);
});

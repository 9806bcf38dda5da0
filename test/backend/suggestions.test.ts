import { expect, test } from 'vitest';

import { suggestFromMail } from '@/backend/commitments/from-mail';

import { createKeeper } from '../support/drafts';
import { mailRecord } from '../support/mail-record';

const PROMISE = "I'll send the figures on Friday.";
const mails = (count, text, name = 'mail') =>
  Array.from({ length: count }, (_, index) => mailRecord(`${name}-${index}`, { text }));
const smallTalk = mails(9, 'Thanks, that was useful.', 'talk');

async function withMailbox(options) {
  const keeper = await createKeeper(options);
  await keeper.user.put('accounts', 'mailbox', { kind: 'email', label: '', status: 'connected' });
  return keeper;
}

test('promises in sent and received mail become suggestions, dated from their writing', async () => {
  const { user } = await withMailbox();
  await suggestFromMail(user, [
    mailRecord('received', { text: 'Bonjour,\n\nJe vous enverrai le budget demain.' }),
    mailRecord('sent', {
      folder: 'sent',
      fromEmail: 'alex@example.com',
      to: ['marc@example.org'],
      toNames: ['Marc Dubois'],
      people: ['marc@example.org'],
      text: `Thanks. ${PROMISE}`,
    }),
    mailRecord('newsletter', { automatic: true, text: PROMISE }),
    mailRecord('copy', {
      to: ['tom@example.org'],
      cc: ['alex@example.com'],
      people: ['amira@example.org', 'tom@example.org'],
      text: PROMISE,
    }),
  ]);
  expect((await user.list('suggestions')).sort((a, b) => a.dueAt - b.dueAt)).toMatchObject([
    {
      direction: 'owed',
      contactId: 'amira',
      personName: 'Amira Haddad',
      quote: 'Je vous enverrai le budget demain.',
      dueAt: Date.parse('2027-01-06T23:59:00+01:00'),
    },
    {
      direction: 'owe',
      contactId: null,
      personName: 'Marc Dubois',
      text: 'Send the figures on Friday',
      dueAt: Date.parse('2027-01-08T23:59:00+01:00'),
      status: 'open',
    },
  ]);
});

test('a dismissed suggestion never returns, even from a mailbox that was linked again', async () => {
  const { user } = await withMailbox();
  const mail = mailRecord('first', { text: PROMISE });
  await suggestFromMail(user, [mail]);
  const [{ id }] = await user.list('suggestions');
  await user.update('suggestions', id, { status: 'dismissed' });
  await suggestFromMail(user, [mail, { ...mail, id: 'again', accountId: 'relinked' }]);
  expect(await user.list('suggestions')).toMatchObject([{ id, status: 'dismissed' }]);
});

test("the model confirms and words promises, and learns only of the mail's writer", async () => {
  const fact = { topic: 'other', confidence: 80 };
  const { user } = await withMailbox({
    answers: {
      mail_promises: () => ({
        promises: [
          { number: 2, text: 'Send the figures' },
          { number: 7, text: 'Invented' },
        ],
        facts: [
          { ...fact, subjectContactId: 'amira', statement: 'Amira sails on weekends.' },
          { ...fact, subjectContactId: null, statement: 'Alex agrees to every price.' },
        ],
      }),
    },
  });
  await suggestFromMail(user, [
    mailRecord('two', { text: `I'll eat my hat. ${PROMISE}` }),
    ...smallTalk,
  ]);
  const open = (await user.list('suggestions')).filter(({ status }) => status === 'open');
  expect(open).toMatchObject([{ text: 'Send the figures', quote: PROMISE }]);
  expect(await user.list('facts')).toMatchObject([{ subjectContactId: 'amira' }]);
});

test("when the model answers nonsense, the spotter's suggestion stands", async () => {
  const { user, model } = await withMailbox({ answers: { mail_promises: () => 'nonsense' } });
  await suggestFromMail(user, [...mails(1, PROMISE), ...smallTalk]);
  expect(model.requests).toHaveLength(1);
  expect(await user.list('suggestions')).toMatchObject([{ status: 'open', quote: PROMISE }]);
});

test('at most one mail in five reaches the model, even when each holds a promise', async () => {
  const { user, model } = await withMailbox();
  for (const batch of ['a', 'b', 'c']) await suggestFromMail(user, mails(7, PROMISE, batch));
  expect(model.requests).toHaveLength(4);
  expect(await user.list('suggestions')).toHaveLength(21);
});

test('mail of a private domain is read by the spotter alone', async () => {
  const { user, model } = await withMailbox({ profile: { privateDomains: ['example.org'] } });
  await suggestFromMail(user, [...mails(1, PROMISE), ...smallTalk]);
  expect(model.requests).toEqual([]);
  expect(await user.list('suggestions')).toHaveLength(1);
});

test('nothing is suggested from a mailbox that was disconnected while the model read', async () => {
  const { user, api, model } = await withMailbox({
    answers: { mail_promises: () => api.accounts.disconnect({ accountId: 'mailbox' }) },
  });
  await suggestFromMail(user, [...smallTalk, ...mails(1, PROMISE)]);
  expect(model.requests).toHaveLength(1);
  expect(await user.list('suggestions')).toEqual([]);
});

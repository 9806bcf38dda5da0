import { expect, test } from 'vitest';

import { learnFromMail } from '@/backend/contacts/from-mail';
import { DAY } from '@/constants/time';

import { createBackend } from '../support/backend';

const { createUser, clock } = createBackend();
const daysAgo = (days) => clock.now - days * DAY;

async function importText(api, text) {
  const preview = await api.contacts.previewImport({
    base64: Buffer.from(text).toString('base64'),
  });
  const progress = [];
  for await (const fraction of await api.contacts.import({
    cards: [...preview.added, ...preview.completed],
  }))
    progress.push(fraction);
  return { ...preview, progress };
}

function mail(folder, email, days, more = {}) {
  const [fromEmail, to] = folder === 'sent' ? ['me@example.com', email] : [email, 'me@example.com'];
  return {
    folder,
    fromEmail,
    fromName: '',
    to: [to],
    toNames: [''],
    cc: [],
    people: [email],
    receivedAt: daysAgo(days),
    ...more,
  };
}

test('an import completes known contacts, keeps namesakes apart, and adds nothing the second time', async () => {
  const { user, api } = await createUser();
  await user.put('contacts', 'ann', {
    name: 'Annie',
    emails: ['ann@example.org'],
    notes: 'Mine',
    cadenceDays: 7,
  });
  const file = [
    'Name,Email,Company,Notes',
    'Ann Lee,ANN@example.org; lee@example.org,Acme,Theirs',
    'Sam Roe,sam1@example.org,,',
    'Sam Roe,sam2@example.org,,',
    'Samuel Roe,sam1@example.org,,',
    'Kim Poe,,Acme,',
    'Kim Poe,,Globex,',
    ',anon@example.org,,',
  ].join('\n');

  expect((await importText(api, file)).progress.at(-1)).toBe(1);
  const contacts = await user.list('contacts');
  expect(contacts.map(({ name }) => name).sort()).toEqual([
    'Annie',
    'Kim Poe',
    'Kim Poe',
    'Sam Roe',
    'Sam Roe',
    'anon@example.org',
  ]);
  expect(await user.get('contacts', 'ann')).toMatchObject({
    emails: ['ann@example.org', 'lee@example.org'],
    company: 'Acme',
    notes: 'Mine',
    cadenceDays: 7,
  });
  expect(await importText(api, file)).toMatchObject({
    added: [],
    completed: [],
    unchangedCount: 7,
  });
  expect(await user.list('contacts')).toEqual(contacts);
});

test('an imported contact takes their last contact and cadence from mail that is already synced', async () => {
  const { user, api } = await createUser();
  await learnFromMail(
    user,
    [5, 15, 25, 35].map((days) => mail('inbox', 'ann@example.org', days)),
  );
  await importText(api, 'Name,Email\nAnn,ann@example.org\nBob,bob@example.org');
  expect((await user.list('contacts')).sort((a, b) => a.name.localeCompare(b.name))).toMatchObject([
    { lastInteractionAt: daysAgo(5), cadenceDays: 14 },
    { lastInteractionAt: null, cadenceDays: 30 },
  ]);
});

test('a merge keeps what both had, and moves what pointed at the duplicate', async () => {
  const { user, api } = await createUser();
  await user.transact((transaction) => {
    transaction.put('contacts', 'a', {
      name: 'Ann',
      emails: ['a@example.org'],
      notes: 'One',
      lastInteractionAt: daysAgo(40),
    });
    transaction.put('contacts', 'b', {
      name: 'A. Lee',
      emails: ['b@example.org'],
      notes: 'Two',
      lastInteractionAt: daysAgo(2),
    });
    transaction.put('commitments', 'c', {
      direction: 'owe',
      text: 'Deck',
      contactId: 'b',
      createdAt: 0,
    });
    transaction.put('meetings', 'm', {
      title: 'Lunch',
      startAt: 0,
      endAt: 1,
      attendeeContactIds: ['a', 'b', 'z'],
    });
    transaction.put('drafts', 'd', {
      contactId: 'b',
      toEmail: 'b@example.org',
      subject: '',
      body: '',
      reason: 'followup',
      source: { collection: 'contacts', id: 'b' },
      createdAt: 0,
    });
  });
  await api.contacts.merge({ keptId: 'a', duplicateId: 'b' });

  expect(await user.list('contacts')).toMatchObject([
    {
      name: 'Ann',
      emails: ['a@example.org', 'b@example.org'],
      notes: 'One\n\nTwo',
      lastInteractionAt: daysAgo(2),
    },
  ]);
  expect((await user.get('commitments', 'c')).contactId).toBe('a');
  expect((await user.get('meetings', 'm')).attendeeContactIds).toEqual(['a', 'z']);
  expect(await user.get('drafts', 'd')).toMatchObject({
    contactId: 'a',
    source: { collection: 'contacts', id: 'a' },
  });
  await expect(api.contacts.merge({ keptId: 'a', duplicateId: 'a' })).rejects.toThrow();
});

test('mail moves the last interaction forward only, and automatic mail not at all', async () => {
  const { user } = await createUser();
  await user.put('contacts', 'ann', { name: 'Ann', emails: ['ann@example.org'] });
  await learnFromMail(user, [
    mail('inbox', 'ann@example.org', 1, { automatic: true }),
    mail('inbox', 'ann@example.org', 5),
  ]);
  await learnFromMail(user, [mail('sent', 'ann@example.org', 50)]);
  expect((await user.get('contacts', 'ann')).lastInteractionAt).toBe(daysAgo(5));
  expect(await user.list('contactProposals')).toEqual([]);
});

test('people written to are proposed with their cadence, and a dismissed one never returns', async () => {
  const { user, api } = await createUser();
  const older = [14, 27, 40].map((days) => mail('sent', 'bo@example.org', days));
  await learnFromMail(user, [
    mail('inbox', 'bo@example.org', 2, { fromName: 'Bo Lind' }),
    mail('inbox', 'stranger@example.org', 2),
    mail('sent', 'no-reply@example.org', 2),
    mail('sent', 'once@example.org', 9),
  ]);
  await Promise.all([learnFromMail(user, older), learnFromMail(user, older)]);
  const proposals = await user.list('contactProposals', (all) => all.orderBy('email'));
  const bo = { name: 'Bo Lind', cadenceDays: 14, lastInteractionAt: daysAgo(2) };
  expect(proposals).toMatchObject([
    { ...bo, daysInTouch: 4 },
    { email: 'once@example.org', cadenceDays: 180 },
  ]);

  await api.contacts.decideProposals({ accept: [proposals[0].id], dismiss: [proposals[1].id] });
  await learnFromMail(user, [mail('sent', 'once@example.org', 0)]);
  expect(await user.list('contacts')).toMatchObject([{ ...bo, emails: ['bo@example.org'] }]);
  expect((await user.list('contactProposals')).map(({ status }) => status).sort()).toEqual([
    'accepted',
    'dismissed',
  ]);
});

import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { approveDraft } from '@/backend/drafts/decide';
import { sendDraft } from '@/backend/drafts/send';
import { LEASE_MS } from '@/backend/jobs/store';
import { limits } from '@/constants/limits';
import { DAY, MINUTE } from '@/constants/time';

import { createKeeper, refusal } from '../support/drafts';

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/** Puts a line before the SMTP server that breaks when the server's answer matches `cutAt`. */
async function breakLine({ server, catcher }, cutAt: RegExp) {
  const line = createServer((client) => {
    const smtp = connect(catcher.port, '127.0.0.1');
    for (const socket of [client, smtp]) socket.on('error', () => undefined);
    client
      .pipe(smtp)
      .on('data', (answer) =>
        cutAt.test(String(answer)) ? client.destroy() : client.write(answer),
      );
  }).listen(0, '127.0.0.1');
  await once(line, 'listening');
  onTestFinished(() => void line.close());
  server.settings.SMTP_URL = catcher.url.replace(
    catcher.port,
    (line.address() as AddressInfo).port,
  );
}

test('an approved draft leaves as it was shown, and only then is its commitment chased', async () => {
  const { user, clock, caught, chase, draft, approve } = await createKeeper();
  const id = await chase();
  await user.update('drafts', id, {
    cc: ['tom@example.org'],
    subject: 'Büro',
    body: 'Ça va ?\n.\n<b>',
  });
  expect(await user.get('commitments', 'budget')).toMatchObject({ status: 'open' });

  await approve(id);

  expect(caught).toMatchObject([
    {
      recipients: ['amira@example.org', 'tom@example.org'],
      mail: {
        from: { value: [{ name: 'Alex Morgan', address: 'dayward@example.com' }] },
        replyTo: { text: user.profile.email },
        subject: 'Büro',
        text: 'Ça va ?\n.\n<b>\n',
        html: false,
      },
    },
  ]);
  expect(await draft(id)).toMatchObject({ status: 'sent', decidedAt: clock.now });
  expect(await user.get('commitments', 'budget')).toMatchObject({ status: 'chased' });
  expect(await user.get('contacts', 'amira')).toMatchObject({ lastInteractionAt: clock.now });
});

test('an approval of anything but what is stored is refused', async () => {
  const { api, caught, chase, draft } = await createKeeper();
  const id = await chase();
  const stored = await draft(id);
  for (const difference of [
    { fromEmail: 'other@example.com' },
    { toEmail: 'other@example.org' },
    { cc: ['other@example.org'] },
    { subject: 'Other' },
    { body: `${stored.body} ` },
  ]) {
    await expect(
      api.drafts.approve({ id, shown: { ...stored, ...difference } }),
    ).rejects.toMatchObject(refusal('drafts.errors.changed'));
  }
  expect(await draft(id)).toEqual(stored);
  expect(caught).toEqual([]);
});

test('a changed sender is shown and must be approved anew', async () => {
  const { server, caught, chase, draft, approve } = await createKeeper();
  const id = await chase();
  server.settings.MAIL_FROM = 'new@example.com';
  await expect(approve(id)).rejects.toMatchObject(refusal('drafts.errors.senderChanged'));
  expect(await draft(id)).toMatchObject({ status: 'pending', fromEmail: 'new@example.com' });
  expect(caught).toEqual([]);
  expect(await approve(id)).toMatchObject({ status: 'sent' });
});

test('twenty approvals at once, over several server instances, deliver one mail', async () => {
  const { user, caught, chase, draft } = await createKeeper();
  const id = await chase();
  const shown = await draft(id);
  const instances = [];
  for (let count = 0; count < 4; count++) {
    vi.resetModules();
    instances.push({
      ...(await import('@/backend/drafts/decide')),
      ...(await import('@/backend/drafts/send')),
    });
  }
  const succeeding = async (step) => {
    const calls = Array.from({ length: 20 }, (_, index) => step(instances[index % 4]));
    return (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled');
  };
  expect(await succeeding((instance) => instance.approveDraft(user, id, shown))).toHaveLength(1);
  expect(await succeeding((instance) => instance.sendDraft(user, id))).toHaveLength(1);
  expect(caught).toHaveLength(1);
});

test('pending, rejected and sent drafts are not sent, and decided ones stay decided', async () => {
  const { user, api, caught, chase, draft, approve } = await createKeeper();
  const rejected = await chase();
  await api.drafts.reject({ id: rejected, reason: 'Too early' });
  const sent = await chase();
  await approve(sent);
  const pending = await chase();

  for (const id of [pending, rejected, sent])
    await expect(sendDraft(user, id)).rejects.toMatchObject({ code: 'drafts.errors.notApproved' });
  for (const id of [rejected, sent]) {
    await expect(approve(id)).rejects.toMatchObject(refusal('drafts.errors.decided'));
    await expect(api.drafts.reject({ id })).rejects.toMatchObject(refusal('drafts.errors.decided'));
  }
  expect(await draft(rejected)).toMatchObject({ status: 'rejected', rejectReason: 'Too early' });
  expect(caught).toHaveLength(1);
});

test('a refusal fails the draft with its reason, and only a fresh approval retries', async () => {
  let isKnown = false;
  const { user, api, caught, chase, draft, approve } = await createKeeper({
    smtp: {
      onRcptTo: (_to, _session, done) => done(isKnown ? null : smtpError(550, 'No such user')),
    },
  });
  const id = await chase();
  const shown = await draft(id);
  await api.drafts.approve({ id, shown });
  expect(await draft(id)).toMatchObject({
    status: 'failed',
    error: 'drafts.errors.recipientRefused',
    serverReply: '550 No such user',
  });
  expect(await user.get('commitments', 'budget')).toMatchObject({ status: 'open' });

  isKnown = true;
  await expect(api.drafts.approve({ id, shown })).rejects.toMatchObject(
    refusal('drafts.errors.changed'),
  );
  await approve(id);
  expect(await draft(id)).toMatchObject({ status: 'sent', error: null });
  expect(caught).toHaveLength(1);
});

test.each([
  [554, 'drafts.errors.refused'],
  [451, 'drafts.errors.deferred'],
])('answer %i to the text itself is a certain failure', async (code, error) => {
  const { chase, approve } = await createKeeper({
    smtp: {
      onData: (stream, _session, done) =>
        stream.resume().on('end', () => done(smtpError(code, 'No'))),
    },
  });
  expect(await approve(await chase())).toEqual({
    status: 'failed',
    error,
    serverReply: `${code} No`,
  });
});

test('a mail that reached only its Cc says so, and chases nobody', async () => {
  const { user, chase, draft, approve } = await createKeeper({
    smtp: {
      onRcptTo: ({ address }, _session, done) =>
        done(address.startsWith('amira') ? smtpError(550, 'No') : null),
    },
  });
  const id = await chase();
  await user.update('drafts', id, { cc: ['tom@example.org'] });
  await approve(id);
  expect(await draft(id)).toMatchObject({ status: 'sent', refused: ['amira@example.org'] });
  expect(await user.get('commitments', 'budget')).toMatchObject({ status: 'open' });
});

test.each([
  ['at the greeting', /^220/, 'drafts.errors.unreachable', 0],
  ['before the mail is handed over', /^354/m, 'drafts.errors.unreachable', 0],
  ['after the mail is handed over', /queued/, 'drafts.errors.maybeSent', 1],
])(
  'a connection that drops %s is reported, and nothing is resent',
  async (_when, cutAt, error, mails) => {
    const keeper = await createKeeper();
    await breakLine(keeper, cutAt);
    const id = await keeper.chase();
    await keeper.approve(id);
    keeper.clock.now += LEASE_MS;
    await keeper.runDueJobs();
    expect(await keeper.draft(id)).toMatchObject({ status: 'failed', error });
    expect(keeper.caught).toHaveLength(mails);
  },
);

test.each([
  ['approved', 'drafts.errors.interrupted'],
  ['sending', 'drafts.errors.maybeSent'],
])('a draft left %s by a dead worker goes back to the user, unsent', async (status, error) => {
  const { user, clock, runDueJobs, caught, chase, draft } = await createKeeper();
  const id = await chase();
  await approveDraft(user, id, await draft(id));
  await user.update('drafts', id, { status });
  clock.now += MINUTE;
  await runDueJobs();
  expect(await draft(id)).toMatchObject({ status });

  clock.now += LEASE_MS;
  await runDueJobs();
  expect(await draft(id)).toMatchObject({ status: 'failed', error });
  expect(caught).toEqual([]);
});

test('line breaks add no header and no recipient', async () => {
  const extra = '\r\nBcc: extra@example.net';
  const { user, caught, chase, approve } = await createKeeper({
    profile: { name: `Alex${extra}` },
  });
  const id = await chase();
  const valid = { toEmail: 'amira@example.org', cc: [] };
  for (const broken of [
    { toEmail: `amira@example.org${extra}` },
    { toEmail: 'amira@example.org\n' },
    { toEmail: 'amira@example.org, extra@example.net' },
    { cc: [`tom@example.org${extra}`] },
  ]) {
    await user.update('drafts', id, { ...valid, ...broken });
    await expect(approve(id)).rejects.toMatchObject(refusal('drafts.errors.badAddress'));
  }
  const thread = {
    id: 't',
    inReplyTo: `<a@b>${extra}`,
    references: [`<a@b>${extra}`],
    latestAt: 0,
  };
  await user.update('drafts', id, { ...valid, subject: `Budget${extra}`, thread });
  await approve(id);
  expect(caught).toMatchObject([
    { recipients: ['amira@example.org'], mail: { subject: 'Budget Bcc: extra@example.net' } },
  ]);
  expect(caught[0].mail.headers.has('bcc')).toBe(false);
});

test("the deployment's server sends for verified addresses only, up to a daily cap", async () => {
  const { server, user, clock, caught, chase, draft, approve } = await createKeeper();
  await server.auth.updateUser(user.uid, { emailVerified: false });
  await expect(approve(await chase())).rejects.toMatchObject(refusal('drafts.errors.unverified'));
  await server.auth.updateUser(user.uid, { emailVerified: true });

  for (let count = 0; count < limits.relayedMailsPerDay; count++) await approve(await chase());
  const id = await chase();
  await expect(approve(id)).rejects.toMatchObject(refusal('drafts.errors.dailyCap'));
  expect(await draft(id)).toMatchObject({ status: 'pending' });
  expect(caught).toHaveLength(limits.relayedMailsPerDay);
  clock.now += DAY;
  expect(await approve(id)).toMatchObject({ status: 'sent' });
});

test("nobody can approve another user's draft", async () => {
  const { createUser, chase, draft } = await createKeeper();
  const id = await chase();
  const { api } = await createUser();
  await expect(api.drafts.approve({ id, shown: await draft(id) })).rejects.toMatchObject(
    refusal('errors.notFound'),
  );
});

test('a worker that was given up for dead cannot reopen a draft that has since been sent', async () => {
  const held = [];
  const { clock, runDueJobs, caught, chase, approve, draft } = await createKeeper({
    smtp: { onRcptTo: (_address, _session, done) => held.push(done) > 1 && done() },
  });
  const id = await chase();
  const late = approve(id);
  await expect.poll(() => held).toHaveLength(1);
  clock.now += LEASE_MS;
  await runDueJobs();
  await approve(id);

  held[0](smtpError(450, 'Try again later'));
  await late;
  expect(await draft(id)).toMatchObject({ status: 'sent' });
  expect(caught).toHaveLength(1);
});

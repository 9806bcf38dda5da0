import { expect, onTestFinished, test } from 'vitest';

import { publicAddressesOnly } from '@/backend/dialler/address-policy';
import { startMailCatcher } from '@/dev/servers/mail-catcher';

import { ADDRESS, MAIL_PASSWORD, startMailbox } from '../../support/mailbox';
import { withLinkedMailbox, withMailbox } from './setup';

const both = (code) => ({ accountId: null, imap: { code }, smtp: { code } });

test('a linked mailbox keeps its password only encrypted', async () => {
  const { user, account, accountId } = await withLinkedMailbox();
  expect(await account()).toMatchObject({ kind: 'email', address: ADDRESS, status: 'connected' });
  const secret = (await user.privateCollection('secrets').doc(accountId).get()).data();
  expect(Object.keys(secret)).toEqual(['sealed']);
  expect(JSON.stringify([secret, await account()])).not.toContain(MAIL_PASSWORD);
});

test('a wrong password is named, and nothing is saved', async () => {
  const { api, mailbox, account } = await withMailbox();
  expect(await api.mailbox.link({ ...mailbox.login, password: 'wrong' })).toEqual(
    both('accounts.errors.wrongPassword'),
  );
  expect(await account()).toBeUndefined();
});

test('IMAP and SMTP are judged separately', async () => {
  const { api, mailbox } = await withMailbox();
  const stopped = await startMailCatcher();
  await stopped.stop();
  const { login } = mailbox;
  expect(await api.mailbox.link({ ...login, smtp: { ...login.smtp, port: stopped.port } })).toEqual(
    {
      accountId: null,
      imap: null,
      smtp: { code: 'errors.dial.unreachable' },
    },
  );

  mailbox.kit.script.add({
    on: 'command',
    command: ['LOGIN', 'AUTHENTICATE PLAIN'],
    send: '$TAG NO [ALERT] Application-specific password required\r\n',
  });
  expect(await api.mailbox.link(login)).toMatchObject({
    imap: { code: 'accounts.errors.appPassword' },
    smtp: null,
  });
});

test('a certificate must be trusted, and made out to the name that the user gave', async () => {
  const { api, mailbox, server } = await withMailbox();
  const { login } = mailbox;
  server.addresses = {
    ...server.addresses,
    resolve: async () => [{ address: '127.0.0.1', family: 4 }],
  };
  const host = 'mail.example.com';
  expect(
    await api.mailbox.link({
      ...login,
      imap: { ...login.imap, host },
      smtp: { ...login.smtp, host },
    }),
  ).toEqual(both('errors.dial.certificate'));

  server.addresses.certificateAuthorities = undefined;
  expect(await api.mailbox.link(login)).toEqual(both('errors.dial.certificate'));
});

test.each(['tls', 'starttls'])(
  'a server without TLS never gets the password (%s)',
  async (security) => {
    const { api, mailbox } = await withMailbox({ secureConnection: false, journal: true });
    const plain = await startMailCatcher();
    onTestFinished(plain.stop);
    const { login } = mailbox;
    const servers = {
      imap: { ...login.imap, security },
      smtp: { ...login.smtp, port: plain.port, security },
    };
    expect(await api.mailbox.link({ ...login, ...servers })).toEqual(
      both('accounts.errors.tlsRequired'),
    );
    expect(JSON.stringify(mailbox.kit.control.journal())).not.toMatch(/LOGIN|AUTHENTICATE/);
  },
);

test('the production policy refuses a server on a private address', async () => {
  const { api, mailbox, server } = await withMailbox();
  server.addresses = { ...server.addresses, allows: publicAddressesOnly.allows };
  expect(await api.mailbox.link(mailbox.login)).toEqual(both('errors.dial.privateAddress'));
});

test('a changed password expires the account until it is reconnected', async () => {
  const { api, mailbox, sync, account, messages } = await withLinkedMailbox();
  mailbox.receive();
  await sync();
  mailbox.kit.control.updateUser(ADDRESS, { password: 'changed' });
  await sync();
  expect(await account()).toMatchObject({
    status: 'expired',
    error: 'accounts.errors.wrongPassword',
  });
  expect(await sync()).toBeNull();

  mailbox.kit.control.updateUser(ADDRESS, { password: MAIL_PASSWORD });
  mailbox.receive();
  await api.mailbox.link({ ...mailbox.login, address: ' Alex@Example.com ' });
  await api.mailbox.sync();
  expect(await account()).toMatchObject({ status: 'connected', error: null });
  expect(await messages()).toHaveLength(2);
});

test("disconnecting removes one mailbox's secret and mail, and linking again brings the mail back", async () => {
  const { api, user, mailbox, sync, messages, accountId } = await withLinkedMailbox();
  const second = await startMailbox({ address: 'alex@example.net' });
  onTestFinished(second.stop);
  await api.mailbox.link(second.login);
  mailbox.receive({ subject: 'First', text: "I'll send you the study tomorrow." });
  second.receive({ subject: 'Second' });
  await sync();
  expect(await messages()).toHaveLength(2);
  expect(await user.list('suggestions')).toHaveLength(1);

  await api.accounts.disconnect({ accountId });
  await sync();
  expect(await messages()).toMatchObject([{ subject: 'Second' }]);
  expect(await user.list('suggestions')).toEqual([]);
  for (const name of ['secrets', 'mailCursors'])
    expect((await user.privateCollection(name).doc(accountId).get()).exists).toBe(false);

  await api.mailbox.link(mailbox.login);
  await sync();
  expect(await messages()).toHaveLength(2);
});

test('a sync that is under way writes nothing after the disconnect', async () => {
  const { api, user, mailbox, sync, messages, accountId } = await withLinkedMailbox();
  mailbox.receive();
  const fetching = mailbox.kit.script.add({ on: 'command', command: 'UID FETCH', delay: 1_500 });
  const syncing = sync();
  await expect.poll(() => fetching.hits).toBe(1);
  await api.accounts.disconnect({ accountId });
  await syncing;
  expect([...(await messages()), ...(await user.list('accounts'))]).toEqual([]);
});

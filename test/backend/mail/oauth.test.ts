import { createTransport } from 'nodemailer';
import { expect, onTestFinished, test } from 'vitest';

import { createHttpApp } from '@/backend/http';
import { sendingAccount, smtpOptionsFor } from '@/backend/mailbox/outgoing';
import { DAY } from '@/constants/time';
import { listen } from '@/dev/servers/listen';

import { createBackend } from '../../support/backend';
import { ADDRESS } from '../../support/mailbox';
import { withMailbox } from './setup';

async function withConsent() {
  const oauth = {
    port: 0,
    host: '127.0.0.1',
    consent: 'approve',
    refreshTokens: 'always',
    rotateRefreshTokens: true,
  };
  const setup = await withMailbox({ oauth });
  const http = await listen(createHttpApp(() => setup.server));
  onTestFinished(http.stop);
  setup.server.settings.PUBLIC_API_URL = http.url;

  const { consentUrl, returnUrl } = await setup.api.mailbox.beginSignIn({
    providerId: 'dev',
    address: ADDRESS,
  });
  const returned = (await fetch(consentUrl)).headers.get('refresh').replace('0;url=', '');
  expect(returned.startsWith(`${returnUrl}?`)).toBe(true);
  return { ...setup, answer: Object.fromEntries(new URL(returned).searchParams) };
}

test('no provider is listed by default', async () => {
  const { api } = await createBackend({ settings: { MAIL_PROVIDERS: '' } }).createUser();
  expect(await api.mailbox.providers()).toEqual([]);
});

test('a signed-in mailbox syncs and sends, renews its token, and expires when access is revoked', async () => {
  const { api, user, answer, mailbox, clock, sync, account, messages } = await withConsent();
  expect(await api.mailbox.finishSignIn(answer)).toMatchObject({ imap: null, smtp: null });

  mailbox.receive();
  mailbox.kit.oauth.expireTokens({ type: 'access' });
  clock.now += DAY;
  await sync();
  expect(await messages()).toHaveLength(1);
  const options = await smtpOptionsFor(user, await sendingAccount(user));
  expect(await createTransport(options).verify()).toBe(true);

  mailbox.kit.oauth.revokeTokens();
  await sync();
  expect(await account()).toMatchObject({
    status: 'expired',
    error: 'accounts.errors.signInEnded',
  });
});

test('a sign-in can be finished only by the user who began it, and not for long', async () => {
  const { api, answer, createUser, clock } = await withConsent();
  const other = await createUser();
  await expect(other.api.mailbox.finishSignIn(answer)).rejects.toThrow(
    'accounts.errors.signInEnded',
  );
  clock.now += DAY;
  await expect(api.mailbox.finishSignIn(answer)).rejects.toThrow('accounts.errors.signInEnded');
});

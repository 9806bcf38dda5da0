import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createHttpApp } from '@/backend/http';
import { HOUR, MINUTE } from '@/constants/time';
import { listen } from '@/dev/servers/listen';
import { startMailCatcher } from '@/dev/servers/mail-catcher';

import { callAuthEmulator, idTokenOf, PASSWORD } from '../support/accounts';
import { createBackend } from '../support/backend';
import { loadRules } from '../support/device';
import { emulatorPorts } from '../support/ports';

const smtp = await startMailCatcher();
afterAll(smtp.stop);

const newAddress = () => `${randomUUID()}@example.com`;

function setUp() {
  const backend = createBackend({ settings: { SMTP_URL: smtp.url } });
  const { signIn } = backend.apiFor();
  async function requestCode(email, purpose = 'signIn', locale = 'en') {
    const reply = await signIn.requestCode({ email, locale, purpose });
    const { mail } = smtp.caught.findLast(({ recipients }) =>
      recipients.includes(email.trim().toLowerCase()),
    );
    const link = new URL(/^http\S+/m.exec(mail.text)[0]);
    const code = /^\d{4} \d{4}$/m.exec(mail.text)[0].replace(' ', '');
    return {
      reply,
      mail,
      link,
      code,
      secret: new URLSearchParams(link.hash.slice(1)).get('secret'),
    };
  }
  async function registerUnverified(email) {
    const { idToken, localId } = await callAuthEmulator(emulatorPorts, 'signUp', {
      email,
      password: PASSWORD,
    });
    const api = backend.apiFor(idToken);
    await api.profile.open({ name: 'First', locale: 'en', timezone: 'UTC' });
    return { api, idToken, uid: localId };
  }
  return { ...backend, signIn, requestCode, registerUnverified, email: newAddress() };
}

test.each(['code', 'secret'])('the %s signs a new address in, once', async (form) => {
  const { signIn, requestCode, server, email } = setUp();
  const proof = await requestCode(` ${email.toUpperCase()} `);
  const { customToken } = await signIn.redeem({ email, secret: proof[form] });
  const { idToken } = await callAuthEmulator(emulatorPorts, 'signInWithCustomToken', {
    token: customToken,
  });
  expect(await server.auth.verifyIdToken(idToken)).toMatchObject({ email, email_verified: true });
  for (const secret of [proof.code, proof.secret])
    await expect(signIn.redeem({ email, secret })).rejects.toThrow('codeExpired');
});

test('neither the code, the link nor the address is stored readable', async () => {
  const { requestCode, server, email } = setUp();
  const { code, secret } = await requestCode(email);
  const stored = JSON.stringify(
    (await server.db.collection('signInCodes').get()).docs.map((document) => [
      document.id,
      document.data(),
    ]),
  );
  for (const readable of [code, secret, email]) expect(stored).not.toContain(readable);
});

test('a code lasts 15 minutes', async () => {
  const { signIn, requestCode, clock, email } = setUp();
  const { code } = await requestCode(email);
  clock.now += 15 * MINUTE;
  await expect(signIn.redeem({ email, secret: code })).rejects.toThrow('codeExpired');
  clock.now -= 1;
  await expect(signIn.redeem({ email, secret: code })).resolves.toHaveProperty('customToken');
});

test('a code allows five tries, even when they come at once', async () => {
  const { signIn, requestCode, email } = setUp();
  const { code } = await requestCode(email);
  const tries = await Promise.allSettled(
    Array.from({ length: 8 }, () => signIn.redeem({ email, secret: 'wrong' })),
  );
  expect(tries.filter(({ reason }) => reason.message.endsWith('codeWrong'))).toHaveLength(5);
  await expect(signIn.redeem({ email, secret: code })).rejects.toThrow('codeExpired');
});

test('known and unknown addresses get the same reply and the same throttle', async () => {
  const { requestCode, createUser, clock, email } = setUp();
  for (const address of [email, (await createUser()).user.profile.email]) {
    for (let sent = 0; sent < 5; sent++) expect((await requestCode(address)).reply).toBeUndefined();
    await expect(requestCode(address)).rejects.toThrow('tooManyMails');
  }
  clock.now += HOUR;
  await expect(requestCode(email)).resolves.toHaveProperty('code');
});

test("a scanner that opens the link does not spend it, and mail and page are in the user's language", async () => {
  const { signIn, requestCode, server, email } = setUp();
  const site = await listen(createHttpApp(() => server));
  onTestFinished(site.stop);
  server.settings.PUBLIC_API_URL = site.url;
  const { link, secret, mail } = await requestCode(email, 'signIn', 'de');
  expect(mail.subject).toBe('Bei Dayward anmelden');
  expect(await (await fetch(link)).text()).toContain('Dayward öffnen');
  await expect(signIn.redeem({ email, secret })).resolves.toHaveProperty('customToken');
});

test('a reset replaces the password', async () => {
  const { signIn, requestCode, createUser } = setUp();
  const { email } = (await createUser()).user.profile;
  await signIn.redeem({
    email,
    secret: (await requestCode(email, 'reset')).code,
    newPassword: 'something new',
  });
  expect(await idTokenOf(emulatorPorts, email)).toBeUndefined();
  expect(await idTokenOf(emulatorPorts, email, 'something new')).toBeDefined();
});

test('confirming your own address keeps your password', async () => {
  const { registerUnverified, requestCode, server, email } = setUp();
  const { api } = await registerUnverified(email);
  await api.signIn.redeem({ email, secret: (await requestCode(email, 'verify')).code });
  expect(await server.auth.verifyIdToken(await idTokenOf(emulatorPorts, email))).toMatchObject({
    email_verified: true,
  });
});

test("whoever registered another person's address loses access once its owner proves it", async () => {
  const { registerUnverified, requestCode, signIn, server, database, email } = setUp();
  await loadRules(database);
  const { api, idToken, uid } = await registerUnverified(email);
  await server.db.doc(`users/${uid}/secrets/planted`).set({ sealed: 'x' });
  const profileUrl = `http://127.0.0.1:${emulatorPorts.firestore}/v1/projects/${database}/databases/(default)/documents/users/${uid}`;
  const readProfile = async () =>
    (await fetch(profileUrl, { headers: { authorization: `Bearer ${idToken}` } })).status;
  expect(await readProfile()).toBe(200);

  await signIn.redeem({ email, secret: (await requestCode(email)).secret });
  expect(await idTokenOf(emulatorPorts, email)).toBeUndefined();
  await expect(api.profile.timeZones()).rejects.toThrow('errors.signedOut');
  expect(await readProfile()).toBe(403);
  expect((await server.db.collection(`users/${uid}/secrets`).get()).empty).toBe(true);
});

test('a mail server that is down gives a clear error', async () => {
  const { signIn } = createBackend().apiFor();
  await expect(
    signIn.requestCode({ email: newAddress(), locale: 'en', purpose: 'signIn' }),
  ).rejects.toThrow('mailFailed');
});

import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

import type { Settings } from './settings';

type Keys = Pick<Settings, 'SECRET_KEY'>;

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The same parts always give the same document id, so work that runs twice writes once. */
export function derivedId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 20);
}

function keyFor(settings: Keys, purpose: string): Buffer {
  return createHmac('sha256', settings.SECRET_KEY).update(purpose).digest();
}

export function sign(settings: Keys, purpose: string, text: string): string {
  return createHmac('sha256', keyFor(settings, purpose)).update(text).digest('hex');
}

export function isSignedBy(
  settings: Keys,
  purpose: string,
  text: string,
  signature: string,
): boolean {
  const expected = Buffer.from(sign(settings, purpose, text));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}

/** Encrypts text so that it opens only for the same purpose, such as one user's one mailbox. */
export function seal(settings: Keys, purpose: string, text: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', keyFor(settings, purpose), nonce);
  const encrypted = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), encrypted]).toString('base64url');
}

export function unseal(settings: Keys, purpose: string, sealed: string): string {
  const bytes = Buffer.from(sealed, 'base64url');
  const decipher = createDecipheriv(
    'aes-256-gcm',
    keyFor(settings, purpose),
    bytes.subarray(0, NONCE_BYTES),
    { authTagLength: TAG_BYTES },
  );
  decipher.setAuthTag(bytes.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES + TAG_BYTES)),
    decipher.final(),
  ]).toString();
}

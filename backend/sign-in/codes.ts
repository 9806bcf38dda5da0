import { randomBytes, randomInt } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { HOUR, MINUTE } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { CODE_DIGITS, CODE_MINUTES } from '@/types/sign-in';

import { inTurn } from '../in-turn';
import { isSignedBy, sign } from '../keys';
import type { Server } from '../server';

const PURPOSE = 'sign-in';
const TRIES = 5;
const PER_ADDRESS_PER_HOUR = 5;
const PER_CALLER_PER_HOUR = 40;

/** Two forms of one proof: spending either spends both. */
export interface Proof {
  code: string;
  linkSecret: string;
}

interface StoredProof {
  hashes: string[];
  validUntil: number;
  triesLeft: number;
}

/** Named by a keyed hash, so that the collection lists nobody's address. */
export function codeDocument(server: Server, emailOrCaller: string): DocumentReference {
  return server.db.collection('signInCodes').doc(sign(server.settings, PURPOSE, emailOrCaller));
}

/** Makes a new proof for an address, in place of any earlier one. */
export async function issueProof(
  server: Server,
  email: string,
  callerAddress: string,
): Promise<Proof> {
  const now = server.now();
  const proof = {
    code: String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'),
    linkSecret: randomBytes(24).toString('hex'),
  };
  const stored: StoredProof = {
    hashes: Object.values(proof).map((secret) =>
      sign(server.settings, PURPOSE, `${email} ${secret}`),
    ),
    validUntil: now + CODE_MINUTES * MINUTE,
    triesLeft: TRIES,
  };

  await server.db.runTransaction(async (transaction) => {
    async function counted(document: DocumentReference, perHour: number): Promise<object> {
      const sentAt =
        ((await transaction.get(document)).get('sentAt') as number[] | undefined) ?? [];
      const recent = sentAt.filter((at) => at > now - HOUR);
      if (recent.length >= perHour) throw new AppError('signIn.errors.tooManyMails');
      return { sentAt: [...recent, now], expiresAt: new Date(now + HOUR) };
    }
    const [ofAddress, ofCaller] = [
      codeDocument(server, email),
      codeDocument(server, callerAddress),
    ];
    const addressCount = await counted(ofAddress, PER_ADDRESS_PER_HOUR);
    const callerCount = await counted(ofCaller, PER_CALLER_PER_HOUR);
    transaction.set(ofAddress, { ...addressCount, proof: stored }).set(ofCaller, callerCount);
  });
  return proof;
}

/** Uses up the address's proof if `secret` is its code or link secret, and throws otherwise. */
export async function spendProof(server: Server, email: string, secret: string): Promise<void> {
  const document = codeDocument(server, email);
  // The failure is returned, not thrown, so that the transaction still counts the try.
  const failure = await inTurn(document.path, () =>
    server.db.runTransaction(async (transaction) => {
      const proof = (await transaction.get(document)).get('proof') as StoredProof | undefined;
      if (!proof || proof.triesLeft <= 0 || proof.validUntil <= server.now())
        return 'signIn.errors.codeExpired';
      const isRight = proof.hashes.some((hash) =>
        isSignedBy(server.settings, PURPOSE, `${email} ${secret}`, hash),
      );
      transaction.update(document, { 'proof.triesLeft': isRight ? 0 : proof.triesLeft - 1 });
      return isRight ? null : 'signIn.errors.codeWrong';
    }),
  );
  if (failure) throw new AppError(failure);
}

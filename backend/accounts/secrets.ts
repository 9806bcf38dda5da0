import type { DocumentReference } from 'firebase-admin/firestore';

import { seal, unseal } from '../keys';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';
import { LoginRefused } from './status';

export function secretDocument(user: UserScope, accountId: string): DocumentReference {
  return user.privateCollection('secrets').doc(accountId);
}

/** Stores any JSON value encrypted, in the transaction that writes its account. */
export function putSecret(
  user: UserScope,
  transaction: RecordTransaction,
  accountId: string,
  secret: object,
): void {
  const document = secretDocument(user, accountId);
  const sealed = seal(user.server.settings, document.path, JSON.stringify(secret));
  transaction.firestore.set(document, { sealed });
}

/** A secret that is gone, or sealed with an earlier key, has the user reconnect. */
export async function readSecret<Secret>(user: UserScope, accountId: string): Promise<Secret> {
  const document = await secretDocument(user, accountId).get();
  try {
    const sealed = document.get('sealed') as string;
    return JSON.parse(unseal(user.server.settings, document.ref.path, sealed)) as Secret;
  } catch {
    throw new LoginRefused('accounts.errors.secretLost');
  }
}

import { AppError, problemOf } from '@/domain/app-error';
import type { Account } from '@/types/account';
import type { RecordPatch } from '@/types/records';

import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';

/** The other server refused the credentials. Trying them again could lock the user out. */
export class LoginRefused extends AppError {}

export function accountsOfKind(user: UserScope, kind: Account['kind']): Promise<Account[]> {
  return user.list('accounts', (all) => all.where('kind', '==', kind));
}

export function markSynced(
  user: UserScope,
  accountId: string,
  more: RecordPatch<'accounts'> = {},
): Promise<void> {
  const lastSyncAt = user.server.now();
  return user.update('accounts', accountId, {
    status: 'connected',
    error: null,
    lastSyncAt,
    ...more,
  });
}

export function markFailed(user: UserScope, accountId: string, error: unknown): Promise<void> {
  if (!(error instanceof AppError)) logFailure('account sync', error);
  return user.update('accounts', accountId, {
    status: error instanceof LoginRefused ? 'expired' : 'error',
    error: problemOf(error).code,
  });
}

import type { Account } from '@/types/account';
import type { MailLogin } from '@/types/mail-login';

import { accountsOfKind } from '../accounts/status';
import type { UserScope } from '../records/user-scope';

export type MailAccount = Account & { address: string; login: MailLogin };

export async function mailAccounts(user: UserScope): Promise<MailAccount[]> {
  const accounts = await accountsOfKind(user, 'email');
  return accounts.filter((account): account is MailAccount =>
    Boolean(account.address && account.login),
  );
}

import type { OAuth2Token } from '@badgateway/oauth2-client';

import { MINUTE } from '@/constants/time';
import type { MailLogin } from '@/types/mail-login';

import { putSecret, readSecret } from '../accounts/secrets';
import { inTurn } from '../in-turn';
import type { UserScope } from '../records/user-scope';
import type { MailAccount } from './mail-account';
import { refreshToken } from './oauth';

export type MailSecret = { password: string } | OAuth2Token;

export interface Credentials {
  login: MailLogin;
  secret: MailSecret;
}

/** An access token that is about to end is renewed first. */
export function credentialsOf(user: UserScope, { id, login }: MailAccount): Promise<Credentials> {
  // In turn, because some providers let a refresh token be used only once.
  return inTurn(`${user.uid}/secrets/${id}`, async () => {
    const secret = await readSecret<MailSecret>(user, id);
    if ('password' in secret || (secret.expiresAt ?? Infinity) > user.server.now() + MINUTE)
      return { login, secret };

    const renewed = await refreshToken(user.server.settings, login.providerId ?? '', secret);
    await user.transact(async (transaction) => {
      if (await transaction.get('accounts', id)) putSecret(user, transaction, id, renewed);
    });
    return { login, secret: renewed };
  });
}

import { createTransport, type Transporter } from 'nodemailer';

import type { Draft } from '@/types/draft';

import { deploymentTransport } from '../deployment-mail';
import { fileInSent, sendingAccount, smtpOptionsFor } from '../mailbox/outgoing';
import type { UserScope } from '../records/user-scope';

export interface Sender extends Pick<Draft, 'accountId' | 'fromEmail'> {
  replyTo?: string;
  connect: () => Promise<Transporter>;
  keepCopy?: (raw: Buffer, headerId: string) => Promise<unknown>;
}

/** The user's own mailbox or, while none is linked, the deployment's server. */
export async function senderFor(user: UserScope, preferredId?: string | null): Promise<Sender> {
  const account = await sendingAccount(user, preferredId ?? undefined);
  if (account)
    return {
      accountId: account.id,
      fromEmail: account.address,
      connect: async () => createTransport(await smtpOptionsFor(user, account)),
      keepCopy: (raw, headerId) => fileInSent(user, account, raw, headerId),
    };
  const { settings } = user.server;
  return {
    accountId: null,
    fromEmail: settings.MAIL_FROM,
    replyTo: user.profile.email,
    connect: async () => deploymentTransport(settings),
  };
}

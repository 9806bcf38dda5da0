import { createTransport } from 'nodemailer';

import { MINUTE } from '@/constants/time';
import { AppError, problemOf, type Problem } from '@/domain/app-error';

import { putSecret } from '../accounts/secrets';
import { scheduleJob } from '../jobs/store';
import { derivedId } from '../keys';
import type { UserScope } from '../records/user-scope';
import type { Server } from '../server';
import type { Credentials } from './credentials';
import { withImap } from './imap';
import { MAIL_SYNC_JOB } from './jobs';
import { mailAccounts } from './mail-account';
import { mailServerError } from './refusal';
import { smtpOptions } from './smtp';

const MOST_MAILBOXES = 10;

export interface Refusals {
  imap: Problem | null;
  smtp: Problem | null;
}

async function tryServers(server: Server, credentials: Credentials): Promise<Refusals> {
  const refusalOf = (attempt: Promise<unknown>): Promise<Problem | null> =>
    attempt.then(
      () => null,
      (error: unknown) => problemOf(mailServerError(error, credentials.login)),
    );
  const [imap, smtp] = await Promise.all([
    refusalOf(
      withImap(server, credentials, (open) => open.mailboxOpen('INBOX', { readOnly: true })),
    ),
    refusalOf(
      smtpOptions(server, credentials).then((options) => createTransport(options).verify()),
    ),
  ]);
  return { imap, smtp };
}

/** Saves the mailbox once both of its servers accept the login. A known address is reconnected. */
export async function linkMailbox(
  user: UserScope,
  { address, ...credentials }: Credentials & { address: string },
): Promise<Refusals & { accountId: string | null }> {
  const accountId = derivedId('mailbox', address);
  const others = (await mailAccounts(user)).filter(({ id }) => id !== accountId);
  if (others.length >= MOST_MAILBOXES)
    throw new AppError('accounts.errors.tooMany', { most: MOST_MAILBOXES });

  const refusals = await tryServers(user.server, credentials);
  if (refusals.imap || refusals.smtp) return { ...refusals, accountId: null };

  // The app asks for the first sync at once. The job takes over if that request never comes, and
  // is planned first, so that no mailbox is left without it.
  await scheduleJob(user, MAIL_SYNC_JOB, user.server.now() + MINUTE);
  await user.transact(async (transaction) => {
    transaction.put('accounts', accountId, {
      progress: 0,
      ...(await transaction.get('accounts', accountId)),
      kind: 'email',
      label: address,
      address,
      login: credentials.login,
      status: 'connected',
      error: null,
    });
    putSecret(user, transaction, accountId, credentials.secret);
  });
  return { ...refusals, accountId };
}

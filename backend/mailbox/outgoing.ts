import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import { filesSentItself } from '@/domain/mail/providers';

import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { credentialsOf } from './credentials';
import { withImap } from './imap';
import { mailAccounts, type MailAccount } from './mail-account';
import { messageRecord } from './message-record';
import { parseMail } from './parse-mail';
import { claimFiling, fileClaimed, type UnfiledMail } from './sent-folder';
import { smtpOptions } from './smtp';
import { storeMessages } from './store-messages';

export type { MailAccount };

/** The preferred mailbox whatever its status, since mail must not leave from another address. */
export async function sendingAccount(
  user: UserScope,
  preferredAccountId?: string | null,
): Promise<MailAccount | null> {
  const accounts = await mailAccounts(user);
  const working = accounts.filter(({ status }) => status !== 'expired');
  return (
    accounts.find(({ id }) => id === preferredAccountId) ??
    working.find(({ address }) => address === user.profile.email) ??
    working[0] ??
    accounts[0] ??
    null
  );
}

export async function smtpOptionsFor(
  user: UserScope,
  account: MailAccount,
): Promise<SMTPTransport.Options> {
  return smtpOptions(user.server, await credentialsOf(user, account));
}

async function appendToSent(
  user: UserScope,
  account: MailAccount,
  sent: UnfiledMail,
): Promise<void> {
  if (filesSentItself(account.login.smtp) || !(await claimFiling(user, sent))) return;
  const credentials = await credentialsOf(user, account);
  await withImap(user.server, credentials, (imap) => fileClaimed(user, imap, sent));
}

async function addToThread(
  user: UserScope,
  account: MailAccount,
  sent: UnfiledMail,
): Promise<void> {
  const mail = await parseMail(sent.raw);
  const record = messageRecord(
    { mail, folder: 'sent', receivedAt: sent.sentAt, hasText: true, isAnswered: false },
    { accountId: account.id, ownAddresses: [account.address] },
    sent.sentAt,
  );
  await storeMessages(user, account.id, [record]);
}

/**
 * Puts a mail that has left into its thread and, exactly once, into the Sent folder. It never
 * fails, because the mail is sent: the next sync does what could not be done now.
 */
export async function fileInSent(
  user: UserScope,
  account: MailAccount,
  raw: Buffer,
  headerId: string,
): Promise<void> {
  const sent = { accountId: account.id, headerId, raw, sentAt: user.server.now() };
  await Promise.all(
    [appendToSent, addToThread].map((step) =>
      step(user, account, sent).catch((error: unknown) => logFailure('filing in Sent', error)),
    ),
  );
}

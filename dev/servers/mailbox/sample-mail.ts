import MailComposer from 'nodemailer/lib/mail-composer';

import { derivedId } from '@/backend/keys';
import { DAY } from '@/constants/time';

import { testLogin } from '../../test-login';
import { sampleThreads, type SampleThread } from './sample-threads';

interface SampleMail {
  folder: 'INBOX' | 'Sent';
  raw: Buffer;
  internaldate: Date;
}

function quoted(text: string, author: { name: string; address: string }, at: Date): string {
  const attribution = `On ${at.toUTCString()}, ${author.name} <${author.address}> wrote:`;
  return `\n\n${attribution}\n${text.replace(/^/gm, '> ')}`;
}

function composeThread(thread: SampleThread, address: string, now: number): Promise<SampleMail>[] {
  const owner = { name: testLogin.name, address };
  const other = { name: thread.with.name, address: thread.with.email };
  const ids = thread.mails.map(
    (_mail, index) => `<${derivedId(thread.subject, index)}@example.org>`,
  );
  let quotation = '';

  return thread.mails.map(async ([direction, daysAgo, text, more], index): Promise<SampleMail> => {
    const [from, to] = direction === 'in' ? [other, owner] : [owner, other];
    const date = new Date(now - daysAgo * DAY);
    const composer = new MailComposer({
      from,
      ...(thread.copiedFrom ? { to: thread.copiedFrom.email, cc: to } : { to }),
      date,
      subject: index > 0 ? `Re: ${thread.subject}` : thread.subject,
      messageId: ids[index],
      inReplyTo: ids[index - 1],
      references: ids.slice(0, index),
      text: text + quotation,
      ...more,
    });
    quotation = quoted(text, from, date);
    const raw = await composer.compile().build();
    return { folder: direction === 'in' ? 'INBOX' : 'Sent', raw, internaldate: date };
  });
}

/** Oldest first. The Message-IDs never change, so a restart adds nothing to a synced account. */
export async function sampleMail(address: string, now: number): Promise<SampleMail[]> {
  const mails = await Promise.all(
    sampleThreads.flatMap((thread) => composeThread(thread, address, now)),
  );
  return mails.sort((one, other) => one.internaldate.getTime() - other.internaldate.getTime());
}

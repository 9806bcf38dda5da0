import { parseMail } from '@/backend/mailbox/parse-mail';

import { isoTime } from '../iso-time';

/** A file whose first paragraph has none of these is a body on its own. */
const USUAL_HEADER = /^(from|to|subject|date|received|message-id|content-type)\s*:/im;
const OPENS_AS_MAIL = /^(>?From |[!-9;-~]+[ \t]*:)/;

export async function inspect(file: Buffer): Promise<unknown> {
  if (file.length === 0) throw new Error('The file is empty.');
  // As an IMAP server would deliver it: with its line ends, and nothing that an editor put in front.
  const source = file.toString('latin1').replace(/^(\xef\xbb\xbf)?[\r\n]*/, '');
  const bytes = Buffer.from(source.replace(/\r{0,2}\n|\r/g, '\r\n'), 'latin1');
  const [firstParagraph = ''] = bytes.toString('utf8', 0, 10_000).split(/\n\r?\n/);
  const hasHeaders = OPENS_AS_MAIL.test(firstParagraph) && USUAL_HEADER.test(firstParagraph);
  const mail = await parseMail(hasHeaders ? bytes : Buffer.concat([Buffer.from('\r\n'), bytes]));
  return {
    fromEmail: mail.from?.email ?? null,
    subject: mail.subject,
    sentAt: isoTime(mail.sentAt),
    text: mail.text,
    automatic: mail.automatic !== null,
  };
}

import { parseMail } from '@/backend/mailbox/parse-mail';

/** A file whose first paragraph has none of these is a body on its own. */
const USUAL_HEADER = /^(from|to|subject|date|received|message-id|content-type):/im;

export async function inspect(file: Buffer): Promise<unknown> {
  if (file.length === 0) throw new Error('The file is empty.');
  // The line ends that an IMAP server would deliver.
  const bytes = Buffer.from(file.toString('latin1').replace(/\r*\n|\r/g, '\r\n'), 'latin1');
  const [firstParagraph = ''] = bytes.toString('utf8', 0, 10_000).split(/\n\r?\n/);
  const hasHeaders = USUAL_HEADER.test(firstParagraph);
  const mail = await parseMail(hasHeaders ? bytes : Buffer.concat([Buffer.from('\r\n'), bytes]));
  return {
    fromEmail: mail.from?.email ?? null,
    subject: mail.subject,
    sentAt: mail.sentAt && new Date(mail.sentAt).toISOString().replace('.000', ''),
    text: mail.text,
    automatic: mail.automatic !== null,
  };
}

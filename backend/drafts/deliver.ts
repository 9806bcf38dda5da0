import type { SendMailOptions } from 'nodemailer';

import { AppError } from '@/domain/app-error';
import { oneLine } from '@/domain/one-line';
import type { TextKey } from '@/locales';

import type { Sender } from './sender';

export type Outcome =
  { status: 'sent'; refused: string[] } | { status: 'failed'; error: TextKey; serverReply: string };

interface SmtpFailure {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const REPLY_CHARACTERS = 300;

function reasonFor(failure: SmtpFailure, wasHandedOver: boolean, sender: Sender): TextKey {
  if (failure instanceof AppError) return failure.code;
  const { code, command, responseCode = 0 } = failure;
  // After the last byte, only the server's own refusal proves that the mail did not go.
  if (wasHandedOver && (code !== 'EMESSAGE' || responseCode < 400))
    return 'drafts.errors.maybeSent';
  if (code === 'EAUTH' && sender.accountId) return 'drafts.errors.login';
  if (code === 'ETLS' || responseCode < 400) return 'drafts.errors.unreachable';
  if (responseCode < 500) return 'drafts.errors.deferred';
  return command === 'RCPT TO' ? 'drafts.errors.recipientRefused' : 'drafts.errors.refused';
}

/** One try at handing a mail to the sender's server. It never throws and never tries again. */
export async function deliver(sender: Sender, mail: SendMailOptions): Promise<Outcome> {
  let wasHandedOver = false;
  try {
    const transport = await sender.connect();
    transport.use('stream', ({ message }, done) => {
      // The connection reads this stream only once the server has asked for the mail.
      message.processFunc((bytes) => bytes.once('end', () => (wasHandedOver = true)));
      done();
    });
    const { rejected } = (await transport.sendMail(mail)) as { rejected: string[] };
    return { status: 'sent', refused: rejected };
  } catch (error) {
    const failure = error as SmtpFailure;
    return {
      status: 'failed',
      error: reasonFor(failure, wasHandedOver, sender),
      serverReply: failure.responseCode
        ? oneLine(failure.response ?? '').slice(0, REPLY_CHARACTERS)
        : '',
    };
  }
}

import { AppError } from '@/domain/app-error';
import { providerOfServer } from '@/domain/mail/providers';
import type { MailLogin } from '@/types/mail-login';

import { LoginRefused } from '../accounts/status';
import { connectionError } from '../dialler/connection-error';

/** What imapflow and nodemailer tell of a failure. */
interface MailFailure extends Error {
  code?: string;
  response?: unknown;
  responseCode?: number;
  serverResponseCode?: string;
  authenticationFailed?: boolean;
  tlsFailed?: boolean;
}

function loginRefusal({ response }: MailFailure, login?: MailLogin): LoginRefused {
  if (login?.providerId) return new LoginRefused('accounts.errors.signInEnded');
  const password = login && providerOfServer(login.imap)?.password;
  if (password === 'none') return new LoginRefused('accounts.errors.noPassword');
  if (password === 'app' || /app(lication)?[- ](specific )?password/i.test(String(response)))
    return new LoginRefused('accounts.errors.appPassword');
  return new LoginRefused('accounts.errors.wrongPassword');
}

/** Words an IMAP or SMTP server's refusal for the user. */
export function mailServerError(error: unknown, login?: MailLogin): AppError {
  if (error instanceof AppError) return error;
  const failure = error as MailFailure;
  const { code = '', message, responseCode = 0, serverResponseCode = '' } = failure;
  const isPassing =
    Math.floor(responseCode / 100) === 4 ||
    /UNAVAILABLE|LIMIT|INUSE|SERVERBUG/.test(serverResponseCode) ||
    code === 'ETHROTTLE';
  if (isPassing) return new AppError('accounts.errors.busy');
  // A connection that broke during the login has no response, and says nothing of the password.
  if ((failure.authenticationFailed || code === 'EAUTH') && failure.response)
    return loginRefusal(failure, login);
  // nodemailer replaces the code of a TLS failure with its own.
  if (/certificate/i.test(message)) return new AppError('errors.dial.certificate');
  if (failure.tlsFailed || code === 'ETLS' || /SSL routines/.test(message))
    return new AppError('accounts.errors.tlsRequired');
  return connectionError(error);
}

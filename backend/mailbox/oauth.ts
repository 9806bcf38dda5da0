import {
  generateCodeVerifier,
  OAuth2Client,
  OAuth2Error,
  type OAuth2Token,
} from '@badgateway/oauth2-client';

import { MINUTE, SECOND } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import type { MailLogin } from '@/types/mail-login';

import { LoginRefused } from '../accounts/status';
import { seal, unseal } from '../keys';
import type { UserScope } from '../records/user-scope';
import type { Settings } from '../settings';
import type { OAuthSettings } from './settings';

export const OAUTH_CALLBACK_PATH = '/mailbox/oauth';
const CONSENT_MS = 15 * MINUTE;

/** Travels sealed as the `state`, so that only the user who began a sign-in can finish it. */
interface Attempt {
  providerId: string;
  address: string;
  codeVerifier: string;
  expiresAt: number;
}

export const appReturnUrl = (settings: Settings): string => `${settings.APP_URL}mailbox-return`;
const redirectUri = (settings: Settings): string => settings.PUBLIC_API_URL + OAUTH_CALLBACK_PATH;
const attemptPurpose = (user: UserScope): string => `mailbox sign-in of ${user.uid}`;

function oauthProvider(
  settings: Settings,
  providerId: string,
): Pick<MailLogin, 'imap' | 'smtp'> & { oauth: OAuthSettings; client: OAuth2Client } {
  const provider = settings.MAIL_PROVIDERS.find(({ id }) => id === providerId);
  if (!provider?.oauth) throw new LoginRefused('accounts.errors.providerGone');
  const { imap, smtp, oauth } = provider;
  const timeoutMs = settings.MAIL_TIMEOUT_SECONDS * SECOND;
  const client = new OAuth2Client({
    clientId: oauth.clientId,
    clientSecret: oauth.clientSecret,
    authorizationEndpoint: oauth.authorizationUrl,
    tokenEndpoint: oauth.tokenUrl,
    authenticationMethod: 'client_secret_post',
    fetch: (url, request) => fetch(url, { ...request, signal: AbortSignal.timeout(timeoutMs) }),
  });
  return { imap, smtp, oauth, client };
}

function explainTokenFailure(error: unknown): never {
  if (error instanceof OAuth2Error && error.oauth2Code === 'invalid_grant')
    throw new LoginRefused('accounts.errors.signInEnded');
  throw new AppError('accounts.errors.providerDown');
}

/** The provider's consent page for one address. */
export async function consentUrl(
  user: UserScope,
  providerId: string,
  address: string,
): Promise<string> {
  const { settings, now } = user.server;
  const { client, oauth } = oauthProvider(settings, providerId);
  const codeVerifier = await generateCodeVerifier();
  const attempt: Attempt = { providerId, address, codeVerifier, expiresAt: now() + CONSENT_MS };
  return client.authorizationCode.getAuthorizeUri({
    redirectUri: redirectUri(settings),
    state: seal(settings, attemptPurpose(user), JSON.stringify(attempt)),
    codeVerifier,
    scope: oauth.scopes,
    extraParams: { login_hint: address, ...oauth.parameters },
  });
}

function openAttempt(user: UserScope, state: string): Attempt | null {
  try {
    return JSON.parse(unseal(user.server.settings, attemptPurpose(user), state)) as Attempt;
  } catch {
    return null;
  }
}

export async function redeemConsent(
  user: UserScope,
  { code, state }: { code: string; state: string },
): Promise<{ address: string; login: MailLogin; secret: OAuth2Token }> {
  const { settings, now } = user.server;
  const attempt = openAttempt(user, state);
  if (!attempt || attempt.expiresAt < now()) throw new AppError('accounts.errors.signInEnded');
  const { providerId, address, codeVerifier } = attempt;
  const { client, imap, smtp } = oauthProvider(settings, providerId);
  const secret = await client.authorizationCode
    .getToken({ code, codeVerifier, redirectUri: redirectUri(settings) })
    .catch(explainTokenFailure);
  return { address, login: { username: address, imap, smtp, providerId }, secret };
}

export function refreshToken(
  settings: Settings,
  providerId: string,
  token: OAuth2Token,
): Promise<OAuth2Token> {
  if (!token.refreshToken) throw new LoginRefused('accounts.errors.signInEnded');
  return oauthProvider(settings, providerId).client.refreshToken(token).catch(explainTokenFailure);
}

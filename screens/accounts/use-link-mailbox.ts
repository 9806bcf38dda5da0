import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { openAuthSessionAsync } from 'expo-web-browser';

import { AppError, type Problem } from '@/domain/app-error';
import { useRuntime } from '@/hooks/use-runtime';
import type { ApiClient } from '@/lib/api';

import type { PasswordLogin } from './mailbox-form';

interface ProviderLogin {
  providerId: string;
  address: string;
}

export type Refusals = Record<'imap' | 'smtp', Problem | null>;

/** Null when the user closes the provider's page. */
async function signInWithProvider(api: ApiClient, login: ProviderLogin): Promise<Refusals | null> {
  const { consentUrl, returnUrl } = await api.mailbox.beginSignIn.mutate(login);
  const session = await openAuthSessionAsync(consentUrl, returnUrl);
  if (session.type !== 'success') return null;
  const answer = new URL(session.url).searchParams;
  const [code, state] = [answer.get('code'), answer.get('state')];
  if (!code || !state) throw new AppError('accounts.errors.signInDenied');
  return api.mailbox.finishSignIn.mutate({ code, state });
}

export function useLinkMailbox(
  onLinked: () => void,
): UseMutationResult<Refusals | null, Error, PasswordLogin | ProviderLogin> {
  const { api } = useRuntime();
  return useMutation({
    mutationFn: (login: PasswordLogin | ProviderLogin): Promise<Refusals | null> =>
      'password' in login ? api.mailbox.link.mutate(login) : signInWithProvider(api, login),
    onSuccess(refusals) {
      if (refusals && !refusals.imap && !refusals.smtp) onLinked();
    },
    // The password is among its variables.
    gcTime: 0,
  });
}

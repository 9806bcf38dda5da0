import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Locale } from '@/constants/locales';
import { useRuntime } from '@/hooks/use-runtime';
import type { CodePurpose } from '@/types/sign-in';

type Action<Input> = UseMutationResult<void, Error, Input>;

export interface Credentials {
  email: string;
  password: string;
}

export function useRequestCode(purpose: CodePurpose): Action<string> {
  const { api, texts } = useRuntime();
  return useMutation({
    mutationFn: (email) =>
      api.signIn.requestCode.mutate({ email, purpose, locale: texts.language as Locale }),
  });
}

export function useRedeem(): Action<{ email: string; secret: string; newPassword?: string }> {
  const { api, session } = useRuntime();
  return useMutation({
    async mutationFn(proof) {
      const { customToken } = await api.signIn.redeem.mutate(proof);
      await (await session.cloud()).signInWithToken(customToken);
    },
  });
}

export function usePasswordSignIn(): Action<Credentials> {
  const { session } = useRuntime();
  return useMutation({
    mutationFn: async ({ email, password }) =>
      (await session.cloud()).signInWithPassword(email, password),
  });
}

export function useRegister(): Action<Credentials & { name: string }> {
  const { session } = useRuntime();
  const requestCode = useRequestCode('verify');
  return useMutation({
    async mutationFn({ name, email, password }) {
      await session.register(name, email, password);
      // Not awaited: the account works without it, and Settings can send it again.
      requestCode.mutate(email);
    },
  });
}

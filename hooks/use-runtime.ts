import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Runtime } from '@/lib/runtime';
import type { Services } from '@/lib/services';
import type { OpenAccount, SessionState } from '@/lib/session';

export const RuntimeContext = createContext<Runtime | null>(null);
export const AccountContext = createContext<OpenAccount | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app was rendered without start()');
  return runtime;
}

/** For screens behind sign-in. */
export function useAccount(): OpenAccount {
  const account = use(AccountContext);
  if (!account) throw new Error('A signed-in screen was rendered without an account');
  return account;
}

export function useServices(): Services {
  return useRuntime().services;
}

/** Options for React Query: `useMutation(useTrpc().feeds.add.mutationOptions())`. */
export function useTrpc(): Runtime['trpc'] {
  return useRuntime().trpc;
}

export function useSession<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useRuntime().session.store, select);
}

export function useOnline(): boolean {
  return useStore(useRuntime().connection, ({ online }) => online);
}

export function useIsLocked(): boolean {
  return useStore(useRuntime().lock, ({ isEnabled, isAdmitted }) => isEnabled && !isAdmitted);
}

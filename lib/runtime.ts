import { QueryClient } from '@tanstack/react-query';
import { createTRPCOptionsProxy, type TRPCOptionsProxy } from '@trpc/tanstack-react-query';
import type { i18n } from 'i18next';

import { traceOf } from '@/domain/failure-trace';
import { createTexts } from '@/locales';

import { createApiClient, type ApiClient, type AppRouter } from './api';
import { watchConnection, type Connection } from './connection';
import { createLock, type Lock } from './lock';
import { deviceLocale } from './profile';
import type { Services } from './services';
import { Session } from './session';

/** The running app, outside React: widgets and background tasks use it without any screen. */
export interface Runtime {
  services: Services;
  connection: Connection;
  session: Session;
  lock: Lock;
  texts: i18n;
  api: ApiClient;
  queries: QueryClient;
  trpc: TRPCOptionsProxy<AppRouter>;
  reportCrash: (error: unknown) => void;
}

export function createRuntime(services: Services): Runtime {
  const connection = watchConnection();
  const session = new Session(services, connection);
  const api = createApiClient(services, session);
  // A call fails at once when offline. Held back, an approval would become a queued one.
  const failAtOnce = { networkMode: 'always', retry: false } as const;
  const queries = new QueryClient({
    defaultOptions: {
      queries: { ...failAtOnce, refetchOnWindowFocus: false },
      mutations: failAtOnce,
    },
  });
  session.whileSignedIn(() => () => queries.clear());

  return {
    services,
    connection,
    session,
    lock: createLock(session),
    texts: createTexts(deviceLocale()),
    api,
    queries,
    trpc: createTRPCOptionsProxy<AppRouter>({ client: api, queryClient: queries }),
    reportCrash: (error) => services.crashes?.report(traceOf(error)),
  };
}

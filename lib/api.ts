import {
  createTRPCClient,
  httpBatchStreamLink,
  isTRPCClientError,
  type TRPCClient,
} from '@trpc/client';

import type { AppRouter } from '@/backend/trpc/app-router';
import { AppError, problemOf, type Problem } from '@/domain/app-error';

import type { Services } from './services';
import type { Session } from './session';

export type { AppRouter };
export type ApiClient = TRPCClient<AppRouter>;

export function createApiClient({ apiUrl, fetch }: Services, session: Session): ApiClient {
  async function fetchAsUser(url: RequestInfo | URL, request?: RequestInit): Promise<Response> {
    const { account } = session.store.getState();
    const token = await (await session.cloud()).idToken();
    // The server must see the records that the user sees.
    await account?.records.flush();
    const headers = { ...request?.headers, ...(token && { authorization: `Bearer ${token}` }) };
    const response = await fetch(url, { ...request, headers });
    // A reply that comes after sign-out must not reach whoever is signed in by then.
    if (account && account !== session.store.getState().account)
      throw new AppError('errors.signedOut');
    return response;
  }

  return createTRPCClient<AppRouter>({
    links: [
      httpBatchStreamLink({ url: `${apiUrl}/trpc`, methodOverride: 'POST', fetch: fetchAsUser }),
    ],
  });
}

/** What to tell the user about any failure, from the API or from the device. */
export function explainFailure(error: unknown): Problem {
  if (!isTRPCClientError<AppRouter>(error)) return problemOf(error);
  return (
    error.data?.problem ??
    (error.cause instanceof AppError ? problemOf(error.cause) : { code: 'errors.network' })
  );
}

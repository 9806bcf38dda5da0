import { initTRPC, TRPCError } from '@trpc/server';
import type { DecodedIdToken } from 'firebase-admin/auth';

import { AppError, problemOf, type Problem } from '@/domain/app-error';

import { openUser } from '../records/user-scope';
import type { Server } from '../server';
import { predatesClaim } from '../sign-in/claim';

export interface RequestContext {
  server: Server;
  idToken: string | undefined;
  callerAddress: string;
}

const trpc = initTRPC.context<RequestContext>().create({
  errorFormatter: ({ shape, error }) => {
    const badInput = error.code === 'BAD_REQUEST' && !(error.cause instanceof AppError);
    const problem: Problem = badInput ? { code: 'errors.invalidInput' } : problemOf(error.cause);
    return {
      code: shape.code,
      message: problem.code,
      data: { httpStatus: shape.data.httpStatus, problem },
    };
  },
});

export const { router } = trpc;

export const publicProcedure = trpc.procedure.use(async ({ next }) => {
  const result = await next();
  if (!result.ok && result.error.cause instanceof AppError) {
    const { cause } = result.error;
    throw new TRPCError({
      code: cause.code === 'errors.signedOut' ? 'UNAUTHORIZED' : 'BAD_REQUEST',
      cause,
    });
  }
  return result;
});

export async function verifiedToken({
  server,
  idToken,
}: RequestContext): Promise<DecodedIdToken | null> {
  const token = await server.auth.verifyIdToken(idToken ?? '').catch(() => null);
  return token && !(await predatesClaim(server, token)) ? token : null;
}

/** For the few calls that come before the profile exists or after it is gone. */
export const tokenProcedure = publicProcedure.use(async ({ ctx, next }) => {
  const token = await verifiedToken(ctx);
  if (!token) throw new AppError('errors.signedOut');
  return next({ ctx: { token } });
});

export const userProcedure = tokenProcedure.use(async ({ ctx, next }) => {
  const user = await openUser(ctx.server, ctx.token.uid);
  if (!user) throw new AppError('errors.accountDeleted');
  return next({ ctx: { user } });
});

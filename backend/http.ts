import { createExpressMiddleware } from '@trpc/server/adapters/express';
import express, { type Express } from 'express';

import { briefRoutes } from './briefs/routes';
import { logFailure } from './log';
import { mailboxRoutes } from './mailbox/routes';
import type { Server } from './server';
import { signInRoutes } from './sign-in/routes';
import { appRouter } from './trpc/app-router';

export function createHttpApp(server: () => Server): Express {
  const app = express();
  app.disable('x-powered-by');
  // Cloud Run's front end appends the caller's address; earlier entries are the caller's own claim.
  app.set('trust proxy', 1);
  app.get('/health', (_request, response) => {
    response.json({ now: server().now() });
  });
  app.use(signInRoutes(server), briefRoutes(server), mailboxRoutes(server));
  app.use(
    '/trpc',
    createExpressMiddleware({
      router: appRouter,
      // Queries come as POST, which keeps users' text out of addresses and request logs.
      allowMethodOverride: true,
      createContext: ({ req }) => ({
        server: server(),
        idToken: req.headers.authorization?.replace(/^Bearer /, ''),
        callerAddress: req.ip ?? '',
      }),
      onError: ({ error, path }) => {
        if (error.code === 'INTERNAL_SERVER_ERROR') logFailure(`api ${path}`, error.cause ?? error);
      },
    }),
  );
  return app;
}

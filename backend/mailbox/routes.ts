import { Router } from 'express';

import type { Server } from '../server';
import { appReturnUrl, OAUTH_CALLBACK_PATH } from './oauth';

/** Providers redirect only to a web address, so this one hands their answer on to the app. */
export function mailboxRoutes(server: () => Server): Router {
  return Router().get(OAUTH_CALLBACK_PATH, ({ query }, response) => {
    const answer = new URLSearchParams();
    for (const name of ['code', 'state']) {
      const value = query[name];
      if (typeof value === 'string') answer.set(name, value);
    }
    response.set('cache-control', 'no-store');
    response.redirect(`${appReturnUrl(server().settings)}?${answer}`);
  });
}

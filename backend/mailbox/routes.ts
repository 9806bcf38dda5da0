import { htmlEscape } from 'escape-goat';
import { Router } from 'express';

import { localeCodes } from '@/constants/locales';
import { translatorFor } from '@/locales';
import { localeSchema } from '@/types/common';

import type { Server } from '../server';
import { brandedPage, buttonStyle } from '../sign-in/branded-page';
import { appReturnUrl, OAUTH_CALLBACK_PATH } from './oauth';

/**
 * Providers return only to a web address, so this page hands their answer on to the app. A redirect
 * would not do: browsers hold it against the consent page's `form-action` policy.
 */
export function mailboxRoutes(server: () => Server): Router {
  return Router().get(OAUTH_CALLBACK_PATH, (request, response) => {
    const answer = new URLSearchParams();
    for (const name of ['code', 'state']) {
      const value = request.query[name];
      if (typeof value === 'string') answer.set(name, value);
    }
    const appUrl = `${appReturnUrl(server().settings)}?${answer}`;
    const locale = localeSchema.catch('en').parse(request.acceptsLanguages(...localeCodes));
    const label = translatorFor(locale)('signIn.link.open');
    response
      .set({ 'cache-control': 'no-store', refresh: `0;url=${appUrl}` })
      .send(
        brandedPage(locale, htmlEscape`<a href="${appUrl}" style="${buttonStyle}">${label}</a>`),
      );
  });
}

import { htmlEscape } from 'escape-goat';
import { Router } from 'express';

import { colors } from '@/constants/theme';
import { translatorFor } from '@/locales';
import { localeSchema } from '@/types/common';

import type { Server } from '../server';
import { brandedPage, buttonStyle } from './branded-page';

/** The mailed link lands here and is only handed on to the app, so a mail scanner spends nothing. */
export function signInRoutes(server: () => Server): Router {
  return Router().get('/link/:locale', (request, response) => {
    const locale = localeSchema.catch('en').parse(request.params.locale);
    const t = translatorFor(locale);
    response.send(
      brandedPage(
        locale,
        htmlEscape`<p><a id="app" href="${server().settings.APP_URL}link" style="${buttonStyle}">${t('signIn.link.open')}</a></p>
          <p style="color:${colors.muted}">${t('signIn.link.otherDevice')}</p>
          <script>document.getElementById('app').href += '?' + location.hash.slice(1)</script>`,
      ),
    );
  });
}

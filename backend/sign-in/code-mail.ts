import { htmlEscape } from 'escape-goat';

import type { Locale } from '@/constants/locales';
import { colors } from '@/constants/theme';
import { AppError } from '@/domain/app-error';
import { translatorFor } from '@/locales';
import { CODE_MINUTES, type CodePurpose } from '@/types/sign-in';

import { deploymentTransport } from '../deployment-mail';
import { logFailure } from '../log';
import type { Settings } from '../settings';
import { buttonStyle, brandedPage } from './branded-page';
import type { Proof } from './codes';

export interface CodeRequest {
  email: string;
  locale: Locale;
  purpose: CodePurpose;
}

export async function mailProof(
  settings: Settings,
  { email, locale, purpose }: CodeRequest,
  proof: Proof,
): Promise<void> {
  const t = translatorFor(locale);
  // In the fragment, the secret reaches no server and no request log.
  const link = `${settings.PUBLIC_API_URL}/link/${locale}#${new URLSearchParams({ email, purpose, secret: proof.linkSecret })}`;
  const code = proof.code.replace(/^\d{4}/, '$& ');
  const subject = t(`signIn.mail.${purpose}.subject`);
  const intro = t(`signIn.mail.${purpose}.intro`);
  const orCode = t('signIn.mail.orCode');
  const validity = t('signIn.mail.validity', { minutes: CODE_MINUTES });

  try {
    await deploymentTransport(settings).sendMail({
      from: { name: 'Dayward', address: settings.MAIL_FROM },
      to: { name: '', address: email },
      subject,
      headers: { 'Auto-Submitted': 'auto-generated' },
      text: [intro, link, orCode, code, validity].join('\n\n'),
      html: brandedPage(
        locale,
        htmlEscape`<p>${intro}</p>
          <p><a href="${link}" style="${buttonStyle}">${t('signIn.link.open')}</a></p>
          <p>${orCode}</p>
          <p style="font-size:28px;font-weight:700;letter-spacing:2px">${code}</p>
          <p style="color:${colors.muted};font-size:13px">${validity}</p>`,
      ),
    });
  } catch (error) {
    logFailure('sign-in mail', error);
    throw new AppError('signIn.errors.mailFailed');
  }
}

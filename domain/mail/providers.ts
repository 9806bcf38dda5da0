import type { MailProvider, MailServer } from '@/types/mail-login';

import { domainOf } from './private-domains';

const imap = (host: string): MailServer => ({ host, port: 993, security: 'tls' });
const smtps = (host: string): MailServer => ({ host, port: 465, security: 'tls' });
const submission = (host: string): MailServer => ({ host, port: 587, security: 'starttls' });

function known(
  name: string,
  domains: string,
  imapHost: string,
  smtp: MailServer,
  password: MailProvider['password'] = 'usual',
): MailProvider {
  const servers = { imap: imap(imapHost), smtp };
  return { id: imapHost, name, domains: domains.split(' '), ...servers, password, hasOAuth: false };
}

const gmail = known(
  'Gmail',
  'gmail.com googlemail.com',
  'imap.gmail.com',
  smtps('smtp.gmail.com'),
  'app',
);
const outlook = known(
  'Outlook',
  'outlook.com outlook.fr outlook.de hotmail.com hotmail.fr hotmail.de hotmail.co.uk live.com live.fr live.de msn.com',
  'outlook.office365.com',
  submission('smtp-mail.outlook.com'),
  'none',
);
const zoho = known('Zoho Mail', 'zoho.com zohomail.com', 'imap.zoho.com', smtps('smtp.zoho.com'));

const knownProviders: MailProvider[] = [
  gmail,
  outlook,
  zoho,
  known(
    'iCloud',
    'icloud.com me.com mac.com',
    'imap.mail.me.com',
    submission('smtp.mail.me.com'),
    'app',
  ),
  known(
    'Yahoo Mail',
    'yahoo.com yahoo.fr yahoo.de yahoo.co.uk ymail.com',
    'imap.mail.yahoo.com',
    smtps('smtp.mail.yahoo.com'),
    'app',
  ),
  known('AOL', 'aol.com aol.de aol.fr', 'imap.aol.com', smtps('smtp.aol.com'), 'app'),
  known(
    'Fastmail',
    'fastmail.com fastmail.fm',
    'imap.fastmail.com',
    smtps('smtp.fastmail.com'),
    'app',
  ),
  known('GMX', 'gmx.de gmx.net gmx.at gmx.ch', 'imap.gmx.net', smtps('mail.gmx.net')),
  known('GMX', 'gmx.com gmx.fr', 'imap.gmx.com', smtps('mail.gmx.com')),
  known('WEB.DE', 'web.de', 'imap.web.de', submission('smtp.web.de')),
  known('Telekom', 't-online.de', 'secureimap.t-online.de', smtps('securesmtp.t-online.de'), 'app'),
  known('Posteo', 'posteo.de posteo.net', 'posteo.de', smtps('posteo.de')),
  known('mailbox.org', 'mailbox.org', 'imap.mailbox.org', smtps('smtp.mailbox.org')),
  known('Orange', 'orange.fr wanadoo.fr', 'imap.orange.fr', smtps('smtp.orange.fr'), 'app'),
  known('Free', 'free.fr', 'imap.free.fr', smtps('smtp.free.fr')),
  known('La Poste', 'laposte.net', 'imap.laposte.net', smtps('smtp.laposte.net')),
  known('Bluewin', 'bluewin.ch', 'imaps.bluewin.ch', smtps('smtpauths.bluewin.ch')),
  known('Infomaniak', 'ik.me etik.com', 'mail.infomaniak.com', smtps('mail.infomaniak.com')),
];

/** The providers in the server's settings come before the well-known ones. */
export function providerOfAddress(
  address: string,
  listed: MailProvider[],
): MailProvider | undefined {
  const domain = domainOf(address.trim());
  return [...listed, ...knownProviders].find(({ domains }) => domains.includes(domain));
}

/** Recognises a company's own domain too, once its server has been typed. */
export function providerOfServer({ host }: Pick<MailServer, 'host'>): MailProvider | undefined {
  return knownProviders.find((provider) => provider.imap.host === host);
}

export function usualServers(address: string): Pick<MailProvider, 'imap' | 'smtp'> {
  const domain = domainOf(address.trim());
  return { imap: imap(`imap.${domain}`), smtp: smtps(`smtp.${domain}`) };
}

/** These servers put what they send into Sent themselves, sometimes only after a while. */
export function filesSentItself({ host }: MailServer): boolean {
  return [gmail.smtp.host, outlook.smtp.host, zoho.smtp.host, 'smtp.office365.com'].includes(host);
}

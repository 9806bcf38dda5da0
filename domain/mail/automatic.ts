import type { AutomaticKind } from '@/types/message';

/** The headers that `automaticKindOf` looks at. */
export const automaticHeaders = [
  'auto-submitted',
  'content-type',
  'list-id',
  'list-unsubscribe',
  'precedence',
  'return-path',
  'x-auto-response-suppress',
  'x-autoreply',
  'x-autorespond',
  'x-failed-recipients',
] as const;

interface Envelope {
  fromEmail: string;
  subject: string;
  header: (name: (typeof automaticHeaders)[number]) => string;
}

const MAIL_SYSTEM = /^(mailer-daemon|mail-daemon|postmaster)\b/;
const NO_REPLY =
  /(^|[-_.+])(no[-_.]?reply|do[-_.]?not[-_.]?reply|ne[-_.]?pas[-_.]?repondre|keine[-_.]?antwort|notifications?)([-_.+][^@]{0,64})?@/;
const NEWSLETTER_SENDER = /^(newsletters?|infolettre)@/;
const BOUNCE_SUBJECT = /^(undeliverable|returned mail|non remis|unzustellbar)\s*:/i;
const AUTO_REPLY_SUBJECT =
  /^(auto(matic)?[- ]?(reply|response?)|out of (the )?office( auto-?reply)?|réponse automatique|absence du bureau|automatische antwort|abwesenheitsnotiz|abwesend(?=:))\s*(:|$)/i;

/** Which kind of program wrote the mail, or null when a person did. */
export function automaticKindOf({ fromEmail, subject, header }: Envelope): AutomaticKind | null {
  const autoSubmitted = header('auto-submitted').toLowerCase();
  const precedence = header('precedence').toLowerCase();
  const contentType = header('content-type').toLowerCase();

  if (
    MAIL_SYSTEM.test(fromEmail) ||
    BOUNCE_SUBJECT.test(subject) ||
    header('x-failed-recipients') ||
    contentType.includes('delivery-status')
  )
    return 'bounce';
  if (
    autoSubmitted.startsWith('auto-replied') ||
    precedence === 'auto_reply' ||
    header('x-autoreply') ||
    header('x-autorespond') ||
    AUTO_REPLY_SUBJECT.test(subject)
  )
    return 'autoReply';
  if (
    header('list-id') ||
    header('list-unsubscribe') ||
    /^(bulk|list|junk)$/.test(precedence) ||
    NEWSLETTER_SENDER.test(fromEmail)
  )
    return 'newsletter';
  if (
    autoSubmitted.startsWith('auto') ||
    contentType.startsWith('multipart/report') ||
    /^text\/calendar.*method="?reply/.test(contentType) ||
    // Exchange marks its own mail so. Other values are on what people send to its groups.
    header('x-auto-response-suppress') === 'All' ||
    header('return-path') === '<>' ||
    NO_REPLY.test(fromEmail)
  )
    return 'notification';
  return null;
}

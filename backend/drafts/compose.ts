import { AppError } from '@/domain/app-error';
import { oneLine } from '@/domain/one-line';
import { templateWording, type Manner, type Wording } from '@/domain/drafts/template';
import { formatterFor } from '@/domain/format';
import { isPrivateAddress, mayReachModel } from '@/domain/mail/private-domains';
import { draftLimits, type Draft, type DraftRequest } from '@/types/draft';
import type { Message } from '@/types/message';
import type { NewRecord } from '@/types/records';

import { factsForPrompt } from '../facts/for-prompt';
import { askModel } from '../model/client';
import { isWithheld } from '../model/private-mail';
import type { UserScope } from '../records/user-scope';
import { mannerWith } from './manner';
import { occasionOf, type Occasion } from './occasion';
import { senderFor } from './sender';
import { withSignature } from './signature';
import { draftTask } from './tasks';

const EARLIER_MAILS = 5;
const CHARACTERS_PER_MAIL = 3_000;

/** The newest mail of the thread or, without one, with the person. */
async function recentMail(user: UserScope, { parent, toEmail }: Occasion): Promise<Message[]> {
  if (!parent && !toEmail) return [];
  return user.list('messages', (all) =>
    (parent
      ? all.where('threadId', '==', parent.threadId)
      : all.where('people', 'array-contains', toEmail)
    )
      .orderBy('receivedAt', 'desc')
      .limit(EARLIER_MAILS),
  );
}

/** Null when the model fails, or may not see this correspondence. */
async function modelWording(
  user: UserScope,
  { why, contact, toName, toEmail }: Occasion,
  manner: Manner,
  earlier: Message[],
  { source, about: wish = '' }: DraftRequest,
): Promise<Wording | null> {
  const { profile } = user;
  if (isPrivateAddress(toEmail, profile) || (await isWithheld(user, source))) return null;
  const { longDate } = formatterFor(manner.language, profile.timezone);
  const task = draftTask({
    ...manner,
    purpose: why.kind,
    topic: why.about,
    wish,
    date: why.at === null ? null : longDate(why.at),
    today: longDate(user.server.now()),
    senderName: profile.name,
    recipientName: toName,
    earlierMail: earlier
      .filter((mail) => mayReachModel(mail, profile))
      .map(({ folder, subject, text }) => ({
        from: folder === 'sent' ? ('sender' as const) : ('other' as const),
        subject,
        text: text.slice(0, CHARACTERS_PER_MAIL),
      }))
      .reverse(),
    facts: await factsForPrompt(user, contact ? [contact.id] : []),
  });
  return askModel(user, task).catch((error: unknown) => {
    if (error instanceof AppError) return null;
    throw error;
  });
}

function threadOf(parent: Message, recent: Message[]): Draft['thread'] {
  return {
    id: parent.threadId,
    inReplyTo: parent.headerId,
    references: parent.headerId ? [...parent.references, parent.headerId] : parent.references,
    latestAt: recent[0]?.receivedAt ?? parent.receivedAt,
  };
}

function replySubject({ subject }: Message): string {
  return `Re: ${subject.replace(/^(?:(?:re|aw|rép)\s?:\s*)+/i, '')}`;
}

/** A whole draft, not yet stored. */
export async function composeDraft(
  user: UserScope,
  request: DraftRequest,
): Promise<NewRecord<'drafts'>> {
  const occasion = await occasionOf(user, request);
  const { contact, parent, ...addressed } = occasion;
  const recent = await recentMail(user, occasion);
  const before = recent.filter(
    (mail) => !mail.automatic && mail.receivedAt < (parent?.receivedAt ?? Infinity),
  );
  const earlier = parent ? [parent, ...before] : before;
  const manner = mannerWith(
    contact,
    earlier.map(({ text }) => text),
    user.profile.locale,
  );
  const [{ accountId, fromEmail }, worded] = await Promise.all([
    senderFor(user, earlier[0]?.accountId),
    modelWording(user, occasion, manner, earlier, request),
  ]);
  const { subject, body } = worded ?? templateWording(occasion.why, occasion.toName, manner);
  return {
    ...addressed,
    contactId: contact?.id ?? null,
    accountId,
    fromEmail,
    subject: oneLine(parent ? replySubject(parent) : subject).slice(0, draftLimits.subject),
    body: withSignature(body, user.profile),
    language: manner.language,
    reason: request.reason,
    source: request.source,
    thread: parent && threadOf(parent, recent),
    fromTemplate: !worded,
    createdAt: user.server.now(),
  };
}

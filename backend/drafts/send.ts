import { createTransport } from 'nodemailer';

import { AppError } from '@/domain/app-error';
import { isClosed } from '@/domain/drafts/approval';
import { oneLine } from '@/domain/one-line';
import { domainOf } from '@/domain/mail/private-domains';
import type { Draft } from '@/types/draft';

import { recordInteractions } from '../contacts/interactions';
import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import { logFailure } from '../log';
import type { UserScope } from '../records/user-scope';
import { deliver, type Outcome } from './deliver';
import { senderFor, type Sender } from './sender';

function claim(user: UserScope, id: string): Promise<Draft> {
  return inTurn(`${user.uid}/drafts/${id}`, () =>
    user.transact(async (transaction) => {
      const draft = await transaction.require('drafts', id);
      if (draft.status !== 'approved') throw new AppError('drafts.errors.notApproved');
      transaction.update('drafts', id, { status: 'sending' });
      return draft;
    }),
  );
}

/** The same text keeps its Message-ID, so that mailboxes can drop a second copy after Retry. */
function headerIdOf({ userId, id, fromEmail, toEmail, cc, subject, body }: Draft): string {
  return `<${derivedId(userId, id, toEmail, ...cc, subject, body)}@${domainOf(fromEmail)}>`;
}

async function bytesOf(user: UserScope, draft: Draft, { replyTo }: Sender): Promise<Buffer> {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const { message } = await composer.sendMail({
    from: { name: oneLine(user.profile.name), address: draft.fromEmail },
    replyTo,
    to: draft.toEmail,
    cc: draft.cc,
    subject: oneLine(draft.subject),
    text: draft.body,
    date: new Date(user.server.now()),
    messageId: headerIdOf(draft),
    inReplyTo: draft.thread?.inReplyTo ?? undefined,
    references: draft.thread?.references,
  });
  return message as Buffer;
}

function reachedRecipient({ toEmail }: Draft, outcome: Outcome): boolean {
  return (
    outcome.status === 'sent' &&
    !outcome.refused.some((address) => address.toLowerCase() === toEmail.toLowerCase())
  );
}

function settle(user: UserScope, draft: Draft, outcome: Outcome): Promise<void> {
  return user.transact(async (transaction) => {
    // A worker that was given up for dead must not undo what the user has decided since.
    const current = await transaction.require('drafts', draft.id);
    if (current.approvals !== draft.approvals || isClosed(current)) return;
    if (draft.source?.collection === 'commitments' && reachedRecipient(draft, outcome)) {
      const commitment = await transaction.get('commitments', draft.source.id);
      if (commitment?.status === 'open')
        transaction.update('commitments', commitment.id, { status: 'chased' });
    }
    transaction.update('drafts', draft.id, outcome);
  });
}

/** Sends an approved draft and refuses any other. Of callers at the same time, one sends. */
export async function sendDraft(user: UserScope, id: string): Promise<Outcome> {
  const draft = await claim(user, id);
  const sender = await senderFor(user, draft.accountId);
  const raw = await bytesOf(user, draft, sender);
  const envelope = { from: draft.fromEmail, to: [draft.toEmail, ...draft.cc] };
  const outcome: Outcome =
    sender.fromEmail === draft.fromEmail
      ? await deliver(sender, { envelope, raw })
      : { status: 'failed', error: 'drafts.errors.interrupted', serverReply: '' };
  await settle(user, draft, outcome);

  if (outcome.status === 'sent') {
    const { contactId } = draft;
    // The mail has gone, so nothing that fails from here on may look like a failed send.
    await Promise.all(
      [
        sender.keepCopy?.(raw, headerIdOf(draft)),
        contactId && reachedRecipient(draft, outcome)
          ? recordInteractions(user, [{ contactId, at: user.server.now() }])
          : undefined,
      ].map((step) => step?.catch((error: unknown) => logFailure('filing a sent draft', error))),
    );
  }
  return outcome;
}

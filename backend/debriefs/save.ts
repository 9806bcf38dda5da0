import { AppError } from '@/domain/app-error';
import { formatterFor } from '@/domain/format';
import type { Debrief, Findings } from '@/types/debrief';
import type { Meeting } from '@/types/meeting';

import { recordInteractions } from '../contacts/interactions';
import { prepareDraft } from '../drafts/prepare';
import { learnFacts } from '../facts/learn';
import { derivedId } from '../keys';
import type { RecordTransaction } from '../records/transaction';
import type { UserScope } from '../records/user-scope';

type Saved = Debrief['saved'];

function draftFollowUps(
  user: UserScope,
  debriefId: string,
  { followUps }: Findings,
): Promise<Saved> {
  return Promise.all(
    followUps.map(async ({ contactId, text }) => {
      if (!contactId) throw new AppError('debrief.errors.noRecipient');
      const id = await prepareDraft(user, {
        id: derivedId(debriefId, 'followUp', contactId, text),
        reason: 'followup',
        source: { collection: 'debriefs', id: debriefId },
        contactId,
        about: text,
      });
      return { text, source: { collection: 'drafts', id } };
    }),
  );
}

function putCommitments(
  transaction: RecordTransaction,
  debriefId: string,
  { commitments }: Findings,
  createdAt: number,
): Saved {
  return commitments.map((commitment, index) => {
    const id = derivedId(debriefId, 'commitment', index);
    const origin = { sourceType: 'debrief', sourceId: debriefId, createdAt } as const;
    transaction.put('commitments', id, { ...commitment, ...origin });
    return { text: commitment.text, source: { collection: 'commitments', id } };
  });
}

function putNote(
  user: UserScope,
  transaction: RecordTransaction,
  debrief: Debrief,
  meeting: Meeting | null,
  { notes }: Findings,
): Saved {
  if (notes.length === 0) return [];
  const now = user.server.now();
  const id = derivedId(debrief.id, 'note');
  const format = formatterFor(user.profile.locale, user.profile.timezone);
  const date = format.shortDate(meeting?.startAt ?? debrief.writtenAt, now);
  const title = `${meeting?.title.slice(0, 170) || user.t('debrief.title')} · ${date}`;
  const body = notes.map(({ text }) => text).join('\n');
  transaction.put('notes', id, { kind: 'memo', title, body, updatedAt: now });
  return [{ text: title, source: { collection: 'notes', id } }];
}

/** Saves what the user ticked, once. Every step before the last can safely be repeated. */
export async function saveDebrief(user: UserScope, id: string, chosen: Findings): Promise<void> {
  const debrief = await user.require('debriefs', id);
  if (debrief.savedAt !== null) return;
  const { meetingId, contactIds, writtenAt } = debrief;
  const held = meetingId ? await user.get('meetings', meetingId) : null;
  const at = Math.min(held?.startAt ?? writtenAt, user.server.now());
  const attendeeIds = [...contactIds, ...(held?.attendeeContactIds ?? [])];
  const facts = chosen.facts.map(({ text, contactId, ...rest }) => ({
    statement: text,
    subjectContactId: contactId,
    ...rest,
  }));

  const drafts = await draftFollowUps(user, id, chosen);
  await learnFacts(user, facts, { collection: 'debriefs', id });
  await recordInteractions(
    user,
    attendeeIds.map((contactId) => ({ contactId, at })),
  );
  await user.transact(async (transaction) => {
    if ((await transaction.require('debriefs', id)).savedAt !== null) return;
    const meeting = held && (await transaction.get('meetings', held.id));
    const savedAt = user.server.now();
    const notes = putNote(user, transaction, debrief, meeting, chosen);
    const saved = [...notes, ...putCommitments(transaction, id, chosen, savedAt), ...drafts];
    transaction.update('debriefs', id, { savedAt, saved });
    if (!meeting) return;
    const debriefNoteId = notes[0]?.source.id ?? meeting.debriefNoteId;
    transaction.update('meetings', meeting.id, { debriefId: id, debriefNoteId });
  });
}

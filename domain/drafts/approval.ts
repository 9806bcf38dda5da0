import type { z } from 'zod';

import { draftSchema, undecidedStatuses, type Draft } from '@/types/draft';

import { AppError } from '../app-error';

/** What the user saw when they approved. */
export const shownDraftSchema = draftSchema.pick({
  fromEmail: true,
  toEmail: true,
  cc: true,
  subject: true,
  body: true,
  approvals: true,
});
export type ShownDraft = z.infer<typeof shownDraftSchema>;

const ATOM = '[^\\s\\p{Cc}@<>()[\\],;:"\\\\.]+';
/** One bare address. Letters of any script pass; whatever could start another does not. */
const ADDRESS = new RegExp(`^${ATOM}(?:\\.${ATOM})*@${ATOM}(?:\\.${ATOM})+$`, 'u');

export function isAddress(text: string): boolean {
  return text.length <= 254 && ADDRESS.test(text);
}

/** Reads recipients as they are typed or pasted: "Ana <ana@example.org>; bo@example.org". */
export function readAddresses(typed: string): string[] {
  return typed
    .replace(/(?<=^|[\s,;])(?:"[^"]*"|[^,;<>"@])*<([^<>]*)>/g, ',$1,')
    .split(/[\s,;]+/)
    .filter(Boolean);
}

export function isUndecided({ status }: Pick<Draft, 'status'>): boolean {
  return undecidedStatuses.some((undecided) => undecided === status);
}

export function isClosed(draft: Pick<Draft, 'status'> | null): boolean {
  return draft?.status === 'sent' || draft?.status === 'rejected';
}

export function mayHaveBeenSent({ status, error }: Pick<Draft, 'status' | 'error'>): boolean {
  return status === 'failed' && error === 'drafts.errors.maybeSent';
}

/** Throws unless the draft is undecided, exactly as it was shown, and fit to send. */
export function checkApproval(draft: Draft, shown: ShownDraft): void {
  if (!isUndecided(draft)) throw new AppError('drafts.errors.decided');
  const [stored, seen] = [draft, shown].map((one) => JSON.stringify(shownDraftSchema.parse(one)));
  if (stored !== seen) throw new AppError('drafts.errors.changed');
  if (!draft.toEmail) throw new AppError('drafts.errors.noRecipient');
  const address = [draft.toEmail, ...draft.cc].find((recipient) => !isAddress(recipient));
  if (address !== undefined) throw new AppError('drafts.errors.badAddress', { address });
  if (!draft.body.trim()) throw new AppError('drafts.errors.empty');
}

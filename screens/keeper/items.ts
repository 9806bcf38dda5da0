import { commitmentGroups, groupCommitments, type CommitmentGroup } from '@/domain/commitments';
import { isClosed } from '@/domain/drafts/approval';
import type { Commitment } from '@/types/commitment';
import type { Draft } from '@/types/draft';
import type { Suggestion } from '@/types/suggestion';

export type Group = CommitmentGroup | 'suggestions' | 'undecided' | 'decided';

export type Item =
  | { type: 'label'; id: Group }
  | { type: 'fold'; id: Group; count: number; isUnfolded: boolean }
  | { type: 'commitment'; id: string; commitment: Commitment }
  | { type: 'suggestion'; id: string; suggestion: Suggestion }
  | { type: 'draft'; id: string; draft: Draft };

const FOLDED: Group[] = ['suggestions', 'snoozed', 'closed'];

function section(id: Group, rows: Item[], unfolded: readonly Group[] = []): Item[] {
  if (rows.length === 0) return [];
  if (!FOLDED.includes(id)) return [{ type: 'label', id }, ...rows];
  const isUnfolded = unfolded.includes(id);
  return [{ type: 'fold', id, count: rows.length, isUnfolded }, ...(isUnfolded ? rows : [])];
}

/** One suggestion shows, so that a first sync does not bury what is due. `firstId` picks it. */
export function suggestionItems(
  suggestions: readonly Suggestion[],
  unfolded: readonly Group[],
  firstId?: string,
): Item[] {
  const rows = [...suggestions]
    .sort(
      (a, b) => Number(b.id === firstId) - Number(a.id === firstId) || b.createdAt - a.createdAt,
    )
    .map((suggestion): Item => ({ type: 'suggestion', id: suggestion.id, suggestion }));
  return [...rows.slice(0, 1), ...section('suggestions', rows.slice(1), unfolded)];
}

export function commitmentItems(
  commitments: readonly Commitment[],
  unfolded: readonly Group[],
  now: number,
  zone: string,
): Item[] {
  const groups = groupCommitments(commitments, now, zone);
  const row = (commitment: Commitment): Item => ({
    type: 'commitment',
    id: commitment.id,
    commitment,
  });
  return commitmentGroups.flatMap((group) => section(group, groups[group].map(row), unfolded));
}

export function draftItems(drafts: readonly Draft[]): Item[] {
  const newestFirst = [...drafts].sort(
    (a, b) => (b.decidedAt ?? b.createdAt) - (a.decidedAt ?? a.createdAt),
  );
  const row = (draft: Draft): Item => ({ type: 'draft', id: draft.id, draft });
  return [
    ...section('undecided', newestFirst.filter((draft) => !isClosed(draft)).map(row)),
    ...section('decided', newestFirst.filter(isClosed).map(row)),
  ];
}

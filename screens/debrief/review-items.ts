import type { Findings } from '@/types/debrief';

const findingKinds = ['commitments', 'followUps', 'notes', 'facts'] as const;
type Kind = (typeof findingKinds)[number];

/** One thing that was found, as the user ticks and edits it. */
export type ReviewItem = {
  [Name in Kind]: Findings[Name][number] & { kind: Name; key: string; ticked: boolean };
}[Kind];

export function reviewItemsOf(findings: Findings): ReviewItem[] {
  return findingKinds.flatMap((kind) =>
    findings[kind].map((finding, index) => {
      const item = { ...finding, kind, key: `${kind} ${index}` } as ReviewItem;
      return { ...item, ticked: !lacksRecipient(item) };
    }),
  );
}

export function lacksRecipient(item: ReviewItem): boolean {
  return item.kind === 'followUps' && item.contactId === null;
}

export function tickedFindings(items: ReviewItem[]): Findings {
  const ticked = items.filter((item) => item.ticked);
  return {
    commitments: ticked.filter((item) => item.kind === 'commitments'),
    followUps: ticked.filter((item) => item.kind === 'followUps'),
    notes: ticked.filter((item) => item.kind === 'notes'),
    facts: ticked.filter((item) => item.kind === 'facts'),
  };
}

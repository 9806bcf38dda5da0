import { useMemo } from 'react';

import { useRecords } from '@/hooks/use-records';
import type { ContactProposal } from '@/types/contact-proposal';

/** Proposals of people who have not become contacts some other way, the most frequent first. */
export function useOpenProposals(): ContactProposal[] {
  const proposals = useRecords('contactProposals');
  const contacts = useRecords('contacts');
  return useMemo(() => {
    const open = new Map(
      proposals.filter(({ status }) => status === 'open').map((one) => [one.email, one]),
    );
    if (open.size === 0) return [];
    for (const { emails } of contacts) for (const email of emails) open.delete(email);
    return [...open.values()].sort(
      (a, b) => b.daysInTouch - a.daysInTouch || b.lastInteractionAt - a.lastInteractionAt,
    );
  }, [proposals, contacts]);
}

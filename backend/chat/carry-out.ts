import type { Proposal } from '@/types/chat-action';
import type { SourceRef } from '@/types/common';

import { recordInteractions } from '../contacts/interactions';
import { prepareDraft } from '../drafts/prepare';
import { addFeed } from '../feeds/add';
import type { UserScope } from '../records/user-scope';
import { runScenario } from '../scenarios/run';

/** A record that it makes gets `id`, so that a repeat after a crash makes no second one. */
export async function carryOut(
  user: UserScope,
  proposal: Proposal,
  { id, messageId }: { id: string; messageId: string },
): Promise<SourceRef> {
  const now = user.server.now();
  switch (proposal.kind) {
    case 'createCommitment':
      await user.put('commitments', id, {
        ...proposal,
        sourceType: 'chat',
        sourceId: messageId,
        createdAt: now,
      });
      return { collection: 'commitments', id };

    case 'completeCommitment': {
      const commitment = await user.require('commitments', proposal.commitmentId);
      await user.update('commitments', commitment.id, {
        status: 'done',
        doneAt: commitment.doneAt ?? now,
      });
      return { collection: 'commitments', id: commitment.id };
    }

    case 'draftMail': {
      const { reason, source, contactId, about } = proposal;
      // Given no id, this finds a chase that is waiting already instead of writing a second.
      const draftId = await prepareDraft(user, {
        reason,
        source,
        contactId,
        about: about || undefined,
      });
      return { collection: 'drafts', id: draftId };
    }

    case 'logContact': {
      const { contactId, personName } = proposal;
      if (contactId) {
        await user.require('contacts', contactId);
        await recordInteractions(user, [{ contactId, at: now }]);
      } else await user.put('contacts', id, { name: personName, lastInteractionAt: now });
      return { collection: 'contacts', id: contactId ?? id };
    }

    case 'addFeed': {
      const { url, keywords } = proposal;
      const feedId = await addFeed(user, {
        sourceType: url ? 'rss' : 'currentEvents',
        url,
        keywords,
      });
      return { collection: 'feeds', id: feedId };
    }

    case 'runScenario':
      await runScenario(user, id, proposal);
      return { collection: 'scenarios', id };

    case 'saveMemo':
      await user.put('notes', id, { ...proposal, kind: 'memo', updatedAt: now });
      return { collection: 'notes', id };
  }
}

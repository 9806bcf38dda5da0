import { chunk } from '@/domain/lists';

import type { UserScope } from '../records/user-scope';
import { contactsByEmail } from './lookup';

const PROPOSALS_PER_TRANSACTION = 200;

/** Makes contacts of the accepted proposals. Neither they nor the dismissed are proposed again. */
export async function decideProposals(
  user: UserScope,
  { accept, dismiss }: { accept: string[]; dismiss: string[] },
): Promise<void> {
  const accepted = new Set(accept);
  const proposals = await user.getMany('contactProposals', [...accept, ...dismiss]);
  const known = await contactsByEmail(
    user,
    proposals.map(({ email }) => email),
  );

  for (const some of chunk(proposals, PROPOSALS_PER_TRANSACTION)) {
    await user.transact(async (transaction) => {
      const current = await transaction.getMany(
        'contactProposals',
        some.map(({ id }) => id),
      );
      for (const { id, email, status, name, cadenceDays, lastInteractionAt } of current) {
        if (status !== 'open') continue;
        transaction.update('contactProposals', id, {
          status: accepted.has(id) ? 'accepted' : 'dismissed',
        });
        if (accepted.has(id) && !known.has(email))
          transaction.put('contacts', id, {
            name,
            emails: [email],
            cadenceDays,
            lastInteractionAt,
          });
      }
    });
  }
}

import { prepareDraft } from '@/backend/drafts/prepare';
import type { UserScope } from '@/backend/records/user-scope';
import { DAY } from '@/constants/time';
import { addLocalDays, endOfLocalDay } from '@/domain/local-time';

import { people } from '../people';

const { amira, jonas, priya, sofia, marc, tom } = people;

const commitments = [
  ['board-pack', 'owe', jonas, 'Send the board pack', -2],
  ['offsite-deck', 'owe', amira, 'Share the Lisbon offsite deck', 1],
  ['auditors', 'owe', priya, 'Introduce Priya to the auditors', 2],
  ['reference', 'owe', tom, 'Write a reference for Tom', 12],
  ['signed-budget', 'owed', amira, 'Send the signed budget', -1],
  ['lease', 'owed', marc, 'Review the office lease', 4],
  ['venues', 'owed', sofia, 'Suggest venues for the offsite', 9],
] as const;

export async function addSample(user: UserScope): Promise<void> {
  await user.writeEach(commitments, (transaction, [id, direction, person, text, days]) =>
    transaction.put('commitments', id, {
      direction,
      text,
      contactId: person.id,
      dueAt: endOfLocalDay(addLocalDays(user.today(), days), user.profile.timezone),
      createdAt: user.server.now() - 6 * DAY,
    }),
  );
  const chase = await prepareDraft(user, {
    reason: 'chase',
    source: { collection: 'commitments', id: 'signed-budget' },
  });
  await user.update('drafts', chase, {
    subject: 'Budget 2027',
    body: 'Bonjour Amira,\n\nJe reviens vers vous au sujet du budget signé. Pourriez-vous me l’envoyer cette semaine ?\n\nBien à vous,\nClaire',
  });
  await prepareDraft(user, {
    reason: 'followup',
    source: { collection: 'contacts', id: sofia.id },
  });
}

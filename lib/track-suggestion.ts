import type { Suggestion } from '@/types/suggestion';

import type { Records } from './records/records';

/** Makes the commitment, and a contact if the person is none yet. Returns how to undo that. */
export function trackSuggestion(records: Records, suggestion: Suggestion): () => void {
  const { id, direction, text, dueAt, messageId, personName, personEmail } = suggestion;
  const known = records.all('contacts').find(({ emails }) => emails.includes(personEmail));
  // Both take the suggestion's id, so tracking it on two devices makes each once.
  const contactId =
    known?.id ??
    records.create('contacts', { name: personName.slice(0, 200), emails: [personEmail] }, id);
  records.create(
    'commitments',
    {
      direction,
      text,
      dueAt,
      contactId,
      sourceType: 'mail',
      sourceId: messageId,
      createdAt: Date.now(),
    },
    id,
  );
  records.update('suggestions', id, { status: 'tracked' });
  return () => {
    records.remove('commitments', id);
    if (!known) records.remove('contacts', id);
    records.update('suggestions', id, { status: 'open' });
  };
}

import { AppError } from '@/domain/app-error';
import { mergedFields } from '@/domain/contacts/merge';
import { contactSchema } from '@/types/contact';

import { putTraces, readTraces } from '../facts/traces';
import type { UserScope } from '../records/user-scope';

/** Every field that names a contact. */
const REFERENCES = [
  ['commitments', 'contactId', '=='],
  ['drafts', 'contactId', '=='],
  ['drafts', 'source.id', '=='],
  ['suggestions', 'contactId', '=='],
  ['facts', 'subjectContactId', '=='],
  ['alerts', 'subject.id', '=='],
  ['meetings', 'attendeeContactIds', 'array-contains'],
  ['debriefs', 'contactIds', 'array-contains'],
] as const;

/** Folds a duplicate into the contact that is kept, with everything that points at it. */
export function mergeContacts(user: UserScope, keptId: string, duplicateId: string): Promise<void> {
  return user.transact(async (transaction) => {
    const kept = await transaction.require('contacts', keptId);
    const duplicate = await transaction.require('contacts', duplicateId);
    const fields = mergedFields(kept, duplicate);
    if (!contactSchema.safeParse(fields).success) throw new AppError('arbiter.merge.tooMuch');

    const referring = await Promise.all(
      REFERENCES.map(([collection, field, operator]) =>
        transaction.firestore.get(
          transaction.collection(collection).where(field, operator, duplicateId),
        ),
      ),
    );
    // Without the duplicate's traces, the facts that the user deleted there would be learned again.
    const traces = await Promise.all(
      [keptId, duplicateId].map((id) => readTraces(transaction, id)),
    );
    putTraces(transaction, keptId, traces.flat());

    REFERENCES.forEach(([collection, field], index) => {
      for (const document of referring[index]?.docs ?? []) {
        const before = document.get(field) as string | string[];
        const after = Array.isArray(before)
          ? [...new Set(before.map((id) => (id === duplicateId ? keptId : id)))]
          : keptId;
        transaction.update(collection, document.id, { [field]: after });
      }
    });
    const driftAlerted = kept.driftAlerted || duplicate.driftAlerted;
    transaction.update('contacts', keptId, { ...fields, driftAlerted });
    transaction.remove('contacts', duplicateId);
  });
}

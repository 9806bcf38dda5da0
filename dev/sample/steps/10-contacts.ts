import type { UserScope } from '@/backend/records/user-scope';

import { people } from '../people';

export async function addSample(user: UserScope): Promise<void> {
  await user.writeEach(Object.values(people), (transaction, person) =>
    transaction.put('contacts', person.id, { ...person, emails: [person.email] }),
  );
}

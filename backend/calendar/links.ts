import { contactsByEmail } from '../contacts/lookup';
import { readChanges } from '../records/changes';
import type { UserScope } from '../records/user-scope';

/** Which contact each attendee is, as of the server time `cursor`. */
export interface Links {
  contactIds: [email: string, contactId: string | null][];
  cursor: number;
}

/** Looks up only the addresses that are new, or that a contact has gained or lost since `before`. */
export async function currentLinks(
  user: UserScope,
  emails: string[],
  before: Links,
): Promise<Links> {
  const changed = new Map<string | null, string[]>();
  const cursor = await readChanges(user.collection('contacts'), before.cursor, (contacts) => {
    for (const contact of contacts) changed.set(contact.id, contact.get('emails') ?? []);
  });
  const gained = new Set([...changed.values()].flat());
  const known = new Map(
    before.contactIds.filter(([email, id]) =>
      id === null ? !gained.has(email) : (changed.get(id)?.includes(email) ?? true),
    ),
  );
  const found = await contactsByEmail(
    user,
    emails.filter((email) => !known.has(email)),
  );
  return {
    contactIds: [...new Set(emails)].map((email) => [
      email,
      known.get(email) ?? found.get(email)?.id ?? null,
    ]),
    cursor: cursor ?? before.cursor,
  };
}

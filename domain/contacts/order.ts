import type { Contact } from '@/types/contact';

import { driftOf } from '../drift';
import { foldText } from '../fold-text';

const searchTexts = new WeakMap<Contact, string>();

/** It starts with the name, so it also sorts by name. A record is folded once, until it changes. */
function searchTextOf(contact: Contact): string {
  let text = searchTexts.get(contact);
  if (text === undefined) {
    text = foldText(`${contact.name}\n${contact.company}\n${contact.emails.join('\n')}`);
    searchTexts.set(contact, text);
  }
  return text;
}

/** Those whose name, company or addresses hold every word of the query, in the order given. */
export function searchContacts(contacts: readonly Contact[], query: string): readonly Contact[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return contacts;
  return contacts.filter((contact) => words.every((word) => searchTextOf(contact).includes(word)));
}

function sortedBy(contacts: readonly Contact[], rankOf: (contact: Contact) => number): Contact[] {
  return contacts
    .map((contact) => ({ contact, rank: rankOf(contact), text: searchTextOf(contact) }))
    .sort((a, b) => b.rank - a.rank || (a.text < b.text ? -1 : Number(a.text !== b.text)))
    .map(({ contact }) => contact);
}

/** Most drift first, then those in touch, the new and the muted. Ties go by name. */
export function sortByDrift(contacts: readonly Contact[], now: number): Contact[] {
  return sortedBy(contacts, (contact) => {
    if (contact.muted) return -2;
    return contact.lastInteractionAt === null ? -1 : driftOf(contact, now);
  });
}

export function sortByLastContact(contacts: readonly Contact[]): Contact[] {
  return sortedBy(contacts, ({ lastInteractionAt }) => lastInteractionAt ?? 0);
}

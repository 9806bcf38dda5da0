import { foldText } from './fold-text';

const WORD = /\p{L}{2,}/gu;

/** The contacts whose first or last name a text holds, capitalised. Those named in full come first. */
export function contactsNamedIn<Person extends { name: string }>(
  text: string,
  contacts: readonly Person[],
): Person[] {
  const capitalised = (text.normalize().match(WORD) ?? []).filter((word) => /^\p{Lu}/u.test(word));
  const words = new Set(capitalised.map(foldText));
  return contacts
    .map((contact) => {
      const names = foldText(contact.name).match(WORD) ?? [];
      return { contact, hits: names.filter((name) => words.has(name)).length };
    })
    .filter(({ hits }) => hits > 0)
    .sort((a, b) => b.hits - a.hits)
    .map(({ contact }) => contact);
}

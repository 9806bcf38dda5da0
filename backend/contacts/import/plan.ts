import { foldText } from '@/domain/fold-text';
import type { Card } from '@/types/contact';

import { derivedId } from '../../keys';

const MOST_ADDRESSES = 20;

export type Person = Card & { id: string; name: string };

export interface ImportPlan {
  added: Person[];
  /** Existing contacts for whom the file has a further address, or a company or notes they lack. */
  completed: Person[];
}

/** What a card adds to a person. It fills gaps and replaces nothing. */
export function completedBy(
  person: Person,
  card: Card,
): Pick<Card, 'emails' | 'company' | 'notes'> {
  return {
    emails: [...new Set([...person.emails, ...card.emails])].slice(0, MOST_ADDRESSES),
    company: person.company || card.company,
    notes: person.notes || card.notes,
  };
}

class People {
  private readonly byId = new Map<string, Person>();
  private readonly byEmail = new Map<string, Person>();
  private readonly byName = new Map<string, Person>();

  add(person: Person): void {
    const name = foldText(person.name);
    this.byId.set(person.id, person);
    for (const email of person.emails)
      if (!this.byEmail.has(email)) this.byEmail.set(email, person);
    this.byName.set(name, person).set(`${name}\n${foldText(person.company)}`, person);
  }

  /** A name alone is a match only where neither addresses nor companies tell two people apart. */
  find({ id, name, emails, company }: Person): Person | undefined {
    const known = emails.map((email) => this.byEmail.get(email)).find(Boolean) ?? this.byId.get(id);
    if (known) return known;
    const key = foldText(name);
    const namesake = company
      ? (this.byName.get(`${key}\n${foldText(company)}`) ?? this.byName.get(`${key}\n`))
      : this.byName.get(key);
    return emails.length === 0 || namesake?.emails.length === 0 ? namesake : undefined;
  }

  isTaken(email: string): boolean {
    return this.byEmail.has(email);
  }
}

function personOf(card: Card): Person {
  const name = (card.name ?? (card.company || card.emails[0]) ?? '').slice(0, 200);
  // Derived, so that two imports at once write the same contacts.
  const id = derivedId('contact', card.emails[0] ?? foldText(`${name}\n${card.company}`));
  return { ...card, id, name };
}

export function planImport(cards: readonly Card[], contacts: readonly Person[]): ImportPlan {
  const people = new People();
  for (const { id, name, emails, company, notes } of contacts)
    people.add({ id, name, emails, company, notes });
  const added = new Set<Person>();
  const completed = new Set<Person>();
  for (const person of cards.map(personOf).filter(({ name }) => name)) {
    const known = people.find(person);
    if (known) {
      const before = JSON.stringify(known);
      const emails = person.emails.filter((email) => !people.isTaken(email));
      Object.assign(known, completedBy(known, { ...person, emails }));
      if (!added.has(known) && JSON.stringify(known) !== before) completed.add(known);
    } else {
      added.add(person);
    }
    people.add(known ?? person);
  }
  return { added: [...added], completed: [...completed] };
}

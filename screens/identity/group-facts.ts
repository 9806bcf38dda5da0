import { foldText } from '@/domain/fold-text';
import { groupBy } from '@/domain/lists';
import type { Contact } from '@/types/contact';
import type { Fact } from '@/types/fact';

export interface Subject {
  id: string;
  name: string;
}

/** Each person followed by their facts that match: the user first, then contacts by name. */
export function groupFacts(
  facts: readonly Fact[],
  contacts: ReadonlyMap<string, Contact>,
  names: { user: string; removedContact: string },
  query: string,
): (Subject | Fact)[] {
  const wanted = foldText(query.trim());
  const byName = new Intl.Collator();
  return [...groupBy(facts, ({ subjectContactId }) => subjectContactId)]
    .map(([id, own]) => {
      const name = id === null ? names.user : (contacts.get(id)?.name ?? names.removedContact);
      return { id, name, own };
    })
    .sort((a, b) => Number(a.id !== null) - Number(b.id !== null) || byName.compare(a.name, b.name))
    .flatMap(({ id, name, own }) => {
      const matching = own
        .filter(({ statement }) => !wanted || foldText(`${name} ${statement}`).includes(wanted))
        .sort((a, b) => b.createdAt - a.createdAt || byName.compare(a.id, b.id));
      return matching.length > 0 ? [{ id: `subject ${id}`, name }, ...matching] : [];
    });
}

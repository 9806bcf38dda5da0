import { labelOf } from '@/domain/chat/labels';
import type { Citation } from '@/types/chat-message';

import { withoutPrivate } from '../model/private-mail';
import { type Found } from '../records/found';
import type { UserScope } from '../records/user-scope';
import { viewOf, type RecordView } from './record-view';

/** These bound a prompt, however large the account. */
const MOST_RECORDS = 50;
const TEXT_CHARACTERS = 600;
const ATTENDEES_NAMED = 6;
const MOST_CITATIONS = 8;

export type ShownRecord = RecordView & { id: string };

/**
 * The records that the model was shown for one question, under short ids of their own. It can cite
 * or act on these alone, so whatever it makes up resolves to nothing.
 */
export class ShownRecords {
  private readonly shown = new Map<string, { found: Found; view: ShownRecord }>();
  private readonly names = new Map<string, string>();

  constructor(
    private readonly user: UserScope,
    private readonly question: string,
  ) {}

  get views(): ShownRecord[] {
    return [...this.shown.values()].map(({ view }) => view);
  }

  readonly nameOf = (contactId: string | null): string | undefined =>
    this.names.get(contactId ?? '');

  async show(records: Found[], textCharacters = TEXT_CHARACTERS): Promise<ShownRecord[]> {
    const { user, question, nameOf } = this;
    const unnamed = records.flatMap(contactIdsOf).filter((id) => !this.names.has(id));
    for (const { id, name } of await user.getMany('contacts', unnamed)) this.names.set(id, name);

    const { timezone: zone, locale } = user.profile;
    const viewing = { now: user.server.now(), zone, locale, question, textCharacters, nameOf };
    return (await withoutPrivate(user, records)).flatMap((found) => {
      const key = `${found.collection}/${found.record.id}`;
      if (!this.shown.has(key) && this.shown.size < MOST_RECORDS) {
        const view = viewOf(found, viewing);
        if (view) this.shown.set(key, { found, view: { id: `r${this.shown.size + 1}`, ...view } });
      }
      return this.shown.get(key)?.view ?? [];
    });
  }

  resolve(id: string | null): Found | undefined {
    return [...this.shown.values()].find(({ view }) => view.id === id)?.found;
  }

  cite(ids: string[]): Citation[] {
    return [...new Set(ids)]
      .flatMap((id) => this.resolve(id) ?? [])
      .slice(0, MOST_CITATIONS)
      .map(({ collection, record }) => ({
        collection,
        id: record.id,
        label: labelOf(collection, record),
      }));
  }
}

function contactIdsOf({ collection, record }: Found): string[] {
  if (collection === 'meetings') return record.attendeeContactIds.slice(0, ATTENDEES_NAMED);
  const id =
    collection === 'facts' ? record.subjectContactId : 'contactId' in record && record.contactId;
  return id ? [id] : [];
}

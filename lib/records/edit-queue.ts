import { collectionNames, type CollectionName } from '@/constants/collections';
import type { Edit } from '@/domain/records/edits';

import type { Disk } from './disk';

const FOLDER = 'queue';

interface Entry {
  position: number;
  edit: Edit;
  refused?: true;
}

export function recordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** Unsent edits in order, one per record, and refused ones until the user has seen them. A row each. */
export class EditQueue {
  private readonly waiting = new Map<string, Entry>();
  private refused: Entry[] = [];
  private lastPosition = 0;
  /** Resolves once every edit so far is on disk, or has failed to get there. */
  saved: Promise<void> = Promise.resolve();

  constructor(
    private readonly disk: Disk,
    private readonly whenFull: { makeRoom: () => Promise<void>; giveUp: () => void },
  ) {}

  async load(): Promise<void> {
    const rows = await this.disk.read<Entry>(await this.disk.names(FOLDER));
    for (const entry of rows.filter(isWhole).sort((a, b) => a.position - b.position)) {
      if (entry.refused) this.refused.push(entry);
      else this.waiting.set(recordKey(entry.edit.collection, entry.edit.id), entry);
      this.lastPosition = entry.position;
    }
  }

  get edits(): Edit[] {
    return Array.from(this.waiting.values(), ({ edit }) => edit);
  }

  get refusedEdits(): Edit[] {
    return this.refused.map(({ edit }) => edit);
  }

  find(collection: CollectionName, id: string): Edit | undefined {
    return this.waiting.get(recordKey(collection, id))?.edit;
  }

  put(edit: Edit): void {
    const key = recordKey(edit.collection, edit.id);
    this.waiting.set(key, {
      position: this.waiting.get(key)?.position ?? ++this.lastPosition,
      edit,
    });
    this.save(() => this.waiting.get(key));
  }

  drop(edit: Edit): void {
    this.erase(this.take(edit));
  }

  refuse(edit: Edit): void {
    const entry = this.take(edit);
    if (!entry) return;
    const refused: Entry = { ...entry, refused: true };
    this.refused.push(refused);
    this.save(() => refused);
  }

  dismissRefused(edit: Edit): void {
    this.erase(this.refused.find((entry) => entry.edit === edit));
    this.refused = this.refused.filter((entry) => entry.edit !== edit);
  }

  private take({ collection, id }: Edit): Entry | undefined {
    const entry = this.waiting.get(recordKey(collection, id));
    this.waiting.delete(recordKey(collection, id));
    return entry;
  }

  /** `current` is asked again for a second try, so that an older state never replaces a newer one. */
  private save(current: () => Entry | undefined): void {
    const write = async (): Promise<void> => {
      const entry = current();
      if (entry) await this.disk.write({ [rowOf(entry)]: entry });
    };
    this.saved = write()
      .catch(() => this.whenFull.makeRoom().then(write))
      .catch(this.whenFull.giveUp);
  }

  private erase(entry: Entry | undefined): void {
    // A row that stays is sent again at the next start, which changes nothing.
    if (entry) this.disk.remove([rowOf(entry)]).catch(() => undefined);
  }
}

function rowOf({ position }: Entry): string {
  return `${FOLDER}/${position}`;
}

function isWhole(row: Partial<Entry> | undefined): row is Entry {
  return row?.edit !== undefined && collectionNames.includes(row.edit.collection);
}

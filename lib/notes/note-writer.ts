import { createStore } from 'zustand/vanilla';

import { isVersionDue, withCurrentText } from '@/domain/notes/versions';
import { noteLimits, type Note, type NoteKind, type NoteVersion } from '@/types/note';
import type { RecordPatch } from '@/types/records';

import type { Records } from '../records/records';
import { OverlongText } from './overlong-text';

interface WriterState {
  isLoaded: boolean;
  /** What the editor holds in place of the body, while that is too long to sync. */
  overlong: string | null;
}

/** Saves one open note at every keystroke. A new note exists from its first one. */
export class NoteWriter {
  readonly store = createStore<WriterState>(() => ({ isLoaded: false, overlong: null }));
  private readonly overlong: OverlongText;
  private lastVersionAt: number | null = null;

  constructor(
    private readonly records: Records,
    private readonly id: string,
    private readonly kind: NoteKind,
  ) {
    this.overlong = new OverlongText(records.disk, id);
  }

  async load(): Promise<void> {
    this.store.setState({ overlong: await this.overlong.read(), isLoaded: true });
  }

  setTitle(title: string): void {
    this.save({ title });
  }

  setBody(body: string): void {
    const { note } = this;
    if (body.length > noteLimits.bodyCharacters) {
      this.keepOverlong(body);
      // Without a record, no list would lead back to the text.
      if (!note) this.save({});
      return;
    }
    if (body !== (note?.body ?? '')) {
      // Another device may have edited the body while this one showed its overlong text.
      const wasHidden = this.store.getState().overlong !== null;
      const isDue = note && (wasHidden || isVersionDue(note, body, this.lastVersionAt, Date.now()));
      if (isDue || !note) this.lastVersionAt = Date.now();
      this.save({ body, versions: isDue ? withCurrentText(note) : undefined });
    }
    this.keepOverlong(null);
  }

  append(phrase: string): void {
    const body = this.store.getState().overlong ?? this.note?.body ?? '';
    this.setBody(/\S$/.test(body) ? `${body} ${phrase}` : body + phrase);
  }

  /** The text that it replaces becomes a version in turn. */
  restore({ body }: NoteVersion): void {
    if (this.note) this.save({ body, versions: withCurrentText(this.note) });
  }

  private get note(): Note | undefined {
    return this.records.get('notes', this.id);
  }

  private save(patch: RecordPatch<'notes'>): void {
    const fields = { ...patch, updatedAt: Date.now() };
    if (this.note) this.records.update('notes', this.id, fields);
    else this.records.create('notes', { ...fields, kind: this.kind }, this.id);
  }

  private keepOverlong(overlong: string | null): void {
    if (overlong === this.store.getState().overlong) return;
    this.store.setState({ overlong });
    this.overlong.write(overlong).catch(() => this.records.store.setState({ storageFull: true }));
  }
}

import { chunk, chunkByLength } from '@/domain/lists';
import { packHistory, unpackHistory, type PackedNote } from '@/domain/notes/pack-history';
import type { Note } from '@/types/note';
import type { AnyRecord } from '@/types/records';

import type { Disk } from './disk';
import type { Cursor } from './remote';

/** Under 1 MB even at three bytes a character. */
const PAGE_CHARACTERS = 200_000;
/** Parsing this many takes less than a frame, and the screen can draw before the next. */
const PAGES_PER_READ = 8;

export const COPY_FOLDER = 'copy';

export interface SyncPoint {
  cursor: Cursor;
  /** When the device last knew that it was up to date. */
  checkedAt: number;
}

interface Contents extends SyncPoint {
  pages: number;
}

/** One collection on disk, packed into pages so that a change rewrites little. */
export class DeviceCopy {
  /** What the disk holds. Records are immutable, so identity tells which have changed since. */
  private pages: AnyRecord[][] = [];

  constructor(
    private readonly disk: Disk,
    private readonly collection: string,
  ) {}

  /** Null when there is no copy or a part of it is damaged. */
  async load(): Promise<{ records: AnyRecord[]; syncPoint: SyncPoint } | null> {
    const [contents] = await this.disk.read<Contents>([this.row('contents')]);
    if (!Number.isInteger(contents?.pages) || !contents?.cursor) return null;
    const pages = await this.readPages(contents.pages).catch(() => null);
    if (!pages) return null;
    this.pages = pages;
    return {
      records: pages.flat(),
      syncPoint: { cursor: contents.cursor, checkedAt: contents.checkedAt },
    };
  }

  async save(records: ReadonlyMap<string, AnyRecord>, syncPoint: SyncPoint): Promise<void> {
    const before = this.pages;
    this.pages = repack(before, records);
    const changed = this.pages.flatMap((page, index) =>
      page === before[index] ? [] : [[this.row(index), this.packed(page)] as const],
    );
    const contents: Contents = { ...syncPoint, pages: this.pages.length };
    try {
      await this.disk.write({ ...Object.fromEntries(changed), [this.row('contents')]: contents });
    } catch {
      // Half a copy would pass for a whole one. Without its contents row it is downloaded again.
      this.forget();
      await this.disk.remove([this.row('contents')]).catch(() => undefined);
    }
  }

  /** Makes the next save write every page. */
  forget(): void {
    this.pages = [];
  }

  private async readPages(count: number): Promise<AnyRecord[][]> {
    const pages: AnyRecord[][] = [];
    const names = Array.from({ length: count }, (_, index) => this.row(index));
    for (const some of chunk(names, PAGES_PER_READ))
      for (const row of await this.disk.read(some)) pages.push(this.unpacked(row));
    return pages;
  }

  private packed(page: AnyRecord[]): AnyRecord[] {
    return this.collection === 'notes' ? (page as Note[]).map(packHistory) : page;
  }

  private unpacked(row: unknown): AnyRecord[] {
    if (!isPage(row)) throw new Error('A page of the copy is damaged');
    return this.collection === 'notes' ? (row as PackedNote[]).map(unpackHistory) : row;
  }

  private row(name: string | number): string {
    return `${COPY_FOLDER}/${this.collection}/${name}`;
  }
}

/** Keeps the pages whose records are unchanged, and pours all other records into the rest. */
function repack(before: AnyRecord[][], records: ReadonlyMap<string, AnyRecord>): AnyRecord[][] {
  const kept = before.map((page) =>
    page.length > 0 && page.every((record) => records.get(record.id) === record) ? page : null,
  );
  const hasGrown = records.size > before.reduce((count, page) => count + page.length, 0);
  if (hasGrown && kept.length > 0) kept[kept.length - 1] = null;

  const placed = new Set(kept.flat());
  const unplaced = [...records.values()].filter((record) => !placed.has(record));
  const refilled = chunkByLength(unplaced, PAGE_CHARACTERS);
  return [...kept.map((page) => page ?? refilled.shift() ?? []), ...refilled];
}

function isPage(row: unknown): row is AnyRecord[] {
  return Array.isArray(row) && row.every((record?: AnyRecord) => typeof record?.id === 'string');
}

import type { Disk } from '../records/disk';

/** Under 1 MB a row even at three bytes a character. */
const ROW = /[^]{1,200000}/g;

const FOLDER = 'overlong';

export async function overlongNoteIds(disk: Disk): Promise<string[]> {
  const rows = await disk.names(FOLDER);
  return [...new Set(rows.flatMap((row) => row.split('/')[1] ?? []))];
}

/** A note's text that is too long to sync, kept on this device until the user shortens it. */
export class OverlongText {
  private readonly folder: string;
  private rows = 0;

  constructor(
    private readonly disk: Disk,
    noteId: string,
  ) {
    this.folder = `${FOLDER}/${noteId}`;
  }

  async read(): Promise<string | null> {
    this.rows = (await this.disk.names(this.folder)).length;
    return (await this.disk.read<string>(this.rowNames(this.rows))).join('') || null;
  }

  /** Null removes it. */
  async write(text: string | null): Promise<void> {
    const pieces = text?.match(ROW) ?? [];
    const names = this.rowNames(Math.max(this.rows, pieces.length));
    this.rows = pieces.length;
    if (names.length === 0) return;
    await Promise.all([
      text && this.disk.write(Object.fromEntries(pieces.map((piece, row) => [names[row], piece]))),
      this.disk.remove(names.slice(pieces.length)),
    ]);
  }

  private rowNames(count: number): string[] {
    return Array.from({ length: count }, (_, row) => `${this.folder}/${row}`);
  }
}

import type { KeyValueStore } from '../services/storage';

const NAMESPACE = 'dayward/';
/** Raise it only with a migration: the queue must open in every later release. */
const FORMAT_VERSION = 1;

/** One user's JSON rows on the device. Reads run side by side; all else keeps the order of asking. */
export class Disk {
  private readonly prefix: string;
  private last: Promise<unknown> = Promise.resolve();
  private lastChange = this.last;
  private closed = false;

  constructor(
    private readonly storage: KeyValueStore,
    uid: string,
  ) {
    this.prefix = `${NAMESPACE}${FORMAT_VERSION}/${uid}/`;
  }

  /** A missing or damaged row gives undefined. */
  read<Value>(names: readonly string[]): Promise<(Value | undefined)[]> {
    return this.afterChanges(async () => {
      if (names.length === 0) return [];
      const rows = new Map(
        await this.storage.multiGet(names.map((name) => this.prefix + name)).catch(() => []),
      );
      return names.map((name) => parseRow<Value>(rows.get(this.prefix + name)));
    });
  }

  names(folder: string): Promise<string[]> {
    return this.afterChanges(async () => {
      const keys = await this.storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(`${this.prefix}${folder}/`))
        .map((key) => key.slice(this.prefix.length));
    });
  }

  write(rows: Record<string, unknown>): Promise<void> {
    const texts = Object.entries(rows).map(([name, value]): [string, string] => [
      this.prefix + name,
      JSON.stringify(value),
    ]);
    return this.inOrder(async () => {
      if (!this.closed) await this.storage.multiSet(texts);
    });
  }

  remove(names: readonly string[]): Promise<void> {
    return this.inOrder(async () => {
      if (!this.closed && names.length > 0)
        await this.storage.multiRemove(names.map((name) => this.prefix + name));
    });
  }

  /** Finishes what was asked for so far, and ignores every later write. */
  close(): Promise<void> {
    return this.inOrder(() => {
      this.closed = true;
    });
  }

  private inOrder<Result>(operation: () => Result | Promise<Result>): Promise<Result> {
    const result = this.last.then(operation);
    this.last = this.lastChange = result.catch(() => undefined);
    return result;
  }

  private afterChanges<Result>(read: () => Promise<Result>): Promise<Result> {
    const result = this.lastChange.then(read);
    this.last = Promise.allSettled([this.last, result]).then(() => undefined);
    return result;
  }
}

export async function wipeDisk(storage: KeyValueStore): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
  if (keys.length > 0) await storage.multiRemove(keys);
}

function parseRow<Value>(text: string | null | undefined): Value | undefined {
  try {
    return JSON.parse(text ?? '') as Value;
  } catch {
    return undefined;
  }
}

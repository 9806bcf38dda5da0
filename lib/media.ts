import { checkAttachmentSize } from '@/domain/chat/attachments';

import type { Disk } from './records/disk';
import type { MediaFile, MediaStore } from './services/media-store';

const FOLDER = 'media';

/** One user's files in the MediaStore. This is the one place that copes with there being none. */
export class Media {
  constructor(
    private readonly disk: Disk,
    private readonly store: MediaStore | undefined,
  ) {}

  get canKeep(): boolean {
    return this.store !== undefined;
  }

  /** Keeps a file under a key of the caller's choice. Returns its url, or null without a store. */
  async keep(key: string, file: MediaFile): Promise<string | null> {
    checkAttachmentSize(file.name, file.bytes.length);
    if (!this.store) return null;
    await this.remove(key);
    const url = await this.store.put(file);
    await this.disk.write({ [`${FOLDER}/${key}`]: url });
    if ((await this.urlOf(key)) === url) return url;
    // The user signed out meanwhile, and nothing of theirs may stay.
    await this.store.remove(url);
    return null;
  }

  /** An address to load the file from, or null when this device does not have it. */
  async find(key: string): Promise<string | null> {
    const url = await this.urlOf(key);
    return url && this.store ? this.store.get(url) : null;
  }

  async keys(): Promise<string[]> {
    return (await this.disk.names(FOLDER)).map((name) => name.slice(FOLDER.length + 1));
  }

  async remove(key: string): Promise<void> {
    const url = await this.urlOf(key);
    if (!url) return;
    await this.store?.remove(url);
    await this.disk.remove([`${FOLDER}/${key}`]);
  }

  async removeAll(): Promise<void> {
    await Promise.allSettled((await this.keys()).map((key) => this.remove(key)));
  }

  private async urlOf(key: string): Promise<string | undefined> {
    const [url] = await this.disk.read<string>([`${FOLDER}/${key}`]);
    return url;
  }
}

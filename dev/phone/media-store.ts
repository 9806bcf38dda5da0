import { File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

import type { MediaStore } from '@/lib/services/media-store';

const SCHEME = 'media:';

/** A url holds only the file's name, because iOS moves the app's folders at each update. */
function fileAt(url: string): File {
  return new File(Paths.cache, 'media', url.slice(SCHEME.length));
}

/** Keeps files in the app's cache area, which stays out of backups. */
export const media: MediaStore = {
  put({ name, bytes }) {
    const url = `${SCHEME}${nanoid()}${/\.\w+$/.exec(name)?.[0] ?? ''}`;
    const file = fileAt(url);
    file.create({ intermediates: true });
    file.write(bytes);
    return Promise.resolve(url);
  },
  get(url) {
    const file = fileAt(url);
    return Promise.resolve(file.exists ? file.uri : null);
  },
  remove(url) {
    const file = fileAt(url);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
};

import { del, get, set } from 'idb-keyval';
import { nanoid } from 'nanoid/non-secure';

import type { MediaStore } from '@/lib/services/media-store';

export const media: MediaStore = {
  async put({ bytes, mimeType }) {
    const url = `media:${nanoid()}`;
    await set(url, new Blob([bytes as BlobPart], { type: mimeType }));
    return url;
  },
  async get(url) {
    const blob = await get<Blob>(url);
    return blob ? URL.createObjectURL(blob) : null;
  },
  remove: (url) => del(url),
};

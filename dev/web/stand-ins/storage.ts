import { createStore, delMany, getMany, keys, promisifyRequest } from 'idb-keyval';

import type { KeyValueStore } from '@/lib/services/storage';

const inDefaultStore = createStore('keyval-store', 'keyval');

/** AsyncStorage's own browser version is localStorage, which blocks and stops at 5 MB. */
export const storage: KeyValueStore = {
  getAllKeys: () => keys<string>(inDefaultStore),
  async multiGet(names) {
    const values = await getMany<string | undefined>([...names], inDefaultStore);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
  multiSet: (rows) =>
    inDefaultStore('readwrite', (store) => {
      for (const [name, text] of rows) store.put(text, name);
      // Left to itself it commits only once the page is idle, and a tab closed before then loses it.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),
  multiRemove: (names) => delMany([...names], inDefaultStore),
};

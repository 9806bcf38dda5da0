import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@/lib/services/storage';

/** AsyncStorage's own browser version is localStorage, which blocks and stops at 5 MB. */
export const storage: KeyValueStore = {
  getAllKeys: () => keys<string>(),
  async multiGet(names) {
    const values = await getMany<string | undefined>([...names]);
    return names.map((name, index) => [name, values[index] ?? null]);
  },
  multiSet: (rows) => setMany(rows),
  multiRemove: (names) => delMany([...names]),
};

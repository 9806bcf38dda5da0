/** AsyncStorage in memory. Like a full disk, it refuses a write that would exceed `capacity` characters. */
export function createMemoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    capacity: Infinity,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key) => [key, rows.get(key) ?? null] as const),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => rows.delete(key)),
    async multiSet(written: [string, string][]) {
      const size = [...new Map([...rows, ...written]).values()].reduce(
        (sum, text) => sum + text.length,
        0,
      );
      if (size > this.capacity) throw new Error('database or disk is full');
      for (const [key, text] of written) rows.set(key, text);
    },
  };
}

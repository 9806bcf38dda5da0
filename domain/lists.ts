export function chunk<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Splits into runs whose JSON stays within `characters`. A larger item is a run of its own. */
export function chunkByLength<Item>(items: readonly Item[], characters: number): Item[][] {
  const runs: Item[][] = [];
  let room = 0;
  for (const item of items) {
    const { length } = JSON.stringify(item);
    if (length > room) {
      runs.push([]);
      room = characters;
    }
    runs.at(-1)?.push(item);
    room -= length;
  }
  return runs;
}

/** `Map.groupBy`, which neither Hermes nor Node 20 has. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

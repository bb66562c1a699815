/** Equivalent to Map.groupBy, which Node 20 lacks. Groups are in order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function getIds(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** Removes `value` from `values` if present, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((item) => item !== value) : [...values, value];
}

/** Orders ISO dates and instants newest first. Much faster than localeCompare on Hermes. */
export function compareDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? 1 : -1;
}

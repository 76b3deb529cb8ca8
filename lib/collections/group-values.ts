export function appendToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Groups the values that `getEntry` returns by their key. Hermes has no `Map.groupBy`. */
export function groupValues<Item, Key, Value>(
  items: Iterable<Item>,
  getEntry: (item: Item) => [key: Key, value: Value],
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const item of items) {
    const [key, value] = getEntry(item);
    appendToGroup(groups, key, value);
  }
  return groups;
}

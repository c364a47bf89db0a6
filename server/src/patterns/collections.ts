export function sortByDay<Entry extends { dayOffset: number }>(entries: Entry[]): Entry[] {
  return entries.toSorted((first, second) => first.dayOffset - second.dayOffset);
}

export function groupBy<Entry, Key>(
  entries: Entry[],
  getKey: (entry: Entry) => Key,
): Map<Key, Entry[]> {
  const groups = new Map<Key, Entry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

/** `[a, b, c]` gives `[[a, b], [b, c]]`. */
export function listAdjacentPairs<Entry>(entries: Entry[]): [Entry, Entry][] {
  return entries.slice(1).map((entry, index) => [entries[index] as Entry, entry]);
}

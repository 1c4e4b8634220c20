/** Groups `items` in encounter order. `Map.groupBy` is missing from Node 20. */
export function groupBy<TItem, TKey>(
  items: Iterable<TItem>,
  getKey: (item: TItem) => TKey,
): Map<TKey, TItem[]> {
  const groups = new Map<TKey, TItem[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Orders by code unit, which sorts ISO dates chronologically and is faster than `localeCompare`. */
export function compareStrings(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

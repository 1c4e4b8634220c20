/** Returns the union of two change id lists, ending with the ids of `newerIds` in their order. */
export function mergeChangeIds(olderIds: readonly string[], newerIds: readonly string[]): string[] {
  const newerIdSet = new Set(newerIds);
  return [...olderIds.filter((changeId) => !newerIdSet.has(changeId)), ...newerIds];
}

/** True when `changeIds` includes the last change of `otherIds`, or `otherIds` is empty. */
export function includesLastChange(
  changeIds: readonly string[],
  otherIds: readonly string[],
): boolean {
  const lastId = otherIds.at(-1);
  return lastId === undefined || changeIds.includes(lastId);
}

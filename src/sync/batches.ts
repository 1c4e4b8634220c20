import { MAX_SYNC_BODY_BYTES, MAX_SYNC_ITEM_COUNT } from "@utebook/domain/limits";

// One UTF-16 code unit is at most 3 bytes of UTF-8. The margin covers the rest of the request.
const MAX_BATCH_CHARACTER_COUNT = (MAX_SYNC_BODY_BYTES - 4_096) / 3;

/** Splits `items` in order into batches that fit the limits of `POST /sync`. */
export function splitIntoBatches<TItem>(items: TItem[]): TItem[][] {
  const batches: TItem[][] = [];
  let characterCount = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    const itemLength = JSON.stringify(item).length;
    characterCount += itemLength;
    if (
      batch &&
      batch.length < MAX_SYNC_ITEM_COUNT &&
      characterCount <= MAX_BATCH_CHARACTER_COUNT
    ) {
      batch.push(item);
    } else {
      batches.push([item]);
      characterCount = itemLength;
    }
  }
  return batches;
}

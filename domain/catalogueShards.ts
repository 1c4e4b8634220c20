/**
 * The catalogue's one format, in the office's database, on the wire and on the phone. A shard is
 * text with a line for each item: its tab-separated fields, in the order of `encodeItem`. The first
 * three fields are the item's key. In a list of changes, a line with only a key removes the item.
 */

export const SHARD_COUNT = 256;

/** The id of the one synced record that names the current revision and its suppliers. */
export const CATALOGUE_RECORD_ID = "catalogue";

/** No text field contains a tab or a line break. */
export interface PriceListItem {
  sku: string;
  description: string;
  /** As `normalizeBarcode` returns it. */
  barcode: string | null;
  unit: string;
  /** The price of `unitsPerPrice` units, ex GST. */
  unitPriceCents: number;
  unitsPerPrice: number;
}

export interface SupplierItem extends PriceListItem {
  supplierId: number;
}

/** The 32-bit FNV-1a hash, folded so that its high bits count too. */
function hashToShardIndex(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return ((hash ^ (hash >>> 16)) >>> 0) % SHARD_COUNT;
}

export function getBarcodeShardIndex(barcode: string): number {
  return hashToShardIndex(barcode.toLowerCase());
}

/** Identifies an item within one supplier's list, and from one list to the next. */
export function getItemIdentity(item: Pick<PriceListItem, "sku" | "description">): string {
  return item.sku || item.description;
}

function getShardIndex(supplierId: number, item: PriceListItem): number {
  return item.barcode === null
    ? hashToShardIndex(`${supplierId}\t${getItemIdentity(item)}`)
    : getBarcodeShardIndex(item.barcode);
}

export function encodeItem(supplierId: number, item: PriceListItem): string {
  const { sku, description, barcode, unit, unitPriceCents, unitsPerPrice } = item;
  return [supplierId, sku, description, barcode, unit, unitPriceCents, unitsPerPrice].join("\t");
}

export function decodeItem(line: string): SupplierItem {
  const [supplierId, sku = "", description = "", barcode, unit = "", price, unitsPerPrice] =
    line.split("\t");
  return {
    supplierId: Number(supplierId),
    sku,
    description,
    barcode: barcode || null,
    unit,
    unitPriceCents: Number(price),
    unitsPerPrice: Number(unitsPerPrice),
  };
}

export function splitLines(text: string): string[] {
  return text.split("\n").slice(0, -1);
}

/** Ends every line with a line break, so that two shards can be concatenated. */
export function joinLines(lines: string[]): string {
  return lines.length === 0 ? "" : `${lines.join("\n")}\n`;
}

/** Returns the text of each of the `SHARD_COUNT` shards of one supplier's list. */
export function createShards(supplierId: number, items: PriceListItem[]): string[] {
  const shardLines = Array.from({ length: SHARD_COUNT }, (): string[] => []);
  for (const item of items) {
    shardLines[getShardIndex(supplierId, item)]?.push(encodeItem(supplierId, item));
  }
  return shardLines.map(joinLines);
}

export function getLineKey(line: string): string {
  const descriptionIndex = line.indexOf("\t", line.indexOf("\t") + 1) + 1;
  const keyLength = line.indexOf("\t", descriptionIndex);
  return keyLength === -1 ? line : line.slice(0, keyLength);
}

function indexLines(shard: string): Map<string, string> {
  return new Map(splitLines(shard).map((line) => [getLineKey(line), line]));
}

/** Returns the changes that turn `oldShard` into `newShard`. */
export function diffShards(oldShard: string, newShard: string): string {
  const oldLines = indexLines(oldShard);
  const newLines = indexLines(newShard);
  const removedKeys = [...oldLines.keys()].filter((key) => !newLines.has(key));
  const changedEntries = [...newLines].filter(([key, line]) => oldLines.get(key) !== line);
  return joinLines([...removedKeys, ...changedEntries.map(([, line]) => line)]);
}

/** Applies `changes` in order. Applying them a second time has no further effect. */
export function applyShardChanges(shard: string, changes: string): string {
  const lines = indexLines(shard);
  for (const line of splitLines(changes)) {
    const key = getLineKey(line);
    if (key === line) {
      lines.delete(key);
    } else {
      lines.set(key, line);
    }
  }
  return joinLines([...lines.values()]);
}

import {
  applyShardChanges,
  decodeItem,
  getBarcodeShardIndex,
  SHARD_COUNT,
  splitLines,
  type SupplierItem,
} from "@utebook/domain/catalogueShards";
import { z } from "zod";

import type { CatalogueCursor, CataloguePage } from "../api/types";
import type { KeyValueStorage } from "../device/persistence";
import { Observable } from "../storage/observable";
import { ValueStore } from "../storage/valueStore";

const CURSOR_ID = "cursor";
const INITIAL_CURSOR: CatalogueCursor = { since: null, target: null, shardIndex: 0 };
const SHARDS_PER_BATCH = 16;

const cursorSchema: z.ZodType<CatalogueCursor> = z.object({
  since: z.string().nullable(),
  target: z.string().nullable(),
  shardIndex: z.int().min(0).lt(SHARD_COUNT),
});

function getShardKey(shardIndex: number): string {
  return `catalogueShard.${shardIndex}`;
}

/** The phone's copy of the suppliers' price lists. Only the cursor is kept in memory. */
export class CatalogueStore {
  readonly cursor = new Observable(INITIAL_CURSOR);
  private readonly cursorStore: ValueStore<CatalogueCursor>;

  private constructor(private readonly storage: KeyValueStorage) {
    this.cursorStore = new ValueStore({ storage, name: "catalogue", schema: cursorSchema });
  }

  static async open(storage: KeyValueStorage): Promise<CatalogueStore> {
    const store = new CatalogueStore(storage);
    store.cursor.setValue((await store.cursorStore.readValue(CURSOR_ID)) ?? INITIAL_CURSOR);
    return store;
  }

  async saveCursor(cursor: CatalogueCursor): Promise<void> {
    await this.cursorStore.writeValues([[CURSOR_ID, cursor]]);
    this.cursor.setValue(cursor);
  }

  async savePage({ isSnapshot, shards }: CataloguePage): Promise<void> {
    if (isSnapshot) {
      return this.storage.multiSet(shards.map(({ index, lines }) => [getShardKey(index), lines]));
    }
    // A small page of changes can touch every shard, so they are rewritten a few at a time.
    for (let offset = 0; offset < shards.length; offset += SHARDS_PER_BATCH) {
      const entries: [string, string][] = [];
      for (const { index, lines } of shards.slice(offset, offset + SHARDS_PER_BATCH)) {
        entries.push([getShardKey(index), applyShardChanges(await this.readShard(index), lines)]);
      }
      await this.storage.multiSet(entries);
    }
  }

  /** Returns each supplier's item for a normalised `barcode`, reading one shard. */
  async findItems(barcode: string): Promise<SupplierItem[]> {
    const lowerCaseBarcode = barcode.toLowerCase();
    return splitLines(await this.readShard(getBarcodeShardIndex(barcode)))
      .filter((line) => line.toLowerCase().includes(lowerCaseBarcode))
      .map(decodeItem)
      .filter((item) => item.barcode?.toLowerCase() === lowerCaseBarcode);
  }

  /** Maps every shard, reading a few at a time so that the app stays responsive. */
  async mapShards<TResult>(transform: (shard: string) => TResult): Promise<TResult[]> {
    const keys = Array.from({ length: SHARD_COUNT }, (_, index) => getShardKey(index));
    const results: TResult[] = [];
    for (let index = 0; index < SHARD_COUNT; index += SHARDS_PER_BATCH) {
      const entries = await this.storage.multiGet(keys.slice(index, index + SHARDS_PER_BATCH));
      results.push(...entries.map(([, shard]) => transform(shard ?? "")));
    }
    return results;
  }

  private async readShard(shardIndex: number): Promise<string> {
    const [entry] = await this.storage.multiGet([getShardKey(shardIndex)]);
    return entry?.[1] ?? "";
  }
}

import { z } from "zod";

import type { RecordChange } from "../api/types";
import type { KeyValueStorage } from "../device/persistence";
import { ValueStore } from "../storage/valueStore";
import type { BaseRecord, EntityDefinition } from "./entityDefinition";
import { splitSecureFields } from "./secureFields";

/** The office's copy of a record. A null `record` is a tombstone. */
export interface ConfirmedRecord extends Omit<RecordChange, "entity"> {
  record: BaseRecord | null;
}

// A record with the longest note is under 10 KB, which keeps a shard under 1 MB.
const RECORDS_PER_SHARD = 100;

/**
 * Checks a shard's first record only, because parsing years of records would dominate start-up.
 * Each record was parsed before it was stored, and a shard is always written whole.
 */
function createShardSchema(entity: EntityDefinition): z.ZodType<ConfirmedRecord[]> {
  const recordSchema = z.object({
    entityId: z.string(),
    changeIds: z.array(z.string()),
    isWritable: z.boolean(),
    record: entity.schema.nullable(),
  });
  return z.custom<ConfirmedRecord[]>(
    (shard) => Array.isArray(shard) && recordSchema.safeParse(shard[0]).success,
  );
}

/**
 * The confirmed records of one entity. A record stays in the shard that was being filled when it
 * arrived, so recent work shares one shard and no write has to be atomic across keys.
 */
export class ConfirmedRecords {
  private readonly store: ValueStore<ConfirmedRecord[]>;
  private readonly shards = new Map<number, Map<string, ConfirmedRecord>>();
  private readonly shardIndexes = new Map<string, number>();

  constructor(
    storage: KeyValueStorage,
    private readonly entity: EntityDefinition,
    onInvalidValue: () => Promise<void>,
  ) {
    this.store = new ValueStore({
      storage,
      name: `records.${entity.name}`,
      schema: createShardSchema(entity),
      onInvalidValue,
    });
  }

  async loadShards(): Promise<void> {
    for (const [shardId, records] of await this.store.readAllValues()) {
      const shard = new Map<string, ConfirmedRecord>();
      records.forEach((record) => shard.set(record.entityId, record));
      this.setShard(Number(shardId), shard);
    }
  }

  findRecord(entityId: string): ConfirmedRecord | undefined {
    const shardIndex = this.shardIndexes.get(entityId);
    return shardIndex === undefined ? undefined : this.shards.get(shardIndex)?.get(entityId);
  }

  listRecords(): ConfirmedRecord[] {
    return [...this.shards.values()].flatMap((shard) => [...shard.values()]);
  }

  async saveChanges(changes: RecordChange[]): Promise<void> {
    const changedShards = new Map<number, Map<string, ConfirmedRecord>>();
    const getShard = (index: number): Map<string, ConfirmedRecord> | undefined =>
      changedShards.get(index) ?? this.shards.get(index);
    let lastShardIndex = Math.max(0, ...this.shards.keys());

    for (const { entityId, changeIds, isWritable, record } of changes) {
      if ((getShard(lastShardIndex)?.size ?? 0) >= RECORDS_PER_SHARD) {
        lastShardIndex += 1;
      }
      // The index is kept even if the write fails: part of a failed batch may have been stored.
      const shardIndex = this.shardIndexes.get(entityId) ?? lastShardIndex;
      this.shardIndexes.set(entityId, shardIndex);
      const shard = changedShards.get(shardIndex) ?? new Map(this.shards.get(shardIndex));
      const parsedRecord = record === null ? null : this.parseRecord(record);
      shard.set(entityId, { entityId, changeIds, isWritable, record: parsedRecord });
      changedShards.set(shardIndex, shard);
    }

    await this.store.writeValues(
      [...changedShards].map(([index, shard]) => [String(index), [...shard.values()]]),
    );
    for (const [index, shard] of changedShards) {
      this.setShard(index, shard);
    }
  }

  private parseRecord(record: unknown): BaseRecord {
    const { schema, secureFields } = this.entity;
    return splitSecureFields(schema.parse(record), secureFields).publicRecord;
  }

  private setShard(index: number, shard: Map<string, ConfirmedRecord>): void {
    this.shards.set(index, shard);
    for (const entityId of shard.keys()) {
      this.shardIndexes.set(entityId, index);
    }
  }
}

import { z } from "zod";

import { rejectionSchema } from "../api/responses";
import type { Rejection, SyncItem } from "../api/types";
import type { KeyValueStorage } from "../device/persistence";
import { ValueStore } from "../storage/valueStore";
import {
  type BaseRecord,
  type EntityDefinition,
  getRecordKey,
  type RecordReference,
} from "./entityDefinition";

export const OUTBOX_STORE_NAME = "outbox";

export interface OutboxItem extends SyncItem {
  /** The record's whole state. A delete keeps the last state, if any, to describe itself. */
  payload: BaseRecord | null;
  /** Items are sent in ascending order. A later save of the record keeps its order. */
  order: number;
  /** Set once the office refuses the item. It is then not sent until the worker acts. */
  rejection: Rejection | null;
}

function createItemSchema(entity: EntityDefinition): z.ZodType<OutboxItem> {
  return z.object({
    entity: z.literal(entity.name),
    entityId: z.string(),
    op: z.enum(["upsert", "delete"]),
    changeIds: z.array(z.string()),
    payload: entity.schema.nullable(),
    order: z.number(),
    rejection: rejectionSchema.nullable(),
  });
}

/** The worker's unsent changes, at most one per record. Memory changes only after storage has. */
export class Outbox {
  private readonly store: ValueStore<OutboxItem>;
  private items = new Map<string, OutboxItem>();

  constructor(storage: KeyValueStorage, entities: EntityDefinition[]) {
    const schema = z.union(entities.map(createItemSchema));
    this.store = new ValueStore({ storage, name: OUTBOX_STORE_NAME, schema });
  }

  async loadItems(): Promise<void> {
    this.items = await this.store.readAllValues();
  }

  findItem(reference: RecordReference): OutboxItem | undefined {
    return this.items.get(getRecordKey(reference));
  }

  listItems(): OutboxItem[] {
    return [...this.items.values()].sort((left, right) => left.order - right.order);
  }

  async saveItems(items: Omit<OutboxItem, "order">[]): Promise<void> {
    const nextOrder = (this.listItems().at(-1)?.order ?? 0) + 1;
    const entries = items.map((item, index): [string, OutboxItem] => [
      getRecordKey(item),
      { ...item, order: this.findItem(item)?.order ?? nextOrder + index },
    ]);
    await this.store.writeValues(entries);
    for (const [key, item] of entries) {
      this.items.set(key, item);
    }
  }

  async removeItems(references: RecordReference[]): Promise<void> {
    const keys = references.map(getRecordKey);
    await this.store.removeValues(keys);
    for (const key of keys) {
      this.items.delete(key);
    }
  }
}

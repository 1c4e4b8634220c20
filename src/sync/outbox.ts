import { z } from "zod";

import { rejectionSchema } from "../api/responses";
import type { Rejection, SyncItem } from "../api/types";
import type { DeviceServices } from "../device/services";
import { ValueStore } from "../storage/valueStore";
import {
  type BaseRecord,
  type EntityDefinition,
  getRecordKey,
  type RecordReference,
} from "./entityDefinition";
import { SecureFieldStore, splitSecureFields } from "./secureFields";

export const OUTBOX_STORE_NAME = "outbox";

export interface OutboxItem extends SyncItem {
  /** The record's whole state. A delete keeps the last state, if any, to describe itself. */
  payload: BaseRecord | null;
  /** Items are sent in ascending order. A later save of the record keeps its order. */
  order: number;
  /** Set once the office rejects the item. It is then not sent until the worker acts. */
  rejection: Rejection | null;
}

type NewOutboxItem = Omit<OutboxItem, "order">;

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
  private readonly secureFieldStore: SecureFieldStore;
  /** In ascending `order`: a new item is appended, and a replaced one keeps its index. */
  private items = new Map<string, OutboxItem>();

  constructor(
    private readonly services: Pick<DeviceServices, "storage" | "secureStore" | "logError">,
    private readonly entities: EntityDefinition[],
  ) {
    const schema = z.union(entities.map(createItemSchema));
    this.store = new ValueStore({ storage: services.storage, name: OUTBOX_STORE_NAME, schema });
    this.secureFieldStore = new SecureFieldStore(services.secureStore);
  }

  async loadItems(): Promise<void> {
    const entries = [...(await this.store.readAllValues())];
    this.items = new Map(entries.sort(([, left], [, right]) => left.order - right.order));
    await this.deleteUnusedSecureValues();
  }

  findItem(reference: RecordReference): OutboxItem | undefined {
    return this.items.get(getRecordKey(reference));
  }

  listItems(): OutboxItem[] {
    return [...this.items.values()];
  }

  /** Returns `item` as the office receives it, with its secure fields. */
  async createSyncItem(item: OutboxItem): Promise<SyncItem> {
    const { entity, entityId, op, changeIds } = item;
    const secureValues =
      this.findSecureFields(item) && (await this.secureFieldStore.readValues(item));
    const payload = op === "delete" ? null : { ...item.payload, ...secureValues };
    return { entity, entityId, op, changeIds, payload };
  }

  /** Writes secure fields, then items, then deletes replaced secure fields: a crash loses nothing. */
  async saveItems(newItems: NewOutboxItem[]): Promise<void> {
    const items: NewOutboxItem[] = [];
    for (const item of newItems) {
      items.push(await this.moveSecureFields(item));
    }
    const nextOrder = (this.listItems().at(-1)?.order ?? 0) + 1;
    const entries = items.map((item, index): [string, OutboxItem] => [
      getRecordKey(item),
      { ...item, order: this.findItem(item)?.order ?? nextOrder + index },
    ]);
    await this.store.writeValues(entries);
    for (const [key, item] of entries) {
      this.items.set(key, item);
    }
    if (items.some((item) => this.findSecureFields(item))) {
      await this.deleteUnusedSecureValues();
    }
  }

  async removeItems(references: RecordReference[]): Promise<void> {
    const keys = references.map(getRecordKey);
    await this.store.removeValues(keys);
    for (const key of keys) {
      this.items.delete(key);
    }
    if (references.some((reference) => this.findSecureFields(reference))) {
      await this.deleteUnusedSecureValues();
    }
  }

  private findSecureFields({ entity }: RecordReference): readonly string[] | undefined {
    return this.entities.find(({ name }) => name === entity)?.secureFields;
  }

  /** Stores the secure fields of `item` over those of the item it replaces, and returns the rest. */
  private async moveSecureFields(item: NewOutboxItem): Promise<NewOutboxItem> {
    const fieldNames = this.findSecureFields(item);
    if (!fieldNames || !item.payload) {
      return item;
    }
    const { publicRecord, secureValues } = splitSecureFields(item.payload, fieldNames);
    const replacedItem = this.findItem(item);
    const replacedValues = replacedItem && (await this.secureFieldStore.readValues(replacedItem));
    await this.secureFieldStore.writeValues(item, { ...replacedValues, ...secureValues });
    return { ...item, payload: publicRecord };
  }

  /** A failure must not fail a write that has succeeded. The next start tries again. */
  private deleteUnusedSecureValues(): Promise<void> {
    return this.secureFieldStore.deleteValuesExcept(this.listItems()).catch(this.services.logError);
  }
}

import { mergeChangeIds } from "@utebook/domain/changeIds";

import type { RandomSource } from "../device/services";
import type { ReadonlyObservable } from "../storage/observable";
import {
  type BaseRecord,
  type EntityDefinition,
  getRecordKey,
  type LocalRecord,
  type RecordReference,
} from "./entityDefinition";
import type { OutboxItem } from "./outbox";
import { isItemShown, type Replica } from "./replica";

type RecordView<TRecord extends BaseRecord> = ReadonlyObservable<
  ReadonlyMap<string, LocalRecord<TRecord>>
>;

/** What screens read and write. A change is one write of one outbox item. */
export class RecordStore {
  readonly outboxItems: ReadonlyObservable<OutboxItem[]>;
  /** By record key, the change ids of the last save since the app started. */
  private readonly savedChangeIds = new Map<string, string[]>();

  constructor(
    private readonly replica: Replica,
    private readonly random: RandomSource,
    private readonly onItemQueued: () => void,
  ) {
    this.outboxItems = replica.outboxItems;
  }

  getView<TRecord extends BaseRecord>(entity: EntityDefinition<TRecord>): RecordView<TRecord> {
    // Every record in this view was parsed with `entity.schema`.
    const view: RecordView<BaseRecord> = this.replica.getView(entity.name);
    return view as RecordView<TRecord>;
  }

  findRecord<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
    id: string,
  ): LocalRecord<TRecord> | undefined {
    return this.getView(entity).getValue().get(id);
  }

  listRecords<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
  ): LocalRecord<TRecord>[] {
    return [...this.getView(entity).getValue().values()];
  }

  /** Returns the office's copy of a record, ignoring any unsent change. */
  findOfficeRecord(reference: RecordReference): BaseRecord | null {
    return this.replica.findConfirmed(reference)?.record ?? null;
  }

  saveRecord<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
    record: TRecord,
  ): Promise<void> {
    return this.queueItem(entity, record.id, "upsert", () => record);
  }

  /**
   * Returns a `saveRecord` for a form that opens now. Its change is based on the version shown now,
   * so the office reports a conflict instead of losing a correction that arrives while it is open.
   */
  createFormSaver<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
    entityId: string,
  ): (record: TRecord) => Promise<void> {
    const reference = { entity: entity.name, entityId };
    const key = getRecordKey(reference);
    const openedChangeIds = this.getShownChangeIds(reference);
    const previousSave = this.savedChangeIds.get(key);
    return (record) =>
      this.replica.runWrite([reference], () => {
        // The worker knows of any change that this phone has saved since, such as "Keep mine".
        const lastSave = this.savedChangeIds.get(key);
        const baseChangeIds = lastSave && lastSave !== previousSave ? lastSave : openedChangeIds;
        const payload = entity.schema.parse(record);
        return this.saveItem({ ...reference, op: "upsert", payload }, baseChangeIds);
      });
  }

  /** Saves `update(record)`, reading the record after every earlier write has finished. */
  updateRecord<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
    id: string,
    update: (record: TRecord) => TRecord,
  ): Promise<void> {
    return this.queueItem(entity, id, "upsert", () => update(this.getRecord(entity, id)));
  }

  deleteRecord(entity: EntityDefinition, id: string): Promise<void> {
    return this.queueItem(entity, id, "delete", () => this.getRecord(entity, id));
  }

  /** Sends a rejected item again, as a change made on top of the office's copy. */
  resendItem(reference: RecordReference): Promise<void> {
    return this.replica.runWrite([reference], async () => {
      const item = this.replica.outbox.findItem(reference);
      if (item) {
        const officeChangeIds = this.replica.findConfirmed(reference)?.changeIds ?? [];
        await this.saveItem(item, mergeChangeIds(officeChangeIds, item.changeIds));
      }
    });
  }

  /** Drops the worker's change, which leaves the office's copy. */
  discardItem(reference: RecordReference): Promise<void> {
    return this.replica.runWrite([reference], () => this.replica.outbox.removeItems([reference]));
  }

  acknowledgeRestore(): Promise<void> {
    return this.replica.checkpoints.updateCheckpoint({ hasUnacknowledgedRestore: false });
  }

  private getRecord<TRecord extends BaseRecord>(
    entity: EntityDefinition<TRecord>,
    id: string,
  ): TRecord {
    const record = this.findRecord(entity, id);
    if (!record) {
      throw new Error(`id must identify an existing ${entity.name}, received ${id}`);
    }
    return record;
  }

  private queueItem(
    entity: EntityDefinition,
    entityId: string,
    op: OutboxItem["op"],
    getPayload: () => BaseRecord,
  ): Promise<void> {
    const reference = { entity: entity.name, entityId };
    return this.replica.runWrite([reference], async () => {
      const payload = entity.schema.parse(getPayload());
      await this.saveItem({ ...reference, op, payload }, this.getShownChangeIds(reference));
    });
  }

  /** Returns the change ids of the version that screens show: the outbox item's or the office's. */
  private getShownChangeIds(reference: RecordReference): string[] {
    const item = this.replica.outbox.findItem(reference);
    const isRejectedDelete = item?.op === "delete" && item.rejection !== null;
    const shownVersion =
      item && isItemShown(item) && !isRejectedDelete ? item : this.replica.findConfirmed(reference);
    return shownVersion?.changeIds ?? [];
  }

  private async saveItem(
    item: Pick<OutboxItem, "entity" | "entityId" | "op" | "payload">,
    previousChangeIds: string[],
  ): Promise<void> {
    const changeIds = [...previousChangeIds, this.random.createUuid()];
    await this.replica.outbox.saveItems([{ ...item, changeIds, rejection: null }]);
    this.savedChangeIds.set(getRecordKey(item), changeIds);
    this.onItemQueued();
  }
}

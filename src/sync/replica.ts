import { groupBy } from "@utebook/domain/collections";
import { Mutex } from "async-mutex";

import type { RecordChange } from "../api/types";
import type { DeviceServices } from "../device/services";
import { openMirroredStorage } from "../storage/mirroredStorage";
import { Observable } from "../storage/observable";
import { CheckpointStore } from "./checkpoint";
import { type ConfirmedRecord, ConfirmedRecords } from "./confirmedRecords";
import type { EntityDefinition, LocalRecord, RecordReference } from "./entityDefinition";
import { Outbox, OUTBOX_STORE_NAME, type OutboxItem } from "./outbox";

type RecordMap = ReadonlyMap<string, LocalRecord>;

interface Collection {
  confirmed: ConfirmedRecords;
  /** The confirmed records overlaid with the outbox, by id. */
  view: Observable<RecordMap>;
}

/** True when screens show the item's values. After a lock they show the office's instead. */
export function isItemShown(item: OutboxItem): boolean {
  return item.rejection?.reason !== "locked";
}

function toLocalRecord(
  confirmed: ConfirmedRecord | undefined,
  item: OutboxItem | undefined,
): LocalRecord | null {
  const rejection = item?.rejection ?? null;
  const officeRecord = confirmed?.record ?? null;
  if (!item || !isItemShown(item)) {
    return officeRecord && { syncState: "synced", rejection, ...officeRecord };
  }
  if (item.op === "delete") {
    // A rejected delete puts the record back, so that its row can show the reason.
    return rejection && officeRecord && { ...officeRecord, syncState: "rejected", rejection };
  }
  return (
    item.payload && { syncState: rejection ? "rejected" : "pending", rejection, ...item.payload }
  );
}

function createView(confirmed: ConfirmedRecords): Observable<RecordMap> {
  const records = new Map<string, LocalRecord>();
  for (const confirmedRecord of confirmed.listRecords()) {
    const record = toLocalRecord(confirmedRecord, undefined);
    if (record) {
      records.set(confirmedRecord.entityId, record);
    }
  }
  return new Observable<RecordMap>(records);
}

/** The phone's copy of one namespace: confirmed records, the outbox and their combined views. */
export class Replica {
  readonly outboxItems = new Observable<OutboxItem[]>([]);
  /** The record that left a view most recently, as the view last held it. */
  readonly lastRemoval = new Observable<{ entity: string; record: LocalRecord } | null>(null);
  private readonly mutex = new Mutex();

  private constructor(
    readonly outbox: Outbox,
    readonly checkpoints: CheckpointStore,
    private readonly collections: Map<string, Collection>,
  ) {}

  static async open(
    services: Pick<DeviceServices, "storage" | "secureStore" | "files" | "logError">,
    entities: EntityDefinition[],
  ): Promise<Replica> {
    const mirroredStorage = await openMirroredStorage(services, OUTBOX_STORE_NAME);
    const outbox = new Outbox({ ...services, storage: mirroredStorage }, entities);
    await outbox.loadItems();
    const checkpoints = new CheckpointStore(services.storage, entities);
    await checkpoints.loadCheckpoint();

    const resetCursor = (): Promise<void> => checkpoints.updateCheckpoint({ cursor: 0 });
    const collections = new Map<string, Collection>();
    for (const entity of entities) {
      const confirmed = new ConfirmedRecords(services.storage, entity, resetCursor);
      await confirmed.loadShards();
      collections.set(entity.name, { confirmed, view: createView(confirmed) });
    }

    const replica = new Replica(outbox, checkpoints, collections);
    replica.refreshViews(outbox.listItems());
    return replica;
  }

  getView(entityName: string): Observable<RecordMap> {
    const collection = this.collections.get(entityName);
    if (!collection) {
      throw new Error(`entityName must be a registered entity, received ${entityName}`);
    }
    return collection.view;
  }

  findConfirmed({ entity, entityId }: RecordReference): ConfirmedRecord | undefined {
    return this.collections.get(entity)?.confirmed.findRecord(entityId);
  }

  /** Returns every confirmed record and tombstone, in the order that entities were registered. */
  listConfirmed(): (ConfirmedRecord & RecordReference)[] {
    return [...this.collections].flatMap(([entity, { confirmed }]) =>
      confirmed.listRecords().map((record) => ({ entity, ...record })),
    );
  }

  /** Stores the office's copies. Entities that this app does not know are skipped. */
  async saveConfirmed(changes: RecordChange[]): Promise<void> {
    for (const [entity, entityChanges] of groupBy(changes, (change) => change.entity)) {
      await this.collections.get(entity)?.confirmed.saveChanges(entityChanges);
    }
  }

  /** Runs one read-modify-write at a time, then shows the result for the records in `references`. */
  runWrite(references: RecordReference[], write: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => write().finally(() => this.refreshViews(references)));
  }

  private refreshViews(references: RecordReference[]): void {
    for (const [entity, entityReferences] of groupBy(references, (reference) => reference.entity)) {
      const view = this.collections.get(entity)?.view;
      const records = new Map(view?.getValue());
      for (const reference of entityReferences) {
        const record = toLocalRecord(
          this.findConfirmed(reference),
          this.outbox.findItem(reference),
        );
        const previousRecord = records.get(reference.entityId);
        if (record) {
          records.set(reference.entityId, record);
        } else if (previousRecord) {
          records.delete(reference.entityId);
          this.lastRemoval.setValue({ entity, record: previousRecord });
        }
      }
      view?.setValue(records);
    }
    this.outboxItems.setValue(this.outbox.listItems());
  }
}

import { Mutex } from "async-mutex";
import { z } from "zod";

import type { KeyValueStorage } from "../device/persistence";
import { Observable } from "../storage/observable";
import { ValueStore } from "../storage/valueStore";
import type { EntityDefinition } from "./entityDefinition";

const checkpointSchema = z.object({
  /** The office's position in its last response. An office that lacks it has restored a backup. */
  position: z.string().nullable(),
  cursor: z.number(),
  /** The entities that the app knew while it reached `cursor`. It skipped any others. */
  entityNames: z.array(z.string()),
  lastSyncAt: z.string().nullable(),
  /** True from the recovery from a restored backup until the worker acknowledges it. */
  hasUnacknowledgedRestore: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;

const CHECKPOINT_ID = "records";

/** How far the phone has synced its records. */
export class CheckpointStore {
  readonly checkpoint: Observable<Checkpoint>;
  private readonly store: ValueStore<Checkpoint>;
  private readonly mutex = new Mutex();

  constructor(storage: KeyValueStorage, entities: EntityDefinition[]) {
    const entityNames = entities.map((entity) => entity.name);
    this.checkpoint = new Observable<Checkpoint>({
      position: null,
      cursor: 0,
      entityNames,
      lastSyncAt: null,
      hasUnacknowledgedRestore: false,
    });
    this.store = new ValueStore({ storage, name: "checkpoint", schema: checkpointSchema });
  }

  async loadCheckpoint(): Promise<void> {
    const stored = await this.store.readValue(CHECKPOINT_ID);
    if (stored) {
      const { entityNames } = this.checkpoint.getValue();
      const hasNewEntity = entityNames.some((name) => !stored.entityNames.includes(name));
      this.checkpoint.setValue({
        ...stored,
        entityNames,
        cursor: hasNewEntity ? 0 : stored.cursor,
      });
    }
  }

  /** Returns the first part of the position, which changes when the office restarts or restores. */
  getEpochId(): string | undefined {
    return this.checkpoint.getValue().position?.split(":")[0];
  }

  updateCheckpoint(changes: Partial<Checkpoint>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const checkpoint = { ...this.checkpoint.getValue(), ...changes };
      await this.store.writeValues([[CHECKPOINT_ID, checkpoint]]);
      this.checkpoint.setValue(checkpoint);
    });
  }
}

import type { z } from "zod";

import type { OfficeContext } from "../context";

/** Identifies the record that a phone writes. `workerId` comes from the bearer token. */
export interface WriteTarget {
  entityId: string;
  workerId: string;
}

/** How a phone's outbox items are applied. Each call runs in its own savepoint. */
export interface EntityWriter<TRecord, TPayload> {
  /** Selects the fields that a phone may set. */
  payloadSchema: z.ZodType<TPayload>;
  /** Returns the notice for the worker when `record` is read-only, otherwise null. */
  getLockMessage(record: TRecord): string | null;
  /**
   * True when `record`, which no phone has saved, only stands in for one that has yet to arrive.
   * The first worker to send it then becomes its owner.
   */
  isPlaceholder?(record: TRecord): boolean;
  /** Throws `RejectionError` to reject the payload. */
  saveRecord(context: OfficeContext, target: WriteTarget, payload: TPayload): void;
  deleteRecord?(context: OfficeContext, target: WriteTarget): void;
}

/** The part of an entity that `publishEdit` and `publishState` need. */
export interface EntityKey {
  name: string;
  /** True when every phone receives the records, false when only the owner's does. */
  isShared: boolean;
}

export interface EntityDefinition<TRecord = unknown, TPayload = unknown> extends EntityKey {
  /** The record as phones receive it. */
  recordSchema: z.ZodType<TRecord>;
  /** Returns undefined for a deleted record. It runs once per change: use `defineStatement`. */
  findRecord(context: OfficeContext, entityId: string): TRecord | undefined;
  /** Absent when phones only read the entity. */
  writer?: EntityWriter<TRecord, TPayload>;
}

/** Rejects one outbox item. `message` is shown to the worker. */
export class RejectionError extends Error {
  constructor(
    readonly reason: string,
    message: string,
  ) {
    super(message);
  }
}

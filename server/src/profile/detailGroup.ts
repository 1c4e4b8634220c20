import type { z } from "zod";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import {
  appendHistoryEntry,
  type ChangeSource,
  OFFICE_SOURCE,
  WORKER_SOURCE,
} from "../history/service";
import { type EntityDefinition, RejectionError } from "../sync/entityDefinition";
import { publishEdit } from "../sync/recordVersions";
import { getWorker } from "../workers/service";

/** One group of a worker's personal details: a synced record whose id is the worker's id. */
export interface DetailGroup<TRecord, TPayload> {
  name: string;
  /** The masked record. Parsing a row with it strips the encrypted number. */
  recordSchema: z.ZodType<TRecord>;
  payloadSchema: z.ZodType<TPayload>;
  findRow(database: Database, workerId: string): TRecord | undefined;
  saveRow(context: OfficeContext, workerId: string, payload: TPayload, source: ChangeSource): void;
}

interface DetailEvent {
  workerId: string;
  action: "saved" | "revealed" | "acknowledged";
  source: ChangeSource;
}

/** Appends the group's current masked record to the worker's history. */
export function appendDetailHistory(
  context: OfficeContext,
  group: DetailGroup<unknown, unknown>,
  { workerId, action, source }: DetailEvent,
): void {
  const snapshot = group.recordSchema.parse(group.findRow(context.database, workerId));
  appendHistoryEntry(context, {
    ...source,
    entity: group.name,
    entityId: workerId,
    action,
    snapshot,
  });
}

export function createDetailEntity<TRecord, TPayload>(
  group: DetailGroup<TRecord, TPayload>,
): EntityDefinition<TRecord, TPayload> {
  return {
    name: group.name,
    isShared: false,
    recordSchema: group.recordSchema,
    findRecord: ({ database }, workerId) =>
      group.recordSchema.optional().parse(group.findRow(database, workerId)),
    writer: {
      payloadSchema: group.payloadSchema,
      getLockMessage: () => null,
      saveRecord(context, { entityId, workerId }, payload) {
        if (entityId !== workerId) {
          throw new RejectionError("forbidden", "You can change only your own details.");
        }
        group.saveRow(context, workerId, payload, WORKER_SOURCE);
        appendDetailHistory(context, group, { workerId, action: "saved", source: WORKER_SOURCE });
      },
    },
  };
}

/** Saves an edit made outside a phone's sync, and publishes it to the worker's phones. */
export function saveDetails<TRecord, TPayload>(
  context: OfficeContext,
  group: DetailGroup<TRecord, TPayload>,
  edit: { workerId: string; payload: TPayload; source?: ChangeSource },
): void {
  const { database } = context;
  const { payload, source = OFFICE_SOURCE } = edit;
  const workerId = getWorker(database, edit.workerId).id;
  runInTransaction(database, () => {
    group.saveRow(context, workerId, payload, source);
    appendDetailHistory(context, group, { workerId, action: "saved", source });
    const entity = createDetailEntity(group);
    publishEdit(database, { entity, entityId: workerId, ownerWorkerId: workerId });
  });
}

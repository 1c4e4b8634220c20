import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineFind } from "../database/statements";
import { requireRow } from "../http/errors";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState, type RecordReference } from "../sync/recordVersions";
import { deleteCaptureFiles } from "./files";
import { type CaptureRow, captures } from "./tables";

export const CAPTURE_ENTITY_KEY: EntityKey = { name: "capture", isShared: false };

export const findCapture = defineFind(captures, [captures.id]);

export function getCapture(database: Database, captureId: string): CaptureRow {
  return requireRow(findCapture(database, captureId), "capture");
}

export function getCaptureReference({ id, workerId }: CaptureRow): RecordReference {
  return { entity: CAPTURE_ENTITY_KEY, entityId: id, ownerWorkerId: workerId };
}

/** Saves and publishes office state, which never conflicts with a phone's edit. */
export function updateCapture(
  database: Database,
  captureId: string,
  changes: Partial<CaptureRow>,
): void {
  runInTransaction(database, () => {
    const updatedRows = database
      .update(captures)
      .set(changes)
      .where(eq(captures.id, captureId))
      .returning()
      .all();
    for (const capture of updatedRows) {
      publishState(database, getCaptureReference(capture));
    }
  });
}

/** Adds a capture whose files are stored to the extraction queue. */
export function enqueueCapture(
  { database, events }: OfficeContext,
  captureId: string,
  changes: Partial<CaptureRow> = {},
): void {
  updateCapture(database, captureId, { ...changes, status: "sent", error: null });
  events.emit("captureSent");
}

async function deleteFilesAfterCommit(
  { config, database }: OfficeContext,
  capture: CaptureRow,
): Promise<void> {
  // Transactions are synchronous, so the caller's has committed or rolled back when this resumes.
  await Promise.resolve();
  if (!findCapture(database, capture.id)) {
    await deleteCaptureFiles(config, capture);
  }
}

/** Deletes a capture with its files and bill. The caller publishes the change. */
export function deleteCapture(context: OfficeContext, capture: CaptureRow): void {
  context.database.delete(captures).where(eq(captures.id, capture.id)).run();
  deleteFilesAfterCommit(context, capture).catch((error: unknown) => context.logger.error(error));
}

export function moveJobCaptures(
  database: Database,
  sourceJobId: string,
  targetJobId: string,
): void {
  const jobCaptures = database.select().from(captures).where(eq(captures.jobId, sourceJobId)).all();
  for (const { id } of jobCaptures) {
    updateCapture(database, id, { jobId: targetJobId });
  }
}

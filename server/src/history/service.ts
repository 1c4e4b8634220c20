import { sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { defineStatement } from "../database/statements";
import { historyEntries, type HistoryEntry } from "./tables";

/** Who made a change and, for an office correction, why. */
export type ChangeSource = Pick<HistoryEntry, "actor" | "reason">;

export const WORKER_SOURCE: ChangeSource = { actor: "worker", reason: "" };
export const OFFICE_SOURCE: ChangeSource = { actor: "office", reason: "" };

const getInsertStatement = defineStatement((database) =>
  database
    .insert(historyEntries)
    .values({
      entity: sql.placeholder("entity"),
      entityId: sql.placeholder("entityId"),
      actor: sql.placeholder("actor"),
      action: sql.placeholder("action"),
      reason: sql.placeholder("reason"),
      snapshot: sql.placeholder("snapshot"),
      recordedAt: sql.placeholder("recordedAt"),
    })
    .prepare(),
);

export function appendHistoryEntry(
  { database, getCurrentTime }: OfficeContext,
  entry: Omit<HistoryEntry, "id" | "recordedAt">,
): void {
  getInsertStatement(database).run({ ...entry, recordedAt: getCurrentTime() });
}

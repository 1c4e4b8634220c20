import type { OfficeContext } from "../context";
import { defineInsert } from "../database/statements";
import { historyEntries } from "./tables";

type NewHistoryEntry = Omit<typeof historyEntries.$inferInsert, "id" | "recordedAt">;

/** Who made a change and, for an office correction, why. */
export type ChangeSource = Pick<NewHistoryEntry, "actor" | "reason" | "isReasonShared">;

export const WORKER_SOURCE: ChangeSource = { actor: "worker", reason: "" };
export const OFFICE_SOURCE: ChangeSource = { actor: "office", reason: "" };

const insertEntry = defineInsert(historyEntries);

export function appendHistoryEntry(
  { database, getCurrentTime }: OfficeContext,
  entry: NewHistoryEntry,
): void {
  insertEntry(database, { recordedAt: getCurrentTime(), isReasonShared: false, ...entry });
}

import type { OfficeContext } from "../context";
import { defineInsert } from "../database/statements";
import { historyEntries, type HistoryEntry } from "./tables";

/** Who made a change and, for an office correction, why. */
export type ChangeSource = Pick<HistoryEntry, "actor" | "reason">;

export const WORKER_SOURCE: ChangeSource = { actor: "worker", reason: "" };
export const OFFICE_SOURCE: ChangeSource = { actor: "office", reason: "" };

const insertEntry = defineInsert(historyEntries);

export function appendHistoryEntry(
  { database, getCurrentTime }: OfficeContext,
  entry: Omit<HistoryEntry, "id" | "recordedAt">,
): void {
  insertEntry(database, { recordedAt: getCurrentTime(), ...entry });
}

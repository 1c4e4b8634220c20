import type { Rejection } from "../api/types";
import { getRecordKey, type RecordReference } from "../sync/entityDefinition";

export interface UnsentCounts {
  /** The records of which the office lacks a change or a file, including those that it rejected. */
  unsentCount: number;
  rejectedCount: number;
}

type UnsentEntry = RecordReference & { rejection: Rejection | null };

export function getUnsentCounts(
  outboxItems: readonly UnsentEntry[],
  uploads: readonly UnsentEntry[],
): UnsentCounts {
  const entries = [...outboxItems, ...uploads];
  return {
    unsentCount: new Set(entries.map(getRecordKey)).size,
    rejectedCount: entries.filter((entry) => entry.rejection).length,
  };
}

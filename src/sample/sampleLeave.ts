import type { RecordChange } from "../api/types";

export function pullSampleLeave(): RecordChange[] {
  return [];
}

import type { RecordChange } from "../api/types";

export function pullSampleCaptures(): RecordChange[] {
  return [];
}

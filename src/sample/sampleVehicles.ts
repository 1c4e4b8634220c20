import type { RecordChange } from "../api/types";

export function pullSampleVehicles(): RecordChange[] {
  return [];
}

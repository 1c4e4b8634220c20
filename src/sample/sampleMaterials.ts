import type { RecordChange } from "../api/types";

export function pullSampleMaterials(): RecordChange[] {
  return [];
}

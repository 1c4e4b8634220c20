import type { RecordChange } from "../api/types";

export function pullSampleProfile(): RecordChange[] {
  return [];
}

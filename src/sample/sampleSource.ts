import type { RecordChange } from "../api/types";
import type { BaseRecord, EntityDefinition } from "../sync/entityDefinition";
import type { RecordStore } from "../sync/recordStore";

export const SAMPLE_WORKER_ID = "sample-worker";

export interface SamplePull {
  now: Date;
  /** Null for the first pull, which should return the feature's sample records. */
  previousPullAt: Date | null;
  records: Pick<RecordStore, "findRecord" | "listRecords">;
}

/** Simulates the office for one feature: returns the changes that a pull delivers. */
export type SampleSource = (pull: SamplePull) => RecordChange[];

export function getSampleJobId(jobNumber: string): string {
  return `sample-job-${jobNumber}`;
}

export function createSampleChange<TRecord extends BaseRecord>(
  entity: EntityDefinition<TRecord>,
  record: TRecord,
): RecordChange {
  return { entity: entity.name, entityId: record.id, changeIds: [], isWritable: true, record };
}

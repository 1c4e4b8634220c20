import type { Href } from "expo-router";

import type { BaseRecord, EntityDefinition } from "../sync/entityDefinition";
import type { RecordStore } from "../sync/recordStore";
import type { IconComponent } from "../ui/Icon";

export interface RecordSummary {
  icon: IconComponent;
  title: string;
  subtitle: string;
  /** The worker's remaining values, shown when the office rejects the change. */
  details?: string;
  /** The screen on which the worker can correct the record. */
  href?: Href;
}

/** How Sync status describes an unsent record of one entity. */
export interface RecordPresenter<TRecord extends BaseRecord = BaseRecord> {
  entity: EntityDefinition<TRecord>;
  summarizeRecord(record: TRecord, records: RecordStore): RecordSummary;
}

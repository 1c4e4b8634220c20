import type { components } from "./schema.generated";

export type ApiSchemas = components["schemas"];

export type EntityName = ApiSchemas["RecordChange"]["entity"];
export type SyncItem = ApiSchemas["SyncItemInput"];
export type Rejection = ApiSchemas["Rejection"];

/** A change whose record is not yet parsed. A newer office can send entities unknown to this app. */
export interface RecordChange extends Omit<ApiSchemas["RecordChange"], "entity" | "record"> {
  entity: string;
  record: unknown;
}

export interface SyncResult extends Omit<ApiSchemas["SyncResult"], "change"> {
  change: RecordChange | null;
}

export interface PushResponse extends Omit<ApiSchemas["PushResponse"], "results"> {
  results: SyncResult[];
}

export interface PullResponse extends Pick<
  ApiSchemas["PullResponse"],
  "position" | "cursor" | "hasMore"
> {
  changes: RecordChange[];
}

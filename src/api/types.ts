import type { components } from "./schema.generated";

export type ApiSchemas = components["schemas"];

export type EntityName = ApiSchemas["RecordChange"]["entity"];
export type SyncItem = ApiSchemas["SyncItemInput"];
export type Rejection = ApiSchemas["Rejection"];
export type CataloguePage = ApiSchemas["CataloguePage"];

/** How far the phone has pulled the catalogue. `since` equals `target` between pulls. */
export interface CatalogueCursor {
  /** The revision that every shard has reached. */
  since: string | null;
  /** The revision of the shards before `shardIndex`. No shard is newer. */
  target: string | null;
  shardIndex: number;
}

/** A change whose record is not yet parsed. A newer office can send entities unknown to this app. */
export interface RecordChange extends Omit<ApiSchemas["RecordChange"], "entity" | "record"> {
  entity: string;
  record: unknown;
}

export interface SyncResult extends Omit<ApiSchemas["SyncResult"], "change"> {
  change: RecordChange | null;
}

export interface ChangePage extends Pick<ApiSchemas["PullResponse"], "cursor" | "hasMore"> {
  changes: RecordChange[];
}

export interface PushResponse extends Pick<ApiSchemas["PushResponse"], "position"> {
  results: SyncResult[];
  page?: ChangePage;
}

export type PullResponse = ChangePage & Pick<ApiSchemas["PullResponse"], "position">;

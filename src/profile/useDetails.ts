import { useSession } from "../session/contexts";
import { useRecordMap } from "../session/useRecords";
import type { BaseRecord, EntityDefinition, LocalRecord } from "../sync/entityDefinition";

/** Returns one group of the worker's details, or undefined until it is first saved. */
export function useDetails<TRecord extends BaseRecord>(
  entity: EntityDefinition<TRecord>,
): LocalRecord<TRecord> | undefined {
  return useRecordMap(entity).get(useSession().workerId);
}

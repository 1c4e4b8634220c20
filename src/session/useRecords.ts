import { useMemo } from "react";

import type { BaseRecord, EntityDefinition, LocalRecord } from "../sync/entityDefinition";
import { useSession } from "./contexts";
import { useObservable } from "./useObservable";

export function useRecordMap<TRecord extends BaseRecord>(
  entity: EntityDefinition<TRecord>,
): ReadonlyMap<string, LocalRecord<TRecord>> {
  return useObservable(useSession().records.getView(entity));
}

/** Returns the entity's records in no particular order. The array is stable until one changes. */
export function useRecords<TRecord extends BaseRecord>(
  entity: EntityDefinition<TRecord>,
): readonly LocalRecord<TRecord>[] {
  const recordMap = useRecordMap(entity);
  return useMemo(() => [...recordMap.values()], [recordMap]);
}

import { useState } from "react";

import type { BaseRecord, EntityDefinition } from "../sync/entityDefinition";
import { useSession } from "./contexts";

/** Returns the function that saves a form's record as a change to the version that it opened with. */
export function useFormSaver<TRecord extends BaseRecord>(
  entity: EntityDefinition<TRecord>,
  entityId: string,
): (record: TRecord) => Promise<void> {
  const { records } = useSession();
  const [saveRecord] = useState(() => records.createFormSaver(entity, entityId));
  return saveRecord;
}

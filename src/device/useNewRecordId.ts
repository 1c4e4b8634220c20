import { useState } from "react";

import { useServices } from "./ServicesContext";

/** Returns one id for the life of a form, so that a repeated save cannot create a second record. */
export function useNewRecordId(): string {
  const { random } = useServices();
  const [id] = useState(() => random.createUuid());
  return id;
}

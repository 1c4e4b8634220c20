import { useEffect, useState } from "react";

import { useServices } from "../device/ServicesContext";

const RETENTION_MS = 500;

/**
 * Returns `value`, or its previous value for a moment after it becomes undefined. A screen that
 * deletes its record then closes without rendering its missing state. `value` must be memoised.
 */
export function useRetainedValue<TValue>(value: TValue | undefined): TValue | undefined {
  const { clock } = useServices();
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== undefined && value !== previousValue) {
    setPreviousValue(value);
  }

  useEffect(() => {
    if (value === undefined) {
      return clock.setTimer(() => setPreviousValue(undefined), RETENTION_MS);
    }
  }, [clock, value]);

  return value ?? previousValue;
}

import { useSessionStorage } from "@mantine/hooks";

import type { Schemas } from "../api/types";

export interface LineSelection {
  /** False for a job that cannot be invoiced. */
  isEnabled: boolean;
  isSelected: (item: Schemas["BillingItem"]) => boolean;
  setSelected: (items: Schemas["BillingItem"][], isSelected: boolean) => void;
  selectAll: () => void;
}

/** Every ready item starts selected. The choice outlives the page, for a visit to Settings. */
export function useLineSelection(job: Schemas["Job"]): LineSelection {
  const [excludedIds, setExcludedIds] = useSessionStorage<string[]>({
    key: `excludedLines.${job.id}`,
    defaultValue: [],
    getInitialValueInEffect: false,
  });
  return {
    isEnabled: job.isBillable && !job.isProvisional,
    isSelected: (item) => item.status === "ready" && !excludedIds.includes(item.line.sourceId),
    setSelected(items, isSelected) {
      const sourceIds = items.map((item) => item.line.sourceId);
      const otherIds = excludedIds.filter((sourceId) => !sourceIds.includes(sourceId));
      setExcludedIds(isSelected ? otherIds : [...otherIds, ...sourceIds]);
    },
    selectAll: () => setExcludedIds([]),
  };
}

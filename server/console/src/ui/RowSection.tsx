import { Stack } from "@mantine/core";
import type { ReactNode } from "react";

import { RowGroup } from "./RowGroup";
import { SectionLabel } from "./SectionLabel";

/** A `RowGroup` under a visible label. Renders nothing when it has no rows. */
export function RowSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode[];
}): ReactNode {
  if (children.length === 0) {
    return null;
  }
  return (
    <Stack gap={8}>
      <SectionLabel>{label}</SectionLabel>
      <RowGroup label={label}>{children}</RowGroup>
    </Stack>
  );
}

import type { ReactNode } from "react";

import { RowGroup } from "./RowGroup";
import { Section } from "./Section";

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
    <Section title={label}>
      <RowGroup label={label}>{children}</RowGroup>
    </Section>
  );
}

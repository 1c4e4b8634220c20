import { Stack } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./SummaryCard.module.css";

/** A card that is dark in both colour schemes. `label` is its accessible name. */
export function SummaryCard({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack
      component="section"
      aria-label={label}
      gap="sm"
      className={classes.card}
      data-print="hidden"
    >
      {children}
    </Stack>
  );
}

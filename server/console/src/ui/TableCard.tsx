import { Card, Table } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./TableCard.module.css";

interface TableCardProps {
  label: string;
  /** The width in pixels below which the table scrolls horizontally. */
  minWidth?: number;
  /** Table sections. A last cell with `data-sticky` stays visible while the table scrolls. */
  children: ReactNode;
}

export function TableCard({ label, minWidth = 640, children }: TableCardProps): ReactNode {
  return (
    <Card p={0}>
      <Table.ScrollContainer type="native" minWidth={minWidth} className={classes.container}>
        <Table
          aria-label={label}
          className={classes.table}
          borderColor="var(--color-border)"
          verticalSpacing="sm"
        >
          {children}
        </Table>
      </Table.ScrollContainer>
    </Card>
  );
}

import { Card, Table } from "@mantine/core";
import type { ReactNode } from "react";

import classes from "./TableCard.module.css";

interface TableCardProps {
  label: string;
  /** Table sections. A cell can set `data-wrap` to `never`, or to `anywhere` for typed text. */
  children: ReactNode;
}

export function TableCard({ label, children }: TableCardProps): ReactNode {
  return (
    <Card p={0} className={classes.card}>
      <Table.ScrollContainer type="native" minWidth="36rem" className={classes.container}>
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

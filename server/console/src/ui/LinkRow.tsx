import { Anchor, Table } from "@mantine/core";
import type { ReactNode } from "react";
import { Link } from "react-router";

import classes from "./LinkRow.module.css";

interface LinkRowProps {
  /** Tints a row that needs the owner's attention. */
  isFlagged?: boolean;
  children: ReactNode;
}

interface RowAnchorProps {
  to: string;
  "aria-label"?: string;
  children: ReactNode;
}

/** A table row whose whole area activates the `RowAnchor` in one of its cells. */
export function LinkRow({ isFlagged = false, children }: LinkRowProps): ReactNode {
  return (
    <Table.Tr className={classes.row} mod={{ flagged: isFlagged }}>
      {children}
    </Table.Tr>
  );
}

/** A link whose hit area covers its `LinkRow` or `Row`. */
export function RowAnchor(props: RowAnchorProps): ReactNode {
  return <Anchor component={Link} fw={700} className={classes.link} {...props} />;
}

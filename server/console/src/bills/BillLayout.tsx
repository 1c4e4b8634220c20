import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { BillDocument } from "./BillDocument";
import classes from "./BillLayout.module.css";

/** Shows the pages of `bill` beside `children`. */
export function BillLayout({
  bill,
  children,
}: {
  bill: Schemas["Bill"];
  children: ReactNode;
}): ReactNode {
  return (
    <div className={classes.layout}>
      <div className={classes.document}>
        <BillDocument bill={bill} />
      </div>
      {children}
    </div>
  );
}

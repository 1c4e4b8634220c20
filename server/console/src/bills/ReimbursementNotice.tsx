import { WalletIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Notice } from "../ui/Notice";

export function ReimbursementNotice({ bill }: { bill: Schemas["Bill"] }): ReactNode {
  return (
    bill.isPaidByWorker && (
      <Notice tone="info" icon={WalletIcon}>
        {bill.workerName} paid for this, so it goes to Xero as owed to them, not to the supplier.
      </Notice>
    )
  );
}

import { CheckIcon, ProhibitIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";

export function InvoiceStatusChip({ invoice }: { invoice: Schemas["InvoiceSummary"] }): ReactNode {
  return invoice.voidedAt === null ? (
    <StatusChip tone="success" icon={CheckIcon} label="Issued" />
  ) : (
    <StatusChip tone="neutral" icon={ProhibitIcon} label="Void" />
  );
}

import type { PaymentTerms } from "@utebook/domain/billRules";
import { formatCents } from "@utebook/domain/money";

import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";

export const TERMS_LABELS: Record<PaymentTerms, string> = {
  onReceipt: "Paid or due now",
  net7: "7 days",
  net14: "14 days",
  net30: "30 days",
  endOfNextMonth: "End of next month",
};

/** Formats one of the bill's amounts with its sign. A missing amount is empty. */
export function formatBillAmount({ isCredit }: Schemas["Bill"], cents: number | null): string {
  return cents === null ? "" : formatCents(isCredit ? -cents : cents);
}

export function formatBillSource({ workerName, capturedAt }: Schemas["Bill"]): string {
  return `From ${workerName}, ${formatRelativeTime(capturedAt)}`;
}

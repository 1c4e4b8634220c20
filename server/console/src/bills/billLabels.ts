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

const PURCHASE_TEXTS = {
  noun: "bill",
  unchargedLabel: "Already on the job",
  unchargedEffect: "The parts were scanned onto the job, so nothing more is added.",
  unchargedResult: "Its parts were already on",
  chargedLabel: "Charge to customer",
  chargedEffect: "Adds the amount ex GST to the job’s materials, as one line.",
  chargedResult: "Charged to the customer on",
  workerPayment: "paid for this",
  workerDebt: "owed to them, not to the supplier",
};

type BillTexts = typeof PURCHASE_TEXTS;

const CREDIT_TEXTS: BillTexts = {
  noun: "credit",
  unchargedLabel: "Leave the job as is",
  unchargedEffect: "Nothing comes off what the customer pays.",
  unchargedResult: "Nothing was taken off",
  chargedLabel: "Credit the customer",
  chargedEffect: "Takes the amount ex GST off the job’s materials, as one line.",
  chargedResult: "Credited to the customer on",
  workerPayment: "got the refund",
  workerDebt: "owed by them, not by the supplier",
};

export function getBillTexts({ isCredit }: Pick<Schemas["Bill"], "isCredit">): BillTexts {
  return isCredit ? CREDIT_TEXTS : PURCHASE_TEXTS;
}

/** Formats one of the bill's amounts with its sign. A missing amount is empty. */
export function formatBillAmount({ isCredit }: Schemas["Bill"], cents: number | null): string {
  return cents === null ? "" : formatCents(isCredit ? -cents : cents);
}

export function formatBillSource({ workerName, capturedAt }: Schemas["Bill"]): string {
  return `From ${workerName}, ${formatRelativeTime(capturedAt)}`;
}

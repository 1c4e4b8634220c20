import { formatCents } from "@utebook/domain/money";
import { NO_OVERTIME } from "@utebook/domain/overtime";
import { joinDetails } from "@utebook/domain/textFormats";

import type { Schemas } from "../api/types";
import { formatOvertime, formatShiftSummary } from "./shiftFormats";

type HistoryEntry = Schemas["ShiftHistoryEntry"];

export function getHistoryTitle(entry: HistoryEntry): string {
  const isOffice = entry.actor === "office";
  switch (entry.action) {
    case "added":
      return isOffice ? "Added in the office" : "Received from the phone";
    case "edited":
      return isOffice ? "Corrected in the office" : "Updated on the phone";
    case "deleted":
      return isOffice ? "Voided in the office" : "Deleted on the phone";
    case "approved":
      return `Approved at ${formatCents(entry.approvedPayRateCents ?? 0)} an hour`;
    case "unlocked":
      return "Unlocked";
    case "overtimeMarked":
      return "Overtime marked";
    case "jobMerged":
      return "Job merged into another";
    case "invoiced":
      return "Invoiced";
    case "invoiceVoided":
      return "Invoice voided";
  }
}

function listShiftDetails(entry: HistoryEntry): string[] {
  return [
    formatShiftSummary(entry),
    joinDetails(entry.jobNumber, entry.customerName),
    entry.note && `Note: ${entry.note}`,
  ].filter((detail) => detail !== "");
}

/** Returns the details of the shift that differ from `previousEntry`. */
export function listChangedDetails(entry: HistoryEntry, previousEntry?: HistoryEntry): string[] {
  if (entry.action === "overtimeMarked") {
    return [formatOvertime(entry.overtime ?? NO_OVERTIME)];
  }
  const previousDetails = previousEntry ? listShiftDetails(previousEntry) : [];
  const details = listShiftDetails(entry).filter((detail) => !previousDetails.includes(detail));
  return previousEntry?.note && !entry.note ? [...details, "Note removed"] : details;
}

import { formatCentihours } from "./hours";

export const LEAVE_TYPES = ["annual", "personal", "longService"] as const;
export const LEAVE_KINDS = ["timeOff", "cashOut"] as const;

/** A worker withdraws an undecided request; the office cancels an approved one. */
export const LEAVE_STATUSES = ["sent", "approved", "declined", "withdrawn", "cancelled"] as const;

export type LeaveType = (typeof LEAVE_TYPES)[number];
export type LeaveKind = (typeof LEAVE_KINDS)[number];
export type LeaveStatus = (typeof LEAVE_STATUSES)[number];

export const LEAVE_TYPE_LABELS: Record<LeaveType, string> = {
  annual: "Annual leave",
  personal: "Personal leave",
  longService: "Long service leave",
};

export const LEAVE_TYPE_SHORT_LABELS: Record<LeaveType, string> = {
  annual: "Annual",
  personal: "Personal",
  longService: "Long service",
};

export const MAX_LEAVE_CENTIHOURS = 999_999;

const HOURS_PATTERN = /^(\d{0,4})(?:[.,](\d{0,2}))?$/;

/** Parses `7.6` as 760. Returns null unless `text` is a number with at most two decimals. */
export function parseLeaveHours(text: string): number | null {
  const [, hours = "", fraction = ""] = HOURS_PATTERN.exec(text.trim()) ?? [];
  if (hours === "" && fraction === "") {
    return null;
  }
  return Number(hours) * 100 + Number(fraction.padEnd(2, "0"));
}

/** Formats 18640 as `186.4`, without trailing zeros. */
export function formatLeaveCentihours(centihours: number): string {
  return formatCentihours(centihours)
    .replace(/\.?0+$/, "")
    .replace("-", "−");
}

/** Formats 18640 as `186.4 h`. */
export function formatLeaveHours(centihours: number): string {
  return `${formatLeaveCentihours(centihours)} h`;
}

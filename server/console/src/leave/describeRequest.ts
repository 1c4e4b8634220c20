import { formatLeaveHours, LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import { joinDetails } from "@utebook/domain/textFormats";

import type { Schemas } from "../api/types";
import { formatDateRange } from "../ui/formats";

const NO_BREAK_SPACE = "\u00A0";

function describePeriod({ fromDate, toDate }: Schemas["LeaveRequest"]): string {
  return fromDate === null || toDate === null ? "Cash-out" : formatDateRange(fromDate, toDate);
}

/** Formats as `Annual leave · Mon 22 Mar – Fri 26 Mar · 38 h`. */
export function describeRequest(request: Schemas["LeaveRequest"]): string {
  return joinDetails(
    LEAVE_TYPE_LABELS[request.type],
    describePeriod(request),
    formatLeaveHours(request.centihours).replace(" ", NO_BREAK_SPACE),
  );
}

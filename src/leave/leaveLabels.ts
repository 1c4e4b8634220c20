import { formatLeaveHours } from "@utebook/domain/leave";
import { joinDetails } from "@utebook/domain/textFormats";
import moment from "moment";

import type { LeaveRequest } from "../entities/leave";
import { formatDateRange } from "../ui/dateFormats";

/** `22–26 Mar`, followed by the year when it is not the year of `now`. */
export function formatLeavePeriod(fromDate: string, toDate: string, now: string): string {
  const range = formatDateRange(fromDate, toDate);
  return moment(toDate).isSame(now, "year") ? range : `${range} ${moment(toDate).year()}`;
}

export function formatLeaveDate(date: string, now: string): string {
  return formatLeavePeriod(date, date, now);
}

export function describePeriod({ fromDate, toDate }: LeaveRequest, now: string): string {
  return fromDate && toDate ? formatLeavePeriod(fromDate, toDate, now) : "Cash-out";
}

/** `22–26 Mar · 38 h` or `Cash-out · 38 h` */
export function describeRequest(request: LeaveRequest, now: string): string {
  return joinDetails(describePeriod(request, now), formatLeaveHours(request.centihours));
}

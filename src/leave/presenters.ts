import { LEAVE_TYPE_LABELS, type LeaveStatus } from "@utebook/domain/leave";
import { joinDetails } from "@utebook/domain/textFormats";
import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";

import { type LeaveRequest, leaveRequestEntity } from "../entities/leave";
import type { RecordPresenter } from "../session/recordPresenter";
import { describeRequest } from "./leaveLabels";

const STATUS_LABELS: Record<LeaveStatus, string> = {
  sent: "Requested",
  approved: "Approved",
  declined: "Declined",
  withdrawn: "Withdrawn",
  cancelled: "Cancelled",
};

const leaveRequestPresenter: RecordPresenter<LeaveRequest> = {
  entity: leaveRequestEntity,
  summarizeRecord: (request) => ({
    icon: CalendarBlankIcon,
    title: `${LEAVE_TYPE_LABELS[request.type]} ${request.status === "withdrawn" ? "withdrawal" : "request"}`,
    subtitle: describeRequest(request, request.requestedAt),
    details: joinDetails(STATUS_LABELS[request.status], request.reply || request.note),
  }),
};

export const LEAVE_PRESENTERS: RecordPresenter[] = [leaveRequestPresenter];

import { LEAVE_TYPE_LABELS } from "@utebook/domain/leave";
import { router } from "expo-router";
import type { ReactNode } from "react";

import type { LocalLeaveRequest } from "../entities/leave";
import { Row } from "../ui/Row";
import { describeRequest } from "./leaveLabels";
import { LeaveStatusChip } from "./LeaveStatusChip";

interface LeaveRequestRowProps {
  request: LocalLeaveRequest;
  now: string;
}

export function LeaveRequestRow({ request, now }: LeaveRequestRowProps): ReactNode {
  const description = describeRequest(request, now);
  const officeText = request.rejection?.message ?? (request.reply && `“${request.reply}”`);
  return (
    <Row
      title={LEAVE_TYPE_LABELS[request.type]}
      subtitle={officeText ? `${description}\n${officeText}` : description}
      value={<LeaveStatusChip request={request} />}
      onPress={() => router.navigate(`/leave/${request.id}`)}
    />
  );
}

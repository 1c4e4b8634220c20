import { Anchor } from "@mantine/core";
import { CopyIcon, ProhibitIcon } from "@phosphor-icons/react";
import { formatLeaveHours } from "@utebook/domain/leave";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { describeRequest } from "./describeRequest";

interface OverlapNoticesProps {
  request: Schemas["UndecidedLeaveRequest"];
  onCancel: (approvedRequest: Schemas["LeaveRequest"]) => void;
}

export function OverlapNotices({ request, onCancel }: OverlapNoticesProps): ReactNode {
  const { overlappingRequests, overLimitDay } = request;
  return (
    <>
      {overlappingRequests.map((approvedRequest) => (
        <Notice key={approvedRequest.id} tone="warning" icon={CopyIcon}>
          Overlaps approved leave: {describeRequest(approvedRequest)}.{" "}
          <Anchor component="button" onClick={() => onCancel(approvedRequest)}>
            Cancel that leave
          </Anchor>
        </Notice>
      ))}
      {overLimitDay && (
        <Notice tone="danger" icon={ProhibitIcon}>
          You can’t approve both, because they would pay {formatLeaveHours(overLimitDay.centihours)}{" "}
          for {formatDate(overLimitDay.date)}.
        </Notice>
      )}
    </>
  );
}

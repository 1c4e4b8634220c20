import { Button } from "@mantine/core";
import {
  ArrowUUpLeftIcon,
  CheckIcon,
  HourglassIcon,
  ProhibitIcon,
  XIcon,
} from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import type { LeaveStatus } from "@utebook/domain/leave";
import { joinDetails } from "@utebook/domain/textFormats";
import { type ComponentProps, type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { StatusChip } from "../ui/StatusChip";
import { useWorkerName } from "../workers/useWorkerName";
import { DecisionModal, type DraftDecision } from "./DecisionModal";
import { describeRequest } from "./describeRequest";

const STATUS_CHIPS: Record<LeaveStatus, ComponentProps<typeof StatusChip>> = {
  sent: { label: "To decide", tone: "info", icon: HourglassIcon },
  approved: { label: "Approved", tone: "success", icon: CheckIcon },
  declined: { label: "Declined", tone: "danger", icon: XIcon },
  withdrawn: { label: "Withdrawn", tone: "neutral", icon: ArrowUUpLeftIcon },
  cancelled: { label: "Cancelled", tone: "neutral", icon: ProhibitIcon },
};

interface ClosedRequestRowProps {
  request: Schemas["LeaveRequest"];
  onCancel: () => void;
}

function ClosedRequestRow({ request, onCancel }: ClosedRequestRowProps): ReactNode {
  const workerName = useWorkerName(request.workerId);
  const description = describeRequest(request);
  const subtitle = joinDetails(
    description,
    request.note && `“${request.note}”`,
    request.reply && `You replied “${request.reply}”`,
  );
  return (
    <Row personName={workerName} title={workerName} subtitle={subtitle}>
      {request.status === "approved" && (
        <Button
          variant="subtle"
          size="sm"
          aria-label={`Cancel leave: ${workerName}, ${description}`}
          onClick={onCancel}
        >
          Cancel leave
        </Button>
      )}
      <StatusChip {...STATUS_CHIPS[request.status]} />
    </Row>
  );
}

export function ClosedRequests(): ReactNode {
  const [page, setPage] = useState(1);
  const [decision, setDecision] = useState<DraftDecision | null>(null);
  const requestsQuery = api.useQuery(
    "get",
    "/api/leave/requests/closed",
    { params: { query: { page } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryBoundary query={requestsQuery}>
      {({ requests, ...pageInfo }) =>
        requests.length > 0 && (
          <Section title="Earlier requests">
            <RowGroup label="Earlier requests">
              {requests.map((request) => (
                <ClosedRequestRow
                  key={request.id}
                  request={request}
                  onCancel={() => setDecision({ request, status: "cancelled" })}
                />
              ))}
            </RowGroup>
            <PageFooter pageInfo={pageInfo} noun="request" onPageChange={setPage} />
            {decision && <DecisionModal {...decision} onClose={() => setDecision(null)} />}
          </Section>
        )
      }
    </QueryBoundary>
  );
}

import { Box, Button, Card, Group, Stack, Text } from "@mantine/core";
import { InfoIcon, WarningIcon } from "@phosphor-icons/react";
import { formatLeaveHours } from "@utebook/domain/leave";
import { getCashOutAdvice } from "@utebook/domain/leaveRules";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { PersonAvatar } from "../ui/PersonAvatar";
import { useWorkerName } from "../workers/useWorkerName";
import type { DraftDecision } from "./DecisionModal";
import { describeRequest } from "./describeRequest";
import { OverlapNotices } from "./OverlapNotices";
import { useBalanceLookup } from "./useBalanceLookup";

interface RequestCardProps {
  request: Schemas["UndecidedLeaveRequest"];
  onDecide: (decision: DraftDecision) => void;
}

export function RequestCard({ request, onDecide }: RequestCardProps): ReactNode {
  const workerName = useWorkerName(request.workerId);
  const findBalance = useBalanceLookup();
  const balance = findBalance(request.workerId, request.type);
  const remainingCentihours = (balance?.centihours ?? 0) - request.centihours;
  const advice = request.kind === "cashOut" && getCashOutAdvice(request.type, remainingCentihours);
  const isOverBalance = balance !== undefined && remainingCentihours < 0;
  const hasWarning =
    isOverBalance || request.overlappingRequests.length > 0 || (advice && advice.isWarning);
  const description = describeRequest(request);
  return (
    <Card component="section" aria-label={`${workerName}, ${description}`} p="lg">
      <Stack gap="sm">
        <Group gap="sm">
          <PersonAvatar name={workerName} />
          <Box flex="1 1 16rem" miw={0}>
            <Text fz="lg" fw={700}>
              {workerName}
            </Text>
            <Text fw={600}>{description}</Text>
            <Caption>
              {joinDetails(
                `Asked ${formatRelativeTime(request.requestedAt)}`,
                balance
                  ? `would leave ${formatLeaveHours(remainingCentihours)} of ${formatLeaveHours(balance.centihours)}`
                  : "no balance is set",
              )}
            </Caption>
          </Box>
          <Button variant="default" onClick={() => onDecide({ request, status: "declined" })}>
            Decline
          </Button>
          <Button
            variant={hasWarning ? "default" : "filled"}
            disabled={request.overLimitDay !== null}
            onClick={() => onDecide({ request, status: "approved" })}
          >
            Approve
          </Button>
        </Group>
        {request.note && <Text>“{request.note}”</Text>}
        <OverlapNotices
          request={request}
          onCancel={(approvedRequest) =>
            onDecide({ request: approvedRequest, status: "cancelled" })
          }
        />
        {isOverBalance && (
          <Notice tone="warning" icon={WarningIcon}>
            This is {formatLeaveHours(-remainingCentihours)} more than the balance.
          </Notice>
        )}
        {advice && (
          <Notice
            tone={advice.isWarning ? "warning" : "neutral"}
            icon={advice.isWarning ? WarningIcon : InfoIcon}
          >
            {advice.message}
          </Notice>
        )}
      </Stack>
    </Card>
  );
}

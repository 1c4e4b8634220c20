import { formatLeaveHours, LEAVE_TYPE_SHORT_LABELS, LEAVE_TYPES } from "@utebook/domain/leave";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { StatTile } from "../ui/StatTile";
import { formatLeaveDate } from "./leaveLabels";
import { LeaveRequestRow } from "./LeaveRequestRow";
import { useLeaveBalances, useLeaveRequests } from "./useLeave";

const MAX_RECENT_REQUEST_COUNT = 3;

function Balances({ now }: { now: string }): ReactNode {
  const balances = useLeaveBalances();
  const [firstDate, ...otherDates] = new Set([...balances.values()].map(({ asOf }) => asOf));
  if (!firstDate) {
    return (
      <>
        <SectionLabel title="Leave" />
        <RowGroup>
          <Row
            title="No balances yet"
            subtitle="They show here once the office sets them. You can still ask for time off."
          />
        </RowGroup>
      </>
    );
  }
  const hasCommonDate = otherDates.length === 0;
  return (
    <>
      <SectionLabel
        title="Leave"
        detail={`As of ${hasCommonDate ? formatLeaveDate(firstDate, now) : "the dates shown"}`}
      />
      <Columns minWidth={100}>
        {LEAVE_TYPES.map((type) => {
          const balance = balances.get(type);
          return (
            <StatTile
              key={type}
              label={LEAVE_TYPE_SHORT_LABELS[type]}
              value={balance ? formatLeaveHours(balance.centihours) : "Not set"}
              detail={balance && !hasCommonDate ? formatLeaveDate(balance.asOf, now) : undefined}
            />
          );
        })}
      </Columns>
    </>
  );
}

/** The Me tab's balances, leave actions and most recent requests. */
export function LeaveOverview(): ReactNode {
  const now = useCurrentTime();
  const hasBalances = useLeaveBalances().size > 0;
  const requests = useLeaveRequests();
  return (
    <>
      <Balances now={now} />
      <Columns minWidth={150}>
        <Button label="Request leave" onPress={() => router.navigate("/leave/new")} />
        {hasBalances && (
          <Button
            label="Cash out"
            variant="secondary"
            onPress={() => router.navigate("/leave/cash-out")}
          />
        )}
      </Columns>
      {requests.length > 0 && (
        <>
          <SectionLabel title="Requests" />
          <RowGroup>
            {requests.slice(0, MAX_RECENT_REQUEST_COUNT).map((request) => (
              <LeaveRequestRow key={request.id} request={request} now={now} />
            ))}
            {requests.length > MAX_RECENT_REQUEST_COUNT && (
              <Row
                title={`See all ${requests.length} requests`}
                onPress={() => router.navigate("/leave")}
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
}

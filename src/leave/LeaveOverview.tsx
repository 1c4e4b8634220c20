import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCurrentTime } from "../device/useCurrentTime";
import { Button } from "../ui/Button";
import { Columns } from "../ui/Columns";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { LeaveBalances } from "./LeaveBalances";
import { LeaveRequestRow } from "./LeaveRequestRow";
import { useLeaveBalances, useLeaveRequests } from "./useLeave";

const MAX_RECENT_REQUEST_COUNT = 3;

/** The Me tab's balances, leave actions and most recent requests. */
export function LeaveOverview(): ReactNode {
  const now = useCurrentTime();
  const hasBalances = useLeaveBalances().size > 0;
  const requests = useLeaveRequests();
  return (
    <>
      <LeaveBalances now={now} />
      <Columns>
        <Button
          label="Request leave"
          style={styles.requestButton}
          onPress={() => router.navigate("/leave/new")}
        />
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

const styles = StyleSheet.create({
  requestButton: { paddingHorizontal: 4 },
});

import { CalendarBlankIcon } from "phosphor-react-native/src/icons/CalendarBlank";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { SyncRefreshControl } from "../session/SyncRefreshControl";
import { EmptyState } from "../ui/EmptyState";
import { GroupedList } from "../ui/GroupedList";
import { StackHeader } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { LeaveRequestRow } from "./LeaveRequestRow";
import { isOpenRequest } from "./leaveRequests";
import { useLeaveRequests } from "./useLeave";

export function LeaveRequestsScreen(): ReactNode {
  const now = useCurrentTime();
  const requests = useLeaveRequests();
  const sections = [
    { title: "Open", items: requests.filter(isOpenRequest) },
    { title: "Earlier", items: requests.filter((request) => !isOpenRequest(request)) },
  ];
  return (
    <Screen header={<StackHeader title="Leave requests" />}>
      <GroupedList
        sections={sections}
        getKey={(request) => request.id}
        renderRow={(request) => <LeaveRequestRow request={request} now={now} />}
        emptyState={
          <EmptyState
            icon={CalendarBlankIcon}
            title="No requests yet"
            message="Ask for time off or a cash-out from the Me tab."
          />
        }
        refreshControl={<SyncRefreshControl />}
      />
    </Screen>
  );
}

import { CalendarCheckIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature, PendingTask } from "../feature";
import { LeavePage } from "./LeavePage";

const sidebarItem = { label: "Leave", path: "/leave", icon: CalendarCheckIcon };

export function useUndecidedRequestsTask(): PendingTask {
  const count = api.useQuery("get", "/api/leave/requests/undecided").data?.length ?? 0;
  return { sidebarItem, count, title: `${formatCount(count, "leave request")} to decide` };
}

export const leaveFeature: ConsoleFeature = {
  routes: [{ path: "/leave", Component: LeavePage }],
  sidebarItem,
};

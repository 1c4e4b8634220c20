import { CalendarCheckIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { formatCount } from "../ui/formats";
import { LeavePage } from "./LeavePage";
import { useUndecidedRequestCount } from "./queries";

export const leaveFeature: ConsoleFeature = {
  routes: [{ path: "/leave", Component: LeavePage }],
  sidebarItem: {
    label: "Leave",
    path: "/leave",
    icon: CalendarCheckIcon,
    useCount: useUndecidedRequestCount,
    describeCount: (count) => `${formatCount(count, "leave request")} to decide`,
  },
};

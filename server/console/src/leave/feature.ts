import { CalendarCheckIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature } from "../feature";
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

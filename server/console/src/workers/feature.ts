import { UsersIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature } from "../feature";
import { useBankAccountChangeCount } from "./useBankAccountChanges";
import { WorkerPage } from "./WorkerPage";
import { WorkersPage } from "./WorkersPage";

export const workersFeature: ConsoleFeature = {
  routes: [
    { path: "/workers", Component: WorkersPage },
    { path: "/workers/:id", Component: WorkerPage },
  ],
  sidebarItem: {
    label: "Workers",
    path: "/workers",
    icon: UsersIcon,
    useCount: useBankAccountChangeCount,
    describeCount: (count) => `${formatCount(count, "changed bank account")} to check`,
  },
};

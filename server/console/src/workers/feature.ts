import { UsersIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";

import type { ConsoleFeature, PendingTask } from "../feature";
import { useBankAccountChanges } from "./useBankAccountChanges";
import { WorkerPage } from "./WorkerPage";
import { WorkersPage } from "./WorkersPage";

const sidebarItem = { label: "Workers", path: "/workers", icon: UsersIcon };

export function useBankAccountChangesTask(): PendingTask {
  const count = useBankAccountChanges().length;
  return { sidebarItem, count, title: `${formatCount(count, "changed bank account")} to check` };
}

export const workersFeature: ConsoleFeature = {
  routes: [
    { path: "/workers", Component: WorkersPage },
    { path: "/workers/:id", Component: WorkerPage },
  ],
  sidebarItem,
};

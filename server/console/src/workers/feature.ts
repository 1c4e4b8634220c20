import { UsersIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { WorkersPage } from "./WorkersPage";

export const workersFeature: ConsoleFeature = {
  routes: [{ path: "/workers", Component: WorkersPage }],
  sidebarItem: { label: "Workers", path: "/workers", icon: UsersIcon },
};

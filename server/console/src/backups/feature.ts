import { HardDrivesIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { BackupsPage } from "./BackupsPage";

export const backupsFeature: ConsoleFeature = {
  routes: [{ path: "/backups", Component: BackupsPage }],
  sidebarItem: { label: "Backups", path: "/backups", icon: HardDrivesIcon },
};

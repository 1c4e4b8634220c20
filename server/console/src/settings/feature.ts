import { GearSixIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { SettingsPage } from "./SettingsPage";

export const settingsFeature: ConsoleFeature = {
  routes: [{ path: "/settings", Component: SettingsPage }],
  sidebarItem: { label: "Settings", path: "/settings", icon: GearSixIcon },
};

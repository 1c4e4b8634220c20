import { HouseIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { TodayPage } from "./TodayPage";

export const todayFeature: ConsoleFeature = {
  routes: [{ path: "/today", Component: TodayPage }],
  sidebarItem: { label: "Today", path: "/today", icon: HouseIcon },
};

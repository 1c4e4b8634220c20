import { ClockIcon } from "@phosphor-icons/react";

import type { ConsoleFeature } from "../feature";
import { TimesheetsPage } from "./TimesheetsPage";

export const timesheetsFeature: ConsoleFeature = {
  routes: [{ path: "/timesheets", Component: TimesheetsPage }],
  sidebarItem: { label: "Timesheets", path: "/timesheets", icon: ClockIcon },
};

import { ClockIcon } from "@phosphor-icons/react";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature } from "../feature";
import { TimesheetsPage } from "./TimesheetsPage";

function useUnapprovedTimesheetCount(): number {
  const { data: weeks = [] } = api.useQuery("get", "/api/timesheets/unapproved-weeks");
  return sumBy(weeks, (week) => week.workerCount);
}

export const timesheetsFeature: ConsoleFeature = {
  routes: [{ path: "/timesheets", Component: TimesheetsPage }],
  sidebarItem: {
    label: "Timesheets",
    path: "/timesheets",
    icon: ClockIcon,
    useCount: useUnapprovedTimesheetCount,
    describeCount: (count) => `${formatCount(count, "timesheet")} to approve`,
  },
};

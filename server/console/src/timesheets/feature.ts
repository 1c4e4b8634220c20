import { ClockIcon } from "@phosphor-icons/react";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatCount } from "@utebook/domain/textFormats";

import { api } from "../api/client";
import type { ConsoleFeature, PendingTask } from "../feature";
import { TimesheetsPage } from "./TimesheetsPage";

const sidebarItem = { label: "Timesheets", path: "/timesheets", icon: ClockIcon };

export function useUnapprovedTimesheetsTask(): PendingTask {
  const { data: weeks = [] } = api.useQuery("get", "/api/timesheets/unapproved-weeks");
  const [oldestWeek] = weeks;
  const count = sumBy(weeks, (week) => week.workerCount);
  return {
    sidebarItem,
    count,
    title: `${formatCount(count, "timesheet")} to approve`,
    path: oldestWeek && `/timesheets?date=${oldestWeek.weekStartDate}`,
  };
}

export const timesheetsFeature: ConsoleFeature = {
  routes: [{ path: "/timesheets", Component: TimesheetsPage }],
  sidebarItem,
};

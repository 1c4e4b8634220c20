import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { DownloadSimpleIcon, PlusIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { getWeekEndDate, getWeekStartDate, MONDAY } from "@utebook/domain/localDate";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { NoWorkersState } from "../workers/NoWorkersState";
import { UnpairedWorkersNotice } from "../workers/UnpairedWorkersNotice";
import { FlaggedShiftReview } from "./FlaggedShiftReview";
import { HoursByJob } from "./HoursByJob";
import { NoShiftsState } from "./NoShiftsState";
import { OvertimeList } from "./OvertimeList";
import { ShiftFormModal } from "./ShiftFormModal";
import { StaleSyncNotices } from "./StaleSyncNotices";
import { SummaryTiles } from "./SummaryTiles";
import { groupByWeek, listShifts } from "./timesheetSummary";
import { UnapprovedWeeksNotice } from "./UnapprovedWeeksNotice";
import { useSelectedDate } from "./useSelectedDate";
import { WeekGrid } from "./WeekGrid";
import { WeekNavigation } from "./WeekNavigation";

function WeekContent({ timesheets }: { timesheets: Schemas["Timesheet"][] }): ReactNode {
  const shifts = listShifts(timesheets);
  const groups = groupByWeek(timesheets);
  if (timesheets.length === 0) {
    return (
      <NoWorkersState message="Add a worker, add a job and pair their phone. Their hours then arrive here by themselves." />
    );
  }
  if (shifts.length === 0 && timesheets.every(({ deletedShifts }) => deletedShifts.length === 0)) {
    return (
      <>
        <StaleSyncNotices timesheets={timesheets} />
        <NoShiftsState />
      </>
    );
  }
  return (
    <>
      <SummaryTiles timesheets={timesheets} />
      <StaleSyncNotices timesheets={timesheets} />
      <UnpairedWorkersNotice />
      {groups.map((group) => (
        <WeekGrid key={group.weekStartDate} group={group} hasHeading={groups.length > 1} />
      ))}
      <OvertimeList timesheets={timesheets} />
      {shifts.length > 0 && <HoursByJob shifts={shifts} />}
    </>
  );
}

export function TimesheetsPage(): ReactNode {
  const [date, setDate] = useSelectedDate();
  const [isAdding, addModal] = useDisclosure();
  const timesheetsQuery = api.useQuery(
    "get",
    "/api/timesheets",
    { params: { query: { date } } },
    { placeholderData: keepPreviousData },
  );
  const loadedTimesheets = timesheetsQuery.data ?? [];
  const weekStartDate =
    groupByWeek(loadedTimesheets)[0]?.weekStartDate ?? getWeekStartDate(date, MONDAY);
  return (
    <>
      <PageHeader
        title="Timesheets"
        status={<WeekNavigation date={date} weekStartDate={weekStartDate} onChange={setDate} />}
      >
        {loadedTimesheets.length > 0 && (
          <Button
            variant="default"
            px="md"
            leftSection={<PlusIcon weight="bold" />}
            onClick={addModal.open}
          >
            Add shift
          </Button>
        )}
        <Button
          component={Link}
          to={`/timesheets/export?date=${getWeekEndDate(weekStartDate)}`}
          variant="default"
          px="md"
          leftSection={<DownloadSimpleIcon weight="bold" />}
        >
          Export
        </Button>
        <FlaggedShiftReview timesheets={loadedTimesheets} />
      </PageHeader>
      <UnapprovedWeeksNotice date={date} />
      <QueryBoundary query={timesheetsQuery}>
        {(timesheets) => <WeekContent timesheets={timesheets} />}
      </QueryBoundary>
      {isAdding && <ShiftFormModal workDate={date} onClose={addModal.close} />}
    </>
  );
}

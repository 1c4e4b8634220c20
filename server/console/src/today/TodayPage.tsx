import { SimpleGrid, Stack } from "@mantine/core";
import { getLocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { HoursByJob } from "../timesheets/HoursByJob";
import { isFlagged, listShifts } from "../timesheets/timesheetSummary";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { useCurrentTime } from "../ui/useCurrentTime";
import { ClockedOnList } from "./ClockedOnList";
import { FirstSteps } from "./FirstSteps";
import { PendingTaskList } from "./PendingTaskList";
import { PhoneSyncList } from "./PhoneSyncList";
import { WeekSummary } from "./WeekSummary";

export function TodayPage(): ReactNode {
  const now = useCurrentTime();
  const today = getLocalDate(now);
  const phonesQuery = api.useQuery("get", "/api/phones");
  const { data: timesheets = [] } = api.useQuery("get", "/api/timesheets", {
    params: { query: { date: today } },
  });
  const shifts = listShifts(timesheets);
  return (
    <>
      <PageHeader title="Today" subtitle={dayjs(now).format("dddd D MMMM")} />
      <QueryBoundary query={phonesQuery}>
        {(phones) => (
          <>
            {shifts.length > 0 && <WeekSummary timesheets={timesheets} today={today} />}
            <FirstSteps hasPhone={phones.length > 0} />
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <PendingTaskList flaggedShiftCount={shifts.filter(isFlagged).length} />
              <Stack>
                <ClockedOnList now={now} />
                <PhoneSyncList phones={phones} now={now} />
              </Stack>
            </SimpleGrid>
            {shifts.length > 0 && <HoursByJob shifts={shifts} />}
          </>
        )}
      </QueryBoundary>
    </>
  );
}

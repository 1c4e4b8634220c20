import { SimpleGrid, Stack } from "@mantine/core";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { SummaryTiles } from "../timesheets/SummaryTiles";
import { listShifts } from "../timesheets/timesheetSummary";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { SectionLabel } from "../ui/SectionLabel";
import { useCurrentTime } from "../ui/useCurrentTime";
import { ClockedOnList } from "./ClockedOnList";
import { FirstSteps } from "./FirstSteps";
import { PendingTaskList } from "./PendingTaskList";
import { PhoneSyncList } from "./PhoneSyncList";

function WeekSummary({ date }: { date: LocalDate }): ReactNode {
  const { data: timesheets = [] } = api.useQuery("get", "/api/timesheets", {
    params: { query: { date } },
  });
  if (listShifts(timesheets).length === 0) {
    return null;
  }
  return (
    <Stack component="section" gap={8}>
      <SectionLabel>This week so far</SectionLabel>
      <SummaryTiles timesheets={timesheets} />
    </Stack>
  );
}

export function TodayPage(): ReactNode {
  const now = useCurrentTime();
  const phonesQuery = api.useQuery("get", "/api/phones");
  return (
    <>
      <PageHeader title="Today" subtitle={dayjs(now).format("dddd D MMMM")} />
      <QueryBoundary query={phonesQuery}>
        {(phones) => (
          <>
            <WeekSummary date={getLocalDate(now)} />
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              <Stack>
                <FirstSteps hasPhone={phones.length > 0} />
                <PendingTaskList />
              </Stack>
              <Stack>
                <ClockedOnList now={now} />
                <PhoneSyncList phones={phones} now={now} />
              </Stack>
            </SimpleGrid>
          </>
        )}
      </QueryBoundary>
    </>
  );
}

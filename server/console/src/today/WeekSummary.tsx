import { Box, Group, Stack, Text, Title } from "@mantine/core";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatCentihours, formatHours } from "@utebook/domain/hours";
import type { LocalDate } from "@utebook/domain/localDate";
import { formatCents } from "@utebook/domain/money";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { listDayTotals, sumCentihours } from "../timesheets/timesheetSummary";
import { SummaryCard } from "../ui/SummaryCard";
import classes from "./WeekSummary.module.css";

const TITLE = "This week so far";

interface WeekSummaryProps {
  timesheets: Schemas["Timesheet"][];
  today: LocalDate;
}

export function WeekSummary({ timesheets, today }: WeekSummaryProps): ReactNode {
  const dayTotals = listDayTotals(timesheets);
  const maxCentihours = Math.max(1, ...dayTotals.map((total) => total.centihours));
  const payCents = sumBy(timesheets, (timesheet) => timesheet.payCents);
  return (
    <SummaryCard label={TITLE}>
      <Group justify="space-between" gap="1rem 2.5rem">
        <Stack gap={4}>
          <Title order={2} fz="md" fw={600} c="dimmed">
            {TITLE}
          </Title>
          <Text fz="2.875rem" fw={800} lh={1.1}>
            {formatHours(sumCentihours(timesheets))}
          </Text>
          <Text c="dimmed">{formatCents(payCents)} at base rates</Text>
        </Stack>
        <ul aria-label="Hours by day" className={classes.days}>
          {dayTotals.map(({ date, centihours }) => (
            <li key={date} aria-current={date === today && "date"} className={classes.day}>
              <span>{dayjs(date).format("ddd")}</span>
              <div className={classes.track}>
                <Box h={`${(centihours / maxCentihours) * 100}%`} bg="var(--color-accent)" />
              </div>
              <span>{centihours > 0 ? formatCentihours(centihours) : "–"}</span>
            </li>
          ))}
        </ul>
      </Group>
    </SummaryCard>
  );
}

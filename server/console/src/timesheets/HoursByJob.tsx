import { Anchor, Card, Progress, Text, Title } from "@mantine/core";
import { formatHours } from "@utebook/domain/hours";
import { Fragment, type ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import classes from "./HoursByJob.module.css";
import { listJobTotals } from "./timesheetSummary";

export function HoursByJob({ shifts }: { shifts: Schemas["TimesheetShift"][] }): ReactNode {
  const totals = listJobTotals(shifts);
  const maxCentihours = Math.max(1, ...totals.map((total) => total.centihours));
  return (
    <Card component="section">
      <Title order={2} size="h3" mb="sm">
        Hours by job
      </Title>
      <div className={classes.chart}>
        {totals.map(({ jobId, jobNumber, customerName, centihours }) => (
          <Fragment key={jobId}>
            <Anchor component={Link} to={`/jobs/${jobId}`} truncate>
              {customerName}{" "}
              <Text span size="sm" c="dimmed">
                {jobNumber}
              </Text>
            </Anchor>
            <Progress aria-hidden value={(centihours / maxCentihours) * 100} />
            <Text fw={700} ta="right">
              {formatHours(centihours)}
            </Text>
          </Fragment>
        ))}
      </div>
    </Card>
  );
}

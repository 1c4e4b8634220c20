import { Anchor } from "@mantine/core";
import { CalendarCheckIcon } from "@phosphor-icons/react";
import { listWeekDates, type LocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import { formatWeek } from "../ui/formats";
import { Notice } from "../ui/Notice";

/** Links to the oldest unapproved week that does not contain `date`. */
export function UnapprovedWeeksNotice({ date }: { date: LocalDate }): ReactNode {
  const { data = [] } = api.useQuery("get", "/api/timesheets/unapproved-weeks");
  const weeks = data.filter((week) => !listWeekDates(week.weekStartDate).includes(date));
  const [oldestWeek] = weeks;
  if (!oldestWeek) {
    return null;
  }
  return (
    <div data-print="hidden">
      <Notice tone="info" icon={CalendarCheckIcon}>
        You have {formatCount(weeks.length, "other week")} to approve.{" "}
        <Anchor component={Link} to={`/timesheets?date=${oldestWeek.weekStartDate}`}>
          Go to {formatWeek(oldestWeek.weekStartDate)}
        </Anchor>
      </Notice>
    </div>
  );
}

import { SimpleGrid } from "@mantine/core";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatCentihours } from "@utebook/domain/hours";
import { formatCents } from "@utebook/domain/money";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatTile } from "../ui/StatTile";
import {
  isFlagged,
  isOverOrdinaryHours,
  listShifts,
  ORDINARY_WEEK_HOURS,
  sumCentihours,
} from "./timesheetSummary";

export function SummaryTiles({ timesheets }: { timesheets: Schemas["Timesheet"][] }): ReactNode {
  const payCents = sumBy(timesheets, (timesheet) => timesheet.payCents);
  const overtimeCount = timesheets.filter(isOverOrdinaryHours).length;
  const flaggedCount = listShifts(timesheets).filter(isFlagged).length;
  return (
    <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="sm">
      <StatTile label="Hours" value={formatCentihours(sumCentihours(timesheets))} />
      <StatTile label="Pay at base rates" value={formatCents(payCents)} />
      <StatTile
        label={`Over ${ORDINARY_WEEK_HOURS} hours`}
        value={formatCount(overtimeCount, "worker")}
      />
      <StatTile label="To check" value={formatCount(flaggedCount, "shift")} />
    </SimpleGrid>
  );
}

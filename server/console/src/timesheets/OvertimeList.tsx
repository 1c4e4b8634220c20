import { Button } from "@mantine/core";
import { ClockCountdownIcon } from "@phosphor-icons/react";
import { formatHours } from "@utebook/domain/hours";
import { joinDetails } from "@utebook/domain/textFormats";
import { type ReactNode, useState } from "react";

import type { Schemas } from "../api/types";
import { Row, RowGroup } from "../ui/RowGroup";
import { OvertimeModal } from "./OvertimeModal";
import { ORDINARY_WEEK_HOURS } from "./timesheetSummary";
import { getMarkedCentihours, getUnmarkedCentihours, listOvertimeEntries } from "./weekOvertime";

/** Returns an empty string for a week of ordinary hours only. */
function describeOvertime(timesheet: Schemas["Timesheet"]): string {
  const markedCentihours = getMarkedCentihours(timesheet);
  const unmarkedCentihours = getUnmarkedCentihours(listOvertimeEntries(timesheet));
  return joinDetails(
    markedCentihours > 0 && `${formatHours(markedCentihours)} marked as overtime`,
    unmarkedCentihours > 0 &&
      `${formatHours(unmarkedCentihours)} over ${ORDINARY_WEEK_HOURS} not marked as overtime`,
  );
}

export function OvertimeList({ timesheets }: { timesheets: Schemas["Timesheet"][] }): ReactNode {
  const [editedTimesheet, setEditedTimesheet] = useState<Schemas["Timesheet"] | null>(null);
  const listedTimesheets = timesheets.filter((timesheet) => describeOvertime(timesheet) !== "");
  return (
    <>
      {listedTimesheets.length > 0 && (
        <RowGroup label="Overtime">
          {listedTimesheets.map((timesheet) => (
            <Row
              key={timesheet.workerId}
              icon={ClockCountdownIcon}
              title={`${timesheet.workerName} worked ${formatHours(timesheet.centihours)}`}
              subtitle={describeOvertime(timesheet)}
            >
              <Button
                variant="default"
                size="sm"
                aria-label={`Mark overtime for ${timesheet.workerName}`}
                onClick={() => setEditedTimesheet(timesheet)}
              >
                Mark overtime
              </Button>
            </Row>
          ))}
        </RowGroup>
      )}
      {editedTimesheet && (
        <OvertimeModal timesheet={editedTimesheet} onClose={() => setEditedTimesheet(null)} />
      )}
    </>
  );
}

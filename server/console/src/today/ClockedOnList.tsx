import { Anchor } from "@mantine/core";
import { CoffeeIcon, TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatRelativeTime } from "../ui/formats";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";
import { StatusChip } from "../ui/StatusChip";

function ShiftStatusChip({ shift }: { shift: Schemas["RunningShift"] }): ReactNode {
  if (shift.isLong) {
    return <StatusChip tone="warning" icon={WarningIcon} label="No finish yet" />;
  }
  return shift.state === "onBreak" ? (
    <StatusChip tone="info" icon={CoffeeIcon} label="On break" />
  ) : (
    <StatusChip tone="success" icon={TimerIcon} label="Working" />
  );
}

export function ClockedOnList({ now }: { now: Date }): ReactNode {
  const query = api.useQuery("get", "/api/shifts/running");
  return (
    <Section title="Clocked on" detail="At each phone’s last sync">
      <QueryBoundary query={query}>
        {(shifts) => (
          <RowGroup label="Clocked on">
            {shifts.map((shift) => (
              <Row
                key={shift.id}
                personName={shift.workerName}
                title={
                  <Anchor component={Link} to={`/timesheets?date=${shift.workDate}`} inherit>
                    {shift.workerName}
                  </Anchor>
                }
                subtitle={
                  <>
                    {joinDetails(shift.jobNumber, shift.customerName)}
                    <br />
                    Since {formatRelativeTime(shift.startAt, now)}
                  </>
                }
              >
                <ShiftStatusChip shift={shift} />
              </Row>
            ))}
            {shifts.length === 0 && (
              <Row
                icon={TimerIcon}
                title="Nobody was clocked on"
                subtitle="Shifts started on site arrive with the next sync."
              />
            )}
          </RowGroup>
        )}
      </QueryBoundary>
    </Section>
  );
}

import { Button } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { CheckCircleIcon } from "@phosphor-icons/react";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { formatDate } from "../ui/formats";
import { Section } from "../ui/Section";
import { ShiftCard } from "./ShiftCard";
import { ShiftDrawer } from "./ShiftDrawer";
import { isFlagged } from "./timesheetSummary";

export function FlaggedShiftReview({
  timesheets,
}: {
  timesheets: Schemas["Timesheet"][];
}): ReactNode {
  const [isOpen, drawer] = useDisclosure();
  const entries = timesheets.flatMap(({ workerName, shifts }) =>
    shifts.filter(isFlagged).map((shift) => ({ workerName, shift })),
  );
  return (
    <>
      {entries.length > 0 && (
        <Button onClick={drawer.open}>Review {formatCount(entries.length, "shift")}</Button>
      )}
      <ShiftDrawer title="Shifts to check" isOpen={isOpen} onClose={drawer.close}>
        {(openDialog) => (
          <>
            {entries.map(({ workerName, shift }) => (
              <Section key={shift.id} title={workerName} detail={formatDate(shift.workDate)}>
                <ShiftCard shift={shift} onOpenDialog={openDialog} />
              </Section>
            ))}
            {entries.length === 0 && (
              <EmptyState
                icon={CheckCircleIcon}
                tone="success"
                title="Nothing left to check"
                message="No shift in this week is flagged any more."
              />
            )}
          </>
        )}
      </ShiftDrawer>
    </>
  );
}

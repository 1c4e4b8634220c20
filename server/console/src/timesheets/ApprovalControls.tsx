import { Button, Group, Stack } from "@mantine/core";
import { LockKeyIcon, WarningIcon } from "@phosphor-icons/react";
import { formatHours } from "@utebook/domain/hours";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { formatDate, formatTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { showError } from "../ui/notifications";
import { StatusChip } from "../ui/StatusChip";
import { focusAdjacentCell } from "./gridNavigation";
import { SHIFT_FLAG_MESSAGES } from "./shiftFlags";
import { isApprovable, isFlagged, ORDINARY_WEEK_HOURS } from "./timesheetSummary";
import { UnlockButton } from "./UnlockButton";
import { getUnmarkedCentihours, listOvertimeEntries } from "./weekOvertime";

interface FlagListProps {
  shifts: Schemas["TimesheetShift"][];
  unmarkedCentihours: number;
}

function FlagList({ shifts, unmarkedCentihours }: FlagListProps): ReactNode {
  return (
    <Stack gap={8}>
      {shifts.map(({ id, workDate, startAt, flags }) => (
        <Notice key={id} tone="warning" icon={WarningIcon}>
          {formatDate(workDate)}, from {formatTime(startAt)}.{" "}
          {flags.map((flag) => SHIFT_FLAG_MESSAGES[flag]).join(" ")}
        </Notice>
      ))}
      {unmarkedCentihours > 0 && (
        <Notice tone="warning" icon={WarningIcon}>
          {formatHours(unmarkedCentihours)} over {ORDINARY_WEEK_HOURS} isn’t marked as overtime, so
          it goes to payroll as ordinary hours.
        </Notice>
      )}
    </Stack>
  );
}

export function ApprovalControls({ timesheet }: { timesheet: Schemas["Timesheet"] }): ReactNode {
  const approveShifts = api.useMutation("post", "/api/shifts/approve", { onError: showError });
  const { workerName, shifts } = timesheet;
  const approvableShifts = shifts.filter(isApprovable);
  const approvedShiftIds = shifts.filter((shift) => shift.isApproved).map((shift) => shift.id);
  const isWeekLocked = shifts.length > 0 && approvedShiftIds.length === shifts.length;

  function approveWeek(): void {
    const reviewedShifts = approvableShifts.map(({ id, receivedAt }) => ({ id, receivedAt }));
    approveShifts.mutate({ body: { shifts: reviewedShifts } });
  }

  function requestApproval(): void {
    const flaggedShifts = approvableShifts.filter(isFlagged);
    const unmarkedCentihours = getUnmarkedCentihours(listOvertimeEntries(timesheet));
    if (flaggedShifts.length === 0 && unmarkedCentihours === 0) {
      approveWeek();
      return;
    }
    confirmAction({
      title: `Approve ${workerName}’s week?`,
      message: <FlagList shifts={flaggedShifts} unmarkedCentihours={unmarkedCentihours} />,
      confirmLabel: "Approve anyway",
      tone: "warning",
      onConfirm: approveWeek,
    });
  }

  return (
    <Group justify="flex-end" gap={4} wrap="wrap-reverse">
      {approvedShiftIds.length > 0 && (
        <UnlockButton workerName={workerName} shiftIds={approvedShiftIds} />
      )}
      {isWeekLocked && <StatusChip tone="success" icon={LockKeyIcon} label="Locked" />}
      {approvableShifts.length > 0 && (
        <Button
          variant="default"
          size="sm"
          px="sm"
          aria-label={`Approve ${workerName}`}
          loading={approveShifts.isPending}
          onClick={requestApproval}
          onKeyDown={focusAdjacentCell}
        >
          Approve
        </Button>
      )}
    </Group>
  );
}

import { Anchor, Button, Card, Group, SimpleGrid, Stack, Text } from "@mantine/core";
import { ClockCountdownIcon, LockKeyIcon, TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatHours, formatMinutes } from "@utebook/domain/hours";
import { sumOvertime } from "@utebook/domain/overtime";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { Detail } from "../ui/Detail";
import { formatTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { StatusChip } from "../ui/StatusChip";
import { ShiftCardFooter } from "./ShiftCardFooter";
import type { ShiftDialog } from "./ShiftDrawer";
import { SHIFT_FLAG_MESSAGES } from "./shiftFlags";
import { formatFinish, formatOvertime } from "./shiftFormats";

interface ShiftCardProps {
  shift: Schemas["TimesheetShift"];
  onOpenDialog: (dialog: ShiftDialog) => void;
}

function ShiftActions({ shift, onOpenDialog }: ShiftCardProps): ReactNode {
  if (shift.isInvoiced) {
    return <Caption>Invoiced. Void the invoice to change it.</Caption>;
  }
  return (
    <>
      <Button variant="default" size="sm" onClick={() => onOpenDialog({ kind: "correct", shift })}>
        {shift.endAt === null ? "Finish shift" : "Correct"}
      </Button>
      <Button variant="default" size="sm" onClick={() => onOpenDialog({ kind: "void", shift })}>
        Void
      </Button>
    </>
  );
}

export function ShiftCard({ shift, onOpenDialog }: ShiftCardProps): ReactNode {
  return (
    <Card component="article">
      <Stack gap="sm">
        <Group justify="space-between" wrap="nowrap">
          <Anchor component={Link} to={`/jobs/${shift.jobId}`} fw={700} miw={0}>
            {joinDetails(shift.jobNumber, shift.customerName)}
          </Anchor>
          {shift.locked && <StatusChip tone="success" icon={LockKeyIcon} label="Locked" />}
        </Group>
        <SimpleGrid component="dl" cols={4} m={0}>
          <Detail label="Start" value={formatTime(shift.startAt)} />
          <Detail label="Finish" value={formatFinish(shift)} />
          <Detail label="Break" value={formatMinutes(shift.breakMinutes)} />
          <Detail label="Hours" value={formatHours(shift.centihours)} />
        </SimpleGrid>
        {shift.note && (
          <Text c="dimmed" style={{ whiteSpace: "pre-wrap" }}>
            {shift.note}
          </Text>
        )}
        {sumOvertime(shift.overtime) > 0 && (
          <Notice tone="neutral" icon={ClockCountdownIcon}>
            Includes {formatOvertime(shift.overtime)}.
          </Notice>
        )}
        {shift.state !== "completed" && (
          <Notice tone="info" icon={TimerIcon}>
            Still clocked on when the phone last synced, so these hours aren’t final.
          </Notice>
        )}
        {shift.flags.map((flag) => (
          <Notice key={flag} tone="warning" icon={WarningIcon}>
            {SHIFT_FLAG_MESSAGES[flag]}
          </Notice>
        ))}
        <ShiftCardFooter shiftId={shift.id}>
          <ShiftActions shift={shift} onOpenDialog={onOpenDialog} />
        </ShiftCardFooter>
      </Stack>
    </Card>
  );
}

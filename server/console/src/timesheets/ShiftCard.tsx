import { Anchor, Card, Group, SimpleGrid, Stack, Text } from "@mantine/core";
import { LockKeyIcon, TimerIcon, WarningIcon } from "@phosphor-icons/react";
import { formatHours, formatMinutes } from "@utebook/domain/hours";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { formatTime, joinDetails } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { StatusChip } from "../ui/StatusChip";
import { SHIFT_FLAG_MESSAGES } from "./shiftFlags";

function formatFinish({ startAt, endAt }: Schemas["TimesheetShift"]): string {
  if (endAt === null) {
    return "–";
  }
  return dayjs(endAt).isSame(startAt, "day")
    ? formatTime(endAt)
    : `${dayjs(endAt).format("ddd")} ${formatTime(endAt)}`;
}

export function ShiftCard({ shift }: { shift: Schemas["TimesheetShift"] }): ReactNode {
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
        {shift.state !== "completed" && (
          <Notice tone="info" icon={TimerIcon}>
            Still clocked on when the phone last synced, so these hours are an estimate.
          </Notice>
        )}
        {shift.flags.map((flag) => (
          <Notice key={flag} tone="warning" icon={WarningIcon}>
            {SHIFT_FLAG_MESSAGES[flag]}
          </Notice>
        ))}
      </Stack>
    </Card>
  );
}

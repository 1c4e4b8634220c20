import { Card, Stack, Text } from "@mantine/core";
import { ProhibitIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { StatusChip } from "../ui/StatusChip";
import { getHistoryTitle } from "./historyDescriptions";
import { ShiftCardFooter } from "./ShiftCardFooter";
import { formatShiftSummary } from "./shiftFormats";

export function DeletedShiftCard({ entry }: { entry: Schemas["ShiftHistoryEntry"] }): ReactNode {
  return (
    <Card component="article">
      <Stack gap="sm">
        <div>
          <Text fw={700} c="dimmed">
            {joinDetails(entry.jobNumber, entry.customerName)}
          </Text>
          <Text c="dimmed" td="line-through">
            {formatShiftSummary(entry)}
          </Text>
          {entry.reason && <Text mt={4}>{entry.reason}</Text>}
        </div>
        <ShiftCardFooter shiftId={entry.shiftId}>
          <StatusChip tone="neutral" icon={ProhibitIcon} label={getHistoryTitle(entry)} />
        </ShiftCardFooter>
      </Stack>
    </Card>
  );
}

import { formatCentihours } from "@utebook/domain/hours";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import type { ReactNode } from "react";

import { type Shift, shiftEntity } from "../entities/shift";
import { useRecords } from "../session/useRecords";
import { SummaryCard } from "../ui/Card";
import { formatLongDate } from "../ui/dateFormats";
import { LargeFigure } from "../ui/LargeFigure";
import { Text } from "../ui/Text";
import { isShiftForgotten } from "./openShift";

export function ShiftSummary({ shift, now }: { shift: Shift; now: string }): ReactNode {
  const isForgotten = isShiftForgotten(shift, useRecords(shiftEntity), now);
  return (
    <SummaryCard accessible style={{ gap: 0 }}>
      <Text variant="secondary" color="muted">
        {formatLongDate(shift.workDate)}
      </Text>
      {isForgotten ? (
        <Text variant="tabTitle">When did you finish?</Text>
      ) : (
        <LargeFigure value={formatCentihours(sumShiftCentihours([shift], now))} unit="h" />
      )}
    </SummaryCard>
  );
}

import { formatLeaveHours, LEAVE_TYPE_SHORT_LABELS, LEAVE_TYPES } from "@utebook/domain/leave";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { Columns } from "../ui/Columns";
import { useScaledWidth } from "../ui/fontScale";
import { Row, RowGroup } from "../ui/Row";
import { SectionLabel } from "../ui/SectionLabel";
import { StatTile } from "../ui/StatTile";
import { formatLeaveDate } from "./leaveLabels";
import { useLeaveBalances } from "./useLeave";
import { ValueRow } from "./ValueRow";

// The narrowest screen that fits a tile for each type side by side.
const TILES_MIN_WIDTH = 360;

export function LeaveBalances({ now }: { now: string }): ReactNode {
  const balances = useLeaveBalances();
  const areTilesShown = useScaledWidth() >= TILES_MIN_WIDTH;
  const [firstDate, ...otherDates] = new Set([...balances.values()].map(({ asOf }) => asOf));
  if (!firstDate) {
    return (
      <>
        <SectionLabel title="Leave" />
        <RowGroup>
          <Row
            title="No balances yet"
            subtitle="They show here once the office sets them. You can still ask for time off."
          />
        </RowGroup>
      </>
    );
  }
  const hasCommonDate = otherDates.length === 0;
  const figures = LEAVE_TYPES.map((type) => {
    const balance = balances.get(type);
    return {
      label: LEAVE_TYPE_SHORT_LABELS[type],
      value: balance ? formatLeaveHours(balance.centihours) : "Not set",
      detail: balance && !hasCommonDate ? formatLeaveDate(balance.asOf, now) : undefined,
    };
  });
  return (
    <>
      <SectionLabel
        title="Leave"
        detail={`As of ${hasCommonDate ? formatLeaveDate(firstDate, now) : "the dates shown"}`}
      />
      {areTilesShown ? (
        <Columns minWidth={100}>
          {figures.map((figure) => (
            <StatTile key={figure.label} {...figure} />
          ))}
        </Columns>
      ) : (
        <RowGroup>
          {figures.map(({ label, value, detail }) => (
            <ValueRow key={label} label={joinDetails(label, detail)} value={value} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

import { formatLeaveHours } from "@utebook/domain/leave";
import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import type { ReactNode } from "react";

import { Banner } from "../ui/Banner";
import { RowGroup } from "../ui/Row";
import type { BalanceProjection } from "./leaveRequests";
import { ValueRow } from "./ValueRow";

interface BalancePreviewProps {
  /** Undefined when the office has not set the balance. */
  projection: BalanceProjection | undefined;
  remainingLabel: string;
}

export function BalancePreview({ projection, remainingLabel }: BalancePreviewProps): ReactNode {
  if (!projection) {
    return <Banner icon={InfoIcon} message="The office hasn’t set your balance for this leave." />;
  }
  const { balanceCentihours, undecidedCentihours, remainingCentihours } = projection;
  return (
    <RowGroup>
      <ValueRow label="Balance now" value={formatLeaveHours(balanceCentihours)} />
      {undecidedCentihours > 0 && (
        <ValueRow label="Already requested" value={formatLeaveHours(undecidedCentihours)} />
      )}
      <ValueRow
        label={remainingLabel}
        value={formatLeaveHours(remainingCentihours)}
        color={remainingCentihours < 0 ? "danger" : "text"}
      />
    </RowGroup>
  );
}

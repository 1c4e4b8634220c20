import { CheckCircleIcon, PencilSimpleIcon, WarningIcon } from "@phosphor-icons/react";
import { isValidAbn } from "@utebook/domain/abn";
import { removeSeparators } from "@utebook/domain/bankAccount";
import { findAmountsError } from "@utebook/domain/billRules";
import type { ReactNode } from "react";

import { Notice } from "../ui/Notice";
import type { BillFormValues } from "./billFormValues";

export function AmountsNotice({ values }: { values: BillFormValues }): ReactNode {
  const { abn, subtotalCents, gstCents, totalCents } = values;
  if (subtotalCents === null || gstCents === null || totalCents === null) {
    return (
      <Notice tone="warning" icon={PencilSimpleIcon}>
        Type the missing amounts from the docket.
      </Notice>
    );
  }
  const error = findAmountsError({ subtotalCents, gstCents, totalCents });
  if (error !== null) {
    return (
      <Notice tone="warning" icon={WarningIcon}>
        {error}
      </Notice>
    );
  }
  return (
    <Notice tone="success" icon={CheckCircleIcon}>
      {isValidAbn(removeSeparators(abn))
        ? "The amounts add up and the ABN’s check digits are right."
        : "The amounts add up."}
    </Notice>
  );
}

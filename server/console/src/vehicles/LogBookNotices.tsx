import { WarningIcon } from "@phosphor-icons/react";
import { getLocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Notice } from "../ui/Notice";
import { listLogBookWarnings } from "./logBookWarnings";

export function LogBookNotices({ logBook }: { logBook: Schemas["LogBook"] }): ReactNode {
  const warnings = listLogBookWarnings(logBook, getLocalDate(new Date()));
  return (
    warnings.length > 0 && (
      <Notice tone="warning" icon={WarningIcon}>
        {warnings.join(" ")}
      </Notice>
    )
  );
}

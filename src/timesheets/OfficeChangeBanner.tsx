import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import type { ReactNode } from "react";

import type { LocalShift } from "../entities/shift";
import { Banner } from "../ui/Banner";

const ACTION_LABELS = { added: "Added by office", edited: "Changed by office" };

/** Says that the shift's values are the office's, and why. An unsent edit shows the worker's. */
export function OfficeChangeBanner({ shift }: { shift: LocalShift }): ReactNode {
  if (!shift.officeChange || shift.syncState !== "synced") {
    return null;
  }
  const { action, reason } = shift.officeChange;
  return (
    <Banner message={`${ACTION_LABELS[action]}: ${reason}`} icon={PencilSimpleIcon} tone="info" />
  );
}

import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import { Chip } from "./Chip";
import { Icon } from "./Icon";
import { TONE_COLORS } from "./theme";

interface SyncStateProps {
  syncState: "pending" | "synced" | "rejected";
}

const STATUSES = {
  pending: { label: "Not sent yet", icon: CloudSlashIcon, tone: "neutral" },
  rejected: { label: "Not accepted", icon: WarningIcon, tone: "warning" },
} as const;

/** Shows nothing for a synced record. */
export function SyncStateChip({ syncState }: SyncStateProps): ReactNode {
  return syncState === "synced" ? null : <Chip {...STATUSES[syncState]} />;
}

/** The chip's icon alone, for a dense row that opens the full status. */
export function SyncStateIcon({ syncState }: SyncStateProps): ReactNode {
  if (syncState === "synced") {
    return null;
  }
  const { label, icon, tone } = STATUSES[syncState];
  return (
    <Icon icon={icon} label={label} size={17} color={TONE_COLORS[tone].foreground} weight="bold" />
  );
}

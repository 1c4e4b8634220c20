import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ChecksIcon } from "phosphor-react-native/src/icons/Checks";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { PaperPlaneTiltIcon } from "phosphor-react-native/src/icons/PaperPlaneTilt";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import { Chip, type ChipProps } from "../ui/Chip";
import { type CaptureEntry, type CaptureState, getCaptureState } from "./captureState";

const CHIPS: Record<CaptureState, ChipProps> = {
  queued: { label: "Queued", icon: CloudSlashIcon },
  sending: { label: "Sending", icon: CloudArrowUpIcon },
  sent: { label: "Sent", icon: PaperPlaneTiltIcon },
  failed: { label: "Failed", icon: WarningIcon, tone: "danger" },
  draft: { label: "Draft bill created", icon: CheckIcon, tone: "success" },
  approved: { label: "Bill approved", icon: ChecksIcon, tone: "success" },
  discarded: { label: "Discarded by office", icon: ProhibitIcon },
  cardRead: { label: "Check details", icon: PencilSimpleIcon, tone: "info" },
  contactSaved: { label: "Contact saved", icon: CheckIcon, tone: "success" },
};

export function getCaptureStatusLabel(entry: CaptureEntry): string {
  return CHIPS[getCaptureState(entry)].label;
}

export function CaptureChip({ entry }: { entry: CaptureEntry }): ReactNode {
  return <Chip {...CHIPS[getCaptureState(entry)]} />;
}

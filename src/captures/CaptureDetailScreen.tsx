import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingRecordScreen } from "../ui/MissingRecordScreen";
import { useAnnouncement } from "../ui/useAnnouncement";
import { useRetainedValue } from "../ui/useRetainedValue";
import { getCaptureStatusLabel } from "./CaptureChip";
import { isAwaitingOffice } from "./captureState";
import { CardResultScreen } from "./CardResultScreen";
import { DocketScreen } from "./DocketScreen";
import { useCaptureEntries } from "./useCaptureEntries";
import { useResultPolling } from "./useResultPolling";

export function CaptureDetailScreen(): ReactNode {
  const { captureId } = useLocalSearchParams<{ captureId: string }>();
  const entry = useRetainedValue(
    useCaptureEntries().find(({ capture }) => capture.id === captureId),
  );
  useResultPolling(entry !== undefined && isAwaitingOffice(entry));
  useAnnouncement(entry && getCaptureStatusLabel(entry));
  if (!entry) {
    return <MissingRecordScreen noun="Capture" />;
  }
  return entry.capture.kind === "card" ? (
    <CardResultScreen key={captureId} entry={entry} />
  ) : (
    <DocketScreen entry={entry} />
  );
}

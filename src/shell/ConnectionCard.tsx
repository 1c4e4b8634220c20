import { router } from "expo-router";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { ShieldWarningIcon } from "phosphor-react-native/src/icons/ShieldWarning";
import { WarningIcon } from "phosphor-react-native/src/icons/Warning";
import type { ReactNode } from "react";

import { useCurrentTime } from "../device/useCurrentTime";
import { SyncNowButton } from "../session/SyncNowButton";
import { type SyncStatus, useSyncStatus } from "../session/useSyncStatus";
import { isPairingFailure, type SyncFailure } from "../sync/syncFailure";
import { Button } from "../ui/Button";
import { formatRecentInstant } from "../ui/dateFormats";
import { StatusCard, type StatusCardProps } from "./StatusCard";

type Description = Omit<StatusCardProps, "subtitle" | "children">;

const SAVED_NOTE = "Your work is saved on this phone.";
const SYNC_FAILURE_PROPS = {
  title: "Sync didn’t finish",
  icon: WarningIcon,
  tone: "warning",
} as const;
const PAIRING_FAILURE_PROPS = { icon: ShieldWarningIcon, tone: "danger" } as const;

function describeFailure(failure: SyncFailure): Description {
  switch (failure.kind) {
    case "unreachable":
      return {
        title: "Computer not reachable",
        message: `${SAVED_NOTE} Open Utebook on the office Wi-Fi to send it.`,
        icon: CloudSlashIcon,
        tone: "neutral",
      };
    case "identityChanged":
      return {
        ...PAIRING_FAILURE_PROPS,
        title: "This computer's identity changed; pair again",
        message: `Sync has stopped, and nothing was sent to it. ${SAVED_NOTE}`,
      };
    case "revoked":
      return {
        ...PAIRING_FAILURE_PROPS,
        title: "The office unpaired this phone",
        message: `${SAVED_NOTE} Pair again to send it.`,
      };
    case "incompatible":
      return {
        ...SYNC_FAILURE_PROPS,
        message: `${SAVED_NOTE} Update Utebook and Utebook Office so that they match.`,
      };
    case "phoneError":
      return {
        ...SYNC_FAILURE_PROPS,
        message: `${SAVED_NOTE} Check that the phone has free space, then retry.`,
      };
    case "officeError":
      return { ...SYNC_FAILURE_PROPS, message: `${SAVED_NOTE} ${failure.message}` };
  }
}

function describeConnection({ failure, isSyncing, isUploadFailure }: SyncStatus): Description {
  if (!failure) {
    const message = "On the office Wi-Fi, your work is sent by itself.";
    return isSyncing
      ? { title: "Syncing…", message, icon: ArrowsClockwiseIcon, tone: "neutral" }
      : { title: "Connected", message, icon: CloudCheckIcon, tone: "success" };
  }
  if (!isUploadFailure || isPairingFailure(failure)) {
    return describeFailure(failure);
  }
  const message =
    failure.kind === "unreachable"
      ? `${SAVED_NOTE} The connection dropped. Move closer to the office Wi-Fi, then retry.`
      : describeFailure(failure).message;
  return { ...describeFailure(failure), title: "A photo or PDF didn’t send", message };
}

export function ConnectionCard(): ReactNode {
  const now = useCurrentTime();
  const status = useSyncStatus();
  const needsPairing = isPairingFailure(status.failure);
  return (
    <StatusCard
      {...describeConnection(status)}
      subtitle={
        status.lastSyncAt
          ? `Last sync ${formatRecentInstant(status.lastSyncAt, now)}`
          : "Not synced yet"
      }
    >
      {needsPairing && (
        <Button label="Pair again" icon={QrCodeIcon} onPress={() => router.navigate("/pair")} />
      )}
      <SyncNowButton
        label={status.failure ? "Retry" : "Sync now"}
        variant={status.failure && !needsPairing ? "primary" : "secondary"}
      />
    </StatusCard>
  );
}

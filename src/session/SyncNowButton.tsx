import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import type { ReactNode } from "react";

import { Button, type ButtonVariant } from "../ui/Button";
import { useToast } from "../ui/Toast";
import { useSession } from "./contexts";
import { useSyncStatus } from "./useSyncStatus";

interface SyncNowButtonProps {
  label?: string;
  variant?: ButtonVariant;
}

export function SyncNowButton({
  label = "Sync now",
  variant = "secondary",
}: SyncNowButtonProps): ReactNode {
  const { sync, uploadQueue } = useSession();
  const { isSyncing } = useSyncStatus();
  const showToast = useToast();

  async function syncNow(): Promise<void> {
    await sync.retrySync();
    await sync.waitUntilIdle();
    const failure = sync.recordLoop.status.getValue().failure ?? uploadQueue.failure.getValue();
    if (failure === null) {
      showToast({ message: "Sync finished" });
    }
  }

  return (
    <Button
      label={label}
      variant={variant}
      icon={ArrowsClockwiseIcon}
      isBusy={isSyncing}
      onPress={syncNow}
    />
  );
}

import { useNavigation } from "expo-router";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { type ReactNode, useState } from "react";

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
  const navigation = useNavigation();
  const [isAwaitingSync, setIsAwaitingSync] = useState(false);

  async function syncNow(): Promise<void> {
    setIsAwaitingSync(true);
    await sync.retrySync();
    await sync.waitUntilIdle();
    setIsAwaitingSync(false);
    const failure = sync.recordLoop.status.getValue().failure ?? uploadQueue.failure.getValue();
    // On another screen, the toast could replace one that offers Undo.
    if (failure === null && navigation.isFocused()) {
      showToast({ message: "Sync finished" });
    }
  }

  return (
    <Button
      label={label}
      variant={variant}
      icon={ArrowsClockwiseIcon}
      isBusy={isSyncing || isAwaitingSync}
      onPress={syncNow}
    />
  );
}

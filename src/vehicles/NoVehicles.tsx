import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { VanIcon } from "phosphor-react-native/src/icons/Van";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useSyncStatus } from "../session/useSyncStatus";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function NoVehicles(): ReactNode {
  const { sync } = useSession();
  const { isSyncing } = useSyncStatus();
  return (
    <EmptyState
      icon={VanIcon}
      title="No vehicles yet"
      message="Ask the office to add your ute or van. It shows up here after your next sync."
    >
      <Button
        label="Sync now"
        variant="secondary"
        icon={ArrowsClockwiseIcon}
        isBusy={isSyncing}
        onPress={() => sync.retrySync()}
      />
    </EmptyState>
  );
}

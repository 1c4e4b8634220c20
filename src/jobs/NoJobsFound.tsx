import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";

import { useSession } from "../session/contexts";
import { useSyncStatus } from "../session/useSyncStatus";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function NoJobsFound({ query }: { query: string }): ReactNode {
  const { sync } = useSession();
  const { isSyncing } = useSyncStatus();
  if (query.trim() !== "") {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No matching jobs"
        message={`No open job matches “${query.trim()}”. Try the number, customer or suburb.`}
      />
    );
  }
  return (
    <EmptyState
      icon={WrenchIcon}
      title="No open jobs"
      message="Jobs the office opens show up here after your next sync."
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

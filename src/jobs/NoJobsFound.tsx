import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";

import { SyncNowButton } from "../session/SyncNowButton";
import { EmptyState } from "../ui/EmptyState";

export function NoJobsFound({ query }: { query: string }): ReactNode {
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
      <SyncNowButton />
    </EmptyState>
  );
}

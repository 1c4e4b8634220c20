import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { WrenchIcon } from "phosphor-react-native/src/icons/Wrench";
import type { ReactNode } from "react";

import { SyncNowButton } from "../session/SyncNowButton";
import { EmptyState } from "../ui/EmptyState";
import { useAnnouncement } from "../ui/useAnnouncement";

const NO_MATCH_TITLE = "No matching jobs";

export function NoJobsFound({ query }: { query: string }): ReactNode {
  const hasQuery = query.trim() !== "";
  useAnnouncement(hasQuery ? NO_MATCH_TITLE : null);
  if (hasQuery) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={NO_MATCH_TITLE}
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
      <SyncNowButton variant="primary" />
    </EmptyState>
  );
}

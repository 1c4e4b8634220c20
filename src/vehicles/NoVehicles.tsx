import { VanIcon } from "phosphor-react-native/src/icons/Van";
import type { ReactNode } from "react";

import { SyncNowButton } from "../session/SyncNowButton";
import { EmptyState } from "../ui/EmptyState";

export function NoVehicles(): ReactNode {
  return (
    <EmptyState
      icon={VanIcon}
      title="No vehicles yet"
      message="Ask the office to add your ute or van. It shows up here after your next sync."
    >
      <SyncNowButton />
    </EmptyState>
  );
}

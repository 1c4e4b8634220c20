import { Button } from "@mantine/core";
import { ClockIcon, DeviceMobileIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import { NoJobsState } from "../jobs/NoJobsState";
import { useHasOnlyDefaultJobs } from "../jobs/queries";
import { EmptyState } from "../ui/EmptyState";

/** Guides a new business to its next step, and otherwise reports an empty week. */
export function NoShiftsState(): ReactNode {
  const hasOnlyDefaultJobs = useHasOnlyDefaultJobs();
  const { data: phones } = api.useQuery("get", "/api/phones");
  if (hasOnlyDefaultJobs) {
    return <NoJobsState />;
  }
  if (phones?.length === 0) {
    return (
      <EmptyState
        icon={DeviceMobileIcon}
        title="No shifts in this week"
        message="Workers clock on from their phones. Pair one and its shifts arrive here."
      >
        <Button component={Link} to="/phones">
          Pair a phone
        </Button>
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={ClockIcon}
      title="No shifts in this week"
      message="Shifts arrive when each phone is back on the office Wi-Fi."
    >
      <Button component={Link} to="/phones" variant="default">
        See when phones synced
      </Button>
    </EmptyState>
  );
}

import { Button } from "@mantine/core";
import { MagnifyingGlassIcon, WrenchIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { EmptyState } from "../ui/EmptyState";
import { useListParams } from "../ui/useListParams";

export function NoMatchingJobsState({ status }: Pick<Schemas["Job"], "status">): ReactNode {
  const { text, updateFilter } = useListParams();
  const otherStatus = status === "open" ? "closed" : "open";
  const action = (
    <Button variant="default" onClick={() => updateFilter({ status: otherStatus })}>
      Look in {otherStatus} jobs
    </Button>
  );
  if (text.trim() === "") {
    return (
      <EmptyState
        icon={WrenchIcon}
        title={`No ${status} jobs`}
        message="Workers can clock on to a job until you close it."
      >
        {action}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={`No ${status} jobs match`}
      message={`Nothing was found for “${text}”. Check the spelling or try fewer words.`}
    >
      {action}
    </EmptyState>
  );
}

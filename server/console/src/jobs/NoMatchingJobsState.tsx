import { Button } from "@mantine/core";
import { MagnifyingGlassIcon, WrenchIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { EmptyState } from "../ui/EmptyState";
import type { JobFilter } from "./useJobFilter";

interface NoMatchingJobsStateProps {
  filter: JobFilter;
  onFilterChange: (changes: Partial<JobFilter>) => void;
}

export function NoMatchingJobsState({
  filter,
  onFilterChange,
}: NoMatchingJobsStateProps): ReactNode {
  const otherStatus = filter.status === "open" ? "closed" : "open";
  const action = (
    <Button variant="default" onClick={() => onFilterChange({ status: otherStatus })}>
      Look in {otherStatus} jobs
    </Button>
  );
  if (filter.text.trim() === "") {
    return (
      <EmptyState
        icon={WrenchIcon}
        title={`No ${filter.status} jobs`}
        message="Workers can clock on to a job until you close it."
      >
        {action}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={`No ${filter.status} jobs match`}
      message={`Nothing was found for “${filter.text}”. Check the spelling or try fewer words.`}
    >
      {action}
    </EmptyState>
  );
}

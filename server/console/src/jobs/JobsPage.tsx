import { Button, Group, SegmentedControl, TextInput } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { MagnifyingGlassIcon, PlusIcon } from "@phosphor-icons/react";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import type { ReactNode } from "react";

import { PageFooter } from "../ui/PageFooter";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { JobFormModal } from "./JobFormModal";
import { JobTable } from "./JobTable";
import { NoJobsState } from "./NoJobsState";
import { NoMatchingJobsState } from "./NoMatchingJobsState";
import { useHasOnlyDefaultJobs, useJobSearch } from "./queries";
import { useJobFilter } from "./useJobFilter";

const STATUS_OPTIONS = [
  { value: "open", label: "Open" },
  { value: "closed", label: "Closed" },
];

export function JobsPage(): ReactNode {
  const [filter, updateFilter] = useJobFilter();
  const searchQuery = useJobSearch(filter);
  const hasOnlyDefaultJobs = useHasOnlyDefaultJobs();
  const [isAdding, addModal] = useDisclosure();
  return (
    <>
      <PageHeader title="Jobs">
        <Button leftSection={<PlusIcon weight="bold" />} onClick={addModal.open}>
          New job
        </Button>
      </PageHeader>
      <Group gap="sm" data-print="hidden">
        <TextInput
          type="search"
          aria-label="Search jobs"
          placeholder="Search by number, customer, site or description"
          flex="1 1 16rem"
          maxLength={MAX_DESCRIPTION_LENGTH}
          leftSection={<MagnifyingGlassIcon />}
          value={filter.text}
          onChange={(event) => updateFilter({ text: event.currentTarget.value })}
        />
        <SegmentedControl
          aria-label="Job status"
          data={STATUS_OPTIONS}
          value={filter.status}
          onChange={(value) => updateFilter({ status: value === "closed" ? "closed" : "open" })}
        />
      </Group>
      <QueryBoundary query={searchQuery}>
        {({ jobs, ...pageInfo }) =>
          jobs.length === 0 ? (
            <NoMatchingJobsState filter={filter} onFilterChange={updateFilter} />
          ) : (
            <>
              <JobTable jobs={jobs} />
              <PageFooter
                pageInfo={pageInfo}
                noun="job"
                onPageChange={(page) => updateFilter({ page })}
              />
              {hasOnlyDefaultJobs && <NoJobsState />}
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <JobFormModal onClose={addModal.close} />}
    </>
  );
}

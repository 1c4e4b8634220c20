import { Button, Group, SegmentedControl } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { PlusIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { ListSearchInput } from "../ui/ListSearchInput";
import { PageFooter } from "../ui/PageFooter";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { useListParams } from "../ui/useListParams";
import { JobFormModal } from "./JobFormModal";
import { JobTable } from "./JobTable";
import { NoJobsState } from "./NoJobsState";
import { NoMatchingJobsState } from "./NoMatchingJobsState";
import { useHasOnlyDefaultJobs, useJobSearch } from "./queries";

const STATUS_OPTIONS = [
  { value: "open", label: "Open" },
  { value: "closed", label: "Closed" },
];

export function JobsPage(): ReactNode {
  const { text, status: requestedStatus, page, updateFilter, setPage } = useListParams();
  const status = requestedStatus === "closed" ? "closed" : "open";
  const searchQuery = useJobSearch({ text, status, page });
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
        <SegmentedControl
          aria-label="Job status"
          data={STATUS_OPTIONS}
          value={status}
          onChange={(value) => updateFilter({ status: value })}
        />
        <ListSearchInput
          label="Search jobs"
          placeholder="Search by number, customer, site or description"
        />
      </Group>
      <QueryBoundary query={searchQuery}>
        {({ jobs, ...pageInfo }) =>
          jobs.length === 0 ? (
            <NoMatchingJobsState status={status} />
          ) : (
            <>
              <JobTable jobs={jobs} />
              <PageFooter pageInfo={pageInfo} noun="job" onPageChange={setPage} />
              {hasOnlyDefaultJobs && <NoJobsState buttonVariant="default" />}
            </>
          )
        }
      </QueryBoundary>
      {isAdding && <JobFormModal onClose={addModal.close} />}
    </>
  );
}

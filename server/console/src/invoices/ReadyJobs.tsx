import { Button, Group, Table, Text } from "@mantine/core";
import { CheckCircleIcon, TagIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import { formatHours } from "@utebook/domain/hours";
import { formatCents } from "@utebook/domain/money";
import { formatCount, joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { JobStatusChip } from "../jobs/JobStatusChip";
import { Caption } from "../ui/Caption";
import { EmptyState } from "../ui/EmptyState";
import { LinkRow, RowAnchor } from "../ui/LinkRow";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { StatusChip } from "../ui/StatusChip";
import { TableCard } from "../ui/TableCard";
import { useListParams } from "../ui/useListParams";

function ReadyJobRow({ readyJob }: { readyJob: Schemas["ReadyJob"] }): ReactNode {
  const { job, centihours, materialCount, unpricedCount, totalCents } = readyJob;
  return (
    <LinkRow>
      <Table.Th scope="row">
        <RowAnchor to={`/jobs/${job.id}`}>{job.customerName}</RowAnchor>
        <Caption>{joinDetails(job.number, job.siteSuburb)}</Caption>
      </Table.Th>
      <Table.Td>
        <JobStatusChip job={job} />
      </Table.Td>
      <Table.Td data-wrap="never">{centihours > 0 ? formatHours(centihours) : "–"}</Table.Td>
      <Table.Td>
        <Group gap={8}>
          {materialCount + unpricedCount === 0 && "–"}
          {materialCount > 0 && formatCount(materialCount, "line")}
          {unpricedCount > 0 && (
            <StatusChip tone="warning" icon={TagIcon} label={`${unpricedCount} to price`} />
          )}
        </Group>
      </Table.Td>
      <Table.Td ta="right">
        {totalCents === null ? (
          <Text c="dimmed">No rate set</Text>
        ) : (
          <Text fw={700}>{formatCents(totalCents)}</Text>
        )}
      </Table.Td>
    </LinkRow>
  );
}

export function ReadyJobs(): ReactNode {
  const { page, setPage } = useListParams();
  const jobsQuery = api.useQuery(
    "get",
    "/api/ready-jobs",
    { params: { query: { page } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryBoundary query={jobsQuery}>
      {({ jobs, ...pageInfo }) =>
        jobs.length === 0 ? (
          <EmptyState
            icon={CheckCircleIcon}
            tone="success"
            title="Nothing to invoice"
            message="A billable job appears here once it has hours or materials that aren’t on an invoice."
          >
            <Button variant="default" component={Link} to="/jobs">
              See all jobs
            </Button>
          </EmptyState>
        ) : (
          <>
            <TableCard label="Ready to invoice">
              <Table.Thead>
                <Table.Tr>
                  <Table.Th w="36%">Job</Table.Th>
                  <Table.Th>Status</Table.Th>
                  <Table.Th>Hours</Table.Th>
                  <Table.Th>Materials</Table.Th>
                  <Table.Th ta="right">Total inc GST</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {jobs.map((readyJob) => (
                  <ReadyJobRow key={readyJob.job.id} readyJob={readyJob} />
                ))}
              </Table.Tbody>
            </TableCard>
            <PageFooter pageInfo={pageInfo} noun="job" onPageChange={setPage} />
          </>
        )
      }
    </QueryBoundary>
  );
}

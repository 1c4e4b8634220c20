import { Group, Table, VisuallyHidden } from "@mantine/core";
import { ProhibitIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { useLocation } from "react-router";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { LinkRow, RowAnchor } from "../ui/LinkRow";
import { StatusChip } from "../ui/StatusChip";
import { TableCard } from "../ui/TableCard";
import { JobAuthor } from "./JobAuthor";
import { JobStatusChip } from "./JobStatusChip";
import { ProvisionalJobActions } from "./ProvisionalJobActions";

function JobRow({ job }: { job: Schemas["Job"] }): ReactNode {
  const { search: listSearch } = useLocation();
  return (
    <LinkRow isFlagged={job.isProvisional}>
      <Table.Td c="dimmed">{job.isProvisional ? <JobStatusChip job={job} /> : job.number}</Table.Td>
      <Table.Th scope="row">
        <RowAnchor to={`/jobs/${job.id}${listSearch}`}>{job.customerName}</RowAnchor>
        <Caption>{job.isProvisional ? <JobAuthor job={job} /> : job.description}</Caption>
      </Table.Th>
      <Table.Td data-wrap="anywhere">{job.siteSuburb}</Table.Td>
      <Table.Td>
        <Group gap={8} justify="flex-end" wrap="nowrap">
          {job.isProvisional && <ProvisionalJobActions job={job} size="sm" />}
          {!job.isBillable && (
            <StatusChip tone="neutral" icon={ProhibitIcon} label="Not billable" />
          )}
        </Group>
      </Table.Td>
    </LinkRow>
  );
}

export function JobTable({ jobs }: { jobs: Schemas["Job"][] }): ReactNode {
  return (
    <TableCard label="Jobs">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w={130}>Number</Table.Th>
          <Table.Th>Customer</Table.Th>
          <Table.Th w="18%">Suburb</Table.Th>
          <Table.Th w={0}>
            <VisuallyHidden>Billing and actions</VisuallyHidden>
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {jobs.map((job) => (
          <JobRow key={job.id} job={job} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
}

import { Card, SegmentedControl, Table, Text } from "@mantine/core";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatDateTime } from "../ui/formats";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { Section } from "../ui/Section";
import { TableCard } from "../ui/TableCard";

interface HistoryFilter {
  topic: "details" | "leaveBalances";
  page: number;
}

interface HistoryTableProps {
  entries: Schemas["WorkerHistory"]["entries"];
  workerName: string;
}

const TOPIC_OPTIONS = [
  { value: "details", label: "Details" },
  { value: "leaveBalances", label: "Leave balances" },
];

const ACTION_LABELS: Record<string, string> = {
  saved: "Saved",
  revealed: "Revealed",
  acknowledged: "Checked",
  set: "Set",
  adjusted: "Leave decided",
};

function HistoryTable({ entries, workerName }: HistoryTableProps): ReactNode {
  if (entries.length === 0) {
    return (
      <Card p="lg">
        <Text c="dimmed">Nothing yet. Every change is listed here, with who made it.</Text>
      </Card>
    );
  }
  return (
    <TableCard label="History">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="19%">When</Table.Th>
          <Table.Th w="19%">Detail</Table.Th>
          <Table.Th w="24%">Action</Table.Th>
          <Table.Th>Value</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {entries.map(({ id, recordedAt, label, action, actor, value }) => (
          <Table.Tr key={id}>
            <Table.Td c="dimmed">{formatDateTime(recordedAt)}</Table.Td>
            <Table.Td fw={600}>{label}</Table.Td>
            <Table.Td>
              {ACTION_LABELS[action]} by {actor === "worker" ? workerName : "the office"}
            </Table.Td>
            <Table.Td data-wrap="anywhere">{value || "Cleared"}</Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </TableCard>
  );
}

export function WorkerHistory({ worker }: { worker: Schemas["Worker"] }): ReactNode {
  const [filter, setFilter] = useState<HistoryFilter>({ topic: "details", page: 1 });
  const historyQuery = api.useQuery(
    "get",
    "/api/workers/{id}/history",
    { params: { path: { id: worker.id }, query: filter } },
    { placeholderData: keepPreviousData },
  );
  const topicControl = (
    <SegmentedControl
      aria-label="History of"
      data={TOPIC_OPTIONS}
      value={filter.topic}
      onChange={(value) =>
        setFilter({ topic: value === "details" ? "details" : "leaveBalances", page: 1 })
      }
    />
  );
  return (
    <Section title="History" detail={topicControl}>
      <QueryBoundary query={historyQuery}>
        {({ entries, ...pageInfo }) => (
          <>
            <HistoryTable entries={entries} workerName={worker.displayName} />
            <PageFooter
              pageInfo={pageInfo}
              noun="event"
              onPageChange={(page) => setFilter({ ...filter, page })}
            />
          </>
        )}
      </QueryBoundary>
    </Section>
  );
}

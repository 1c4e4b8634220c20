import { Table } from "@mantine/core";
import { sumBy } from "@utebook/domain/arithmetic";
import { formatCentihours } from "@utebook/domain/hours";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDateRange } from "../ui/formats";
import { TableCard } from "../ui/TableCard";

type WorkerTotal = Schemas["PayrollWorkerTotal"];

const HOURS_COLUMNS = [
  { key: "ordinaryCentihours", label: "Ordinary" },
  { key: "overtimeCentihours", label: "Overtime" },
  { key: "leaveCentihours", label: "Leave" },
  { key: "centihours", label: "Total hours" },
] as const;

function HoursCells({ totals }: { totals: WorkerTotal[] }): ReactNode {
  return HOURS_COLUMNS.map(({ key }) => {
    const centihours = sumBy(totals, (total) => total[key]);
    return (
      <Table.Td key={key} ta="right" fw={key === "centihours" ? 700 : undefined}>
        {centihours === 0 ? "–" : formatCentihours(centihours).replace("-", "−")}
      </Table.Td>
    );
  });
}

export function WorkerTotalsTable({ totals }: { totals: WorkerTotal[] }): ReactNode {
  return (
    <TableCard label="Hours in the next export">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Worker</Table.Th>
          <Table.Th>Dates</Table.Th>
          {HOURS_COLUMNS.map(({ key, label }) => (
            <Table.Th key={key} ta="right">
              {label}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {totals.map((total) => (
          <Table.Tr key={total.workerId}>
            <Table.Th scope="row">{total.workerName}</Table.Th>
            <Table.Td c="dimmed">{formatDateRange(total.fromDate, total.toDate)}</Table.Td>
            <HoursCells totals={[total]} />
          </Table.Tr>
        ))}
        {totals.length > 1 && (
          <Table.Tr fw={700}>
            <Table.Th scope="row" colSpan={2}>
              Everyone
            </Table.Th>
            <HoursCells totals={totals} />
          </Table.Tr>
        )}
      </Table.Tbody>
    </TableCard>
  );
}

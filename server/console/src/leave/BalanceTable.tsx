import { Table, Text } from "@mantine/core";
import { formatLeaveHours, LEAVE_TYPE_LABELS, LEAVE_TYPES } from "@utebook/domain/leave";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { formatDate } from "../ui/formats";
import { Section } from "../ui/Section";
import { TableCard } from "../ui/TableCard";
import { useBalanceLookup } from "./useBalanceLookup";

function BalanceCell({ balance }: { balance: Schemas["LeaveBalance"] | undefined }): ReactNode {
  if (!balance) {
    return (
      <Table.Td ta="right" c="dimmed">
        Not set
      </Table.Td>
    );
  }
  return (
    <Table.Td ta="right">
      <Text fw={700} c={balance.centihours < 0 ? "var(--color-danger)" : undefined}>
        {formatLeaveHours(balance.centihours)}
      </Text>
      <Text size="xs" c="dimmed">
        as of {formatDate(balance.asOf)}
      </Text>
    </Table.Td>
  );
}

export function BalanceTable({ workers }: { workers: Schemas["Worker"][] }): ReactNode {
  const findBalance = useBalanceLookup();
  return (
    <Section title="Balances">
      <TableCard label="Leave balances">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Worker</Table.Th>
            {LEAVE_TYPES.map((type) => (
              <Table.Th key={type} ta="right" w="22%">
                {LEAVE_TYPE_LABELS[type]}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {workers.map((worker) => (
            <Table.Tr key={worker.id}>
              <Table.Th scope="row">{worker.displayName}</Table.Th>
              {LEAVE_TYPES.map((type) => (
                <BalanceCell key={type} balance={findBalance(worker.id, type)} />
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </TableCard>
    </Section>
  );
}

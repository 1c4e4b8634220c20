import { Table, Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { LEAVE_TYPE_LABELS, LEAVE_TYPE_SHORT_LABELS, LEAVE_TYPES } from "@utebook/domain/leave";
import { getLocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DateInput } from "../ui/DateInput";
import { FormModal } from "../ui/FormModal";
import {
  type BalanceCell,
  createBalanceCell,
  findCellError,
  listChangedBalances,
} from "./balanceCells";
import { useBalanceLookup } from "./useBalanceLookup";

interface BalancesFormValues {
  asOf: string;
  rows: { worker: Schemas["Worker"]; cells: BalanceCell[] }[];
}

interface BalancesModalProps {
  workers: Schemas["Worker"][];
  onClose: () => void;
}

function getCellPath(rowIndex: number, cellIndex: number): string {
  return `rows.${rowIndex}.cells.${cellIndex}.text`;
}

function validateCells({ rows }: BalancesFormValues): Record<string, string | null> {
  return Object.fromEntries(
    rows.flatMap(({ cells }, rowIndex) =>
      cells.map((cell, cellIndex) => [getCellPath(rowIndex, cellIndex), findCellError(cell)]),
    ),
  );
}

export function BalancesModal({ workers, onClose }: BalancesModalProps): ReactNode {
  const findBalance = useBalanceLookup();
  const setBalances = api.useMutation("patch", "/api/leave/balances");
  const form = useForm<BalancesFormValues>({
    initialValues: {
      asOf: getLocalDate(new Date()),
      rows: workers.map((worker) => ({
        worker,
        cells: LEAVE_TYPES.map((type) =>
          createBalanceCell(worker.id, type, findBalance(worker.id, type)?.centihours),
        ),
      })),
    },
    validate: validateCells,
  });

  function saveBalances({ asOf, rows }: BalancesFormValues): Promise<unknown> {
    const balances = listChangedBalances(rows.flatMap((row) => row.cells));
    return setBalances.mutateAsync({ body: { asOf, balances } });
  }

  return (
    <FormModal
      title="Set leave balances"
      submitLabel="Save balances"
      form={form}
      onSubmit={saveBalances}
      onClose={onClose}
    >
      <Text c="dimmed">
        Copy the hours from your payroll software, less any leave that you have approved and not yet
        paid. Utebook doesn’t accrue leave.
      </Text>
      <Table
        aria-label="Hours of leave"
        layout="fixed"
        withRowBorders={false}
        horizontalSpacing={4}
        verticalSpacing={4}
      >
        <Table.Thead fz="sm" c="dimmed">
          <Table.Tr>
            <Table.Th w="28%">Worker</Table.Th>
            {LEAVE_TYPES.map((type) => (
              <Table.Th key={type}>{LEAVE_TYPE_SHORT_LABELS[type]}</Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {form.values.rows.map(({ worker, cells }, rowIndex) => (
            <Table.Tr key={worker.id}>
              <Table.Th scope="row" fz="md" pt={14} style={{ verticalAlign: "top" }}>
                {worker.displayName}
              </Table.Th>
              {cells.map(({ type }, cellIndex) => (
                <Table.Td key={type} valign="top">
                  <TextInput
                    aria-label={`${worker.displayName}, ${LEAVE_TYPE_LABELS[type]}`}
                    inputMode="decimal"
                    data-autofocus
                    rightSection="h"
                    {...form.getInputProps(getCellPath(rowIndex, cellIndex))}
                  />
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <DateInput
        label="As of"
        description="Applies to the balances that you change."
        {...form.getInputProps("asOf")}
      />
    </FormModal>
  );
}

import { Pagination, Stack, Table } from "@mantine/core";
import { formatInteger } from "@utebook/domain/money";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { SectionLabel } from "../ui/SectionLabel";
import { TableCard } from "../ui/TableCard";
import { usePagedItems } from "./usePagedItems";

type WarningTableProps = Pick<Schemas["ImportReport"], "warnings" | "warningCount">;

const LABEL = "Rows to check";

export function WarningTable({ warnings, warningCount }: WarningTableProps): ReactNode {
  const { pageItems, paginationProps } = usePagedItems(warnings);
  if (warningCount === 0) {
    return null;
  }
  const prefix =
    warnings.length < warningCount ? `First ${formatInteger(warnings.length)} of ` : "";
  return (
    <Stack gap={8}>
      <SectionLabel detail={prefix + formatInteger(warningCount)}>{LABEL}</SectionLabel>
      <TableCard label={LABEL} minWidth={320}>
        <Table.Tbody>
          {pageItems.map(({ rowNumber, message }) => (
            <Table.Tr key={`${rowNumber} ${message}`}>
              <Table.Th scope="row" w="9rem" fw={600}>
                Row {formatInteger(rowNumber)}
              </Table.Th>
              <Table.Td>{message}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </TableCard>
      <Pagination {...paginationProps} />
    </Stack>
  );
}

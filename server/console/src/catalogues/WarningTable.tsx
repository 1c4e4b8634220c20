import { Table } from "@mantine/core";
import { formatInteger } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { PageFooter } from "../ui/PageFooter";
import { Section } from "../ui/Section";
import { TableCard } from "../ui/TableCard";
import { usePagedItems } from "./usePagedItems";

type WarningTableProps = Pick<Schemas["ImportReport"], "warnings" | "warningCount">;

const LABEL = "Rows to check";

export function WarningTable({ warnings, warningCount }: WarningTableProps): ReactNode {
  const { pageItems, pageInfo, setPage } = usePagedItems(warnings);
  if (warningCount === 0) {
    return null;
  }
  const truncationNote =
    warnings.length < warningCount &&
    `First ${formatInteger(warnings.length)} of ${formatInteger(warningCount)}`;
  return (
    <Section title={LABEL} detail={truncationNote}>
      <TableCard label={LABEL}>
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
      <PageFooter pageInfo={pageInfo} noun="row" onPageChange={setPage} />
    </Section>
  );
}

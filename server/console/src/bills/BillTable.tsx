import { Group, Image, Table } from "@mantine/core";
import { CopyIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { useLocation } from "react-router";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { formatDate } from "../ui/formats";
import { LinkRow, RowAnchor } from "../ui/LinkRow";
import { StatusChip } from "../ui/StatusChip";
import { TableCard } from "../ui/TableCard";
import { formatBillAmount } from "./billLabels";
import { BillStatusChip } from "./BillStatusChip";

type ListedBill = Schemas["BillSearchResult"]["bills"][number];

function BillRow({ bill }: { bill: ListedBill }): ReactNode {
  const { search: listSearch } = useLocation();
  return (
    <LinkRow>
      <Table.Th scope="row">
        <Group gap="sm" wrap="nowrap">
          <Image
            src={bill.pageUrls[0]}
            alt=""
            loading="lazy"
            w={44}
            h={44}
            radius="md"
            bd="1px solid var(--color-border)"
            flex="none"
          />
          <div>
            <RowAnchor to={`/bills/${bill.id}${listSearch}`}>
              {bill.supplierName || "Supplier not read"}
            </RowAnchor>
            <Caption>
              {joinDetails(bill.invoiceNumber, bill.jobNumber && `Job ${bill.jobNumber}`)}
            </Caption>
          </div>
        </Group>
      </Table.Th>
      <Table.Td data-wrap="never">{bill.invoiceDate && formatDate(bill.invoiceDate)}</Table.Td>
      <Table.Td>
        {bill.workerName}
        {bill.isPaidByWorker && <Caption>Paid for it</Caption>}
      </Table.Td>
      <Table.Td>
        {bill.hasDuplicate ? (
          <StatusChip tone="warning" icon={CopyIcon} label="Possible duplicate" />
        ) : (
          <BillStatusChip bill={bill} />
        )}
      </Table.Td>
      <Table.Td ta="right" fw={700}>
        {formatBillAmount(bill, bill.totalCents)}
      </Table.Td>
    </LinkRow>
  );
}

export function BillTable({ bills }: { bills: ListedBill[] }): ReactNode {
  return (
    <TableCard label="Bills">
      <Table.Thead>
        <Table.Tr>
          <Table.Th w="36%">Supplier</Table.Th>
          <Table.Th>Date</Table.Th>
          <Table.Th>From</Table.Th>
          <Table.Th>Status</Table.Th>
          <Table.Th ta="right">Total</Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {bills.map((bill) => (
          <BillRow key={bill.id} bill={bill} />
        ))}
      </Table.Tbody>
    </TableCard>
  );
}

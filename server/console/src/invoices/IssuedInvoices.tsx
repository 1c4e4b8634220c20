import { Button, Table, Text } from "@mantine/core";
import { FileTextIcon, MagnifyingGlassIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useLocation } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { EmptyState } from "../ui/EmptyState";
import { formatDate } from "../ui/formats";
import { LinkRow, RowAnchor } from "../ui/LinkRow";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { TableCard } from "../ui/TableCard";
import { useListParams } from "../ui/useListParams";
import { InvoiceAmount } from "./InvoiceAmount";
import { InvoiceStatusChip } from "./InvoiceStatusChip";

function NoInvoicesState(): ReactNode {
  const { text, updateFilter } = useListParams();
  return text.trim() === "" ? (
    <EmptyState
      icon={FileTextIcon}
      title="No invoices yet"
      message="Open a job, tick its hours and materials, and create an invoice."
    >
      <Button onClick={() => updateFilter({ status: "ready" })}>See what’s ready</Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No invoices match"
      message={`Nothing was found for “${text}”.`}
    >
      <Button variant="default" onClick={() => updateFilter({ text: "" })}>
        Clear search
      </Button>
    </EmptyState>
  );
}

function InvoiceRow({ invoice }: { invoice: Schemas["InvoiceSummary"] }): ReactNode {
  const { search: listSearch } = useLocation();
  return (
    <LinkRow>
      <Table.Th scope="row">
        <RowAnchor
          to={`/invoices/${invoice.id}${listSearch}`}
          aria-label={`Invoice ${invoice.number}`}
        >
          {invoice.number}
        </RowAnchor>
      </Table.Th>
      <Table.Td data-wrap="anywhere">
        <Text fw={600}>{invoice.buyerName}</Text>
        <Caption>{invoice.jobNumber}</Caption>
      </Table.Td>
      <Table.Td data-wrap="never">
        {formatDate(invoice.issueDate)}
        <Caption>Due {formatDate(invoice.dueDate)}</Caption>
      </Table.Td>
      <Table.Td>
        <InvoiceStatusChip invoice={invoice} />
      </Table.Td>
      <Table.Td ta="right">
        <InvoiceAmount invoice={invoice} />
      </Table.Td>
    </LinkRow>
  );
}

export function IssuedInvoices(): ReactNode {
  const { text, page, setPage } = useListParams();
  const invoicesQuery = api.useQuery(
    "get",
    "/api/invoices",
    { params: { query: { text, page } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryBoundary query={invoicesQuery}>
      {({ invoices, ...pageInfo }) =>
        invoices.length === 0 ? (
          <NoInvoicesState />
        ) : (
          <>
            <TableCard label="Invoices">
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>Number</Table.Th>
                  <Table.Th w="36%">Customer</Table.Th>
                  <Table.Th>Date</Table.Th>
                  <Table.Th>Status</Table.Th>
                  <Table.Th ta="right">Total inc GST</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {invoices.map((invoice) => (
                  <InvoiceRow key={invoice.id} invoice={invoice} />
                ))}
              </Table.Tbody>
            </TableCard>
            <PageFooter pageInfo={pageInfo} noun="invoice" onPageChange={setPage} />
          </>
        )
      }
    </QueryBoundary>
  );
}

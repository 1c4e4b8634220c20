import { Anchor, Button, Table } from "@mantine/core";
import { FileTextIcon, MagnifyingGlassIcon } from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import rowClasses from "../jobs/JobTable.module.css";
import { EmptyState } from "../ui/EmptyState";
import { formatDate } from "../ui/formats";
import { PageFooter } from "../ui/PageFooter";
import { QueryBoundary } from "../ui/QueryBoundary";
import { TableCard } from "../ui/TableCard";
import { InvoiceAmount } from "./InvoiceAmount";
import { InvoiceStatusChip } from "./InvoiceStatusChip";
import type { InvoiceFilter } from "./useInvoiceFilter";

interface IssuedInvoicesProps {
  filter: InvoiceFilter;
  onFilterChange: (changes: Partial<InvoiceFilter>) => void;
}

function NoInvoicesState({ filter, onFilterChange }: IssuedInvoicesProps): ReactNode {
  return filter.text.trim() === "" ? (
    <EmptyState
      icon={FileTextIcon}
      title="No invoices yet"
      message="Open a job, tick its hours and materials, and create an invoice."
    >
      <Button onClick={() => onFilterChange({ view: "ready" })}>See what’s ready</Button>
    </EmptyState>
  ) : (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="No invoices match"
      message={`Nothing was found for “${filter.text}”.`}
    >
      <Button variant="default" onClick={() => onFilterChange({ text: "" })}>
        Clear search
      </Button>
    </EmptyState>
  );
}

function InvoiceRow({ invoice }: { invoice: Schemas["InvoiceSummary"] }): ReactNode {
  return (
    <Table.Tr className={rowClasses.row}>
      <Table.Th scope="row">
        <Anchor
          component={Link}
          to={`/invoices/${invoice.id}`}
          aria-label={`Invoice ${invoice.number}`}
          fw={700}
          className={rowClasses.link}
        >
          {invoice.number}
        </Anchor>
      </Table.Th>
      <Table.Td fw={600}>{invoice.buyerName}</Table.Td>
      <Table.Td c="dimmed">{invoice.jobNumber}</Table.Td>
      <Table.Td>{formatDate(invoice.issueDate)}</Table.Td>
      <Table.Td>{formatDate(invoice.dueDate)}</Table.Td>
      <Table.Td>
        <InvoiceStatusChip invoice={invoice} />
      </Table.Td>
      <Table.Td ta="right">
        <InvoiceAmount invoice={invoice} />
      </Table.Td>
    </Table.Tr>
  );
}

export function IssuedInvoices({ filter, onFilterChange }: IssuedInvoicesProps): ReactNode {
  const query = { text: filter.text, page: filter.page };
  const invoicesQuery = api.useQuery(
    "get",
    "/api/invoices",
    { params: { query } },
    { placeholderData: keepPreviousData },
  );
  return (
    <QueryBoundary query={invoicesQuery}>
      {({ invoices, ...pageInfo }) =>
        invoices.length === 0 ? (
          <NoInvoicesState filter={filter} onFilterChange={onFilterChange} />
        ) : (
          <>
            <TableCard label="Invoices" minWidth={880}>
              <Table.Thead>
                <Table.Tr>
                  <Table.Th>Number</Table.Th>
                  <Table.Th w="28%">Customer</Table.Th>
                  <Table.Th>Job</Table.Th>
                  <Table.Th>Date</Table.Th>
                  <Table.Th>Due</Table.Th>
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
            <PageFooter
              pageInfo={pageInfo}
              noun="invoice"
              onPageChange={(page) => onFilterChange({ page })}
            />
          </>
        )
      }
    </QueryBoundary>
  );
}

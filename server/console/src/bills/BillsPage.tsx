import { Group, SegmentedControl } from "@mantine/core";
import {
  CheckCircleIcon,
  MagnifyingGlassIcon,
  ReceiptIcon,
  TrashIcon,
} from "@phosphor-icons/react";
import { keepPreviousData } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { EmptyState } from "../ui/EmptyState";
import { ListSearchInput } from "../ui/ListSearchInput";
import { PageFooter } from "../ui/PageFooter";
import { PageHeader } from "../ui/PageHeader";
import { QueryBoundary } from "../ui/QueryBoundary";
import { useListParams } from "../ui/useListParams";
import { BillTable } from "./BillTable";
import { ExportBillsButton } from "./ExportBillsButton";

const STATUS_OPTIONS = [
  { value: "draft", label: "To check" },
  { value: "approved", label: "Approved" },
  { value: "discarded", label: "Discarded" },
] as const;

const EMPTY_STATES = {
  draft: {
    icon: CheckCircleIcon,
    tone: "success",
    title: "No bills to check",
    message:
      "When a worker scans a docket or sends a PDF from the Capture tab, it appears here as a draft.",
  },
  approved: {
    icon: ReceiptIcon,
    title: "No approved bills yet",
    message: "Approve a draft and it’s kept here, ready to export to Xero.",
  },
  discarded: {
    icon: TrashIcon,
    title: "No discarded bills",
    message: "A draft that you discard is kept here, so you can reopen it.",
  },
  noMatch: {
    icon: MagnifyingGlassIcon,
    title: "No bills match",
    message: "Check the spelling, or look under another status.",
  },
} as const;

export function BillsPage(): ReactNode {
  const { text, status: requestedStatus, page, updateFilter, setPage } = useListParams();
  const status = STATUS_OPTIONS.find(({ value }) => value === requestedStatus)?.value ?? "draft";
  const billsQuery = api.useQuery(
    "get",
    "/api/bills",
    { params: { query: { text, page, status } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <PageHeader title="Bills">
        <ExportBillsButton />
      </PageHeader>
      <Group gap="sm" data-print="hidden">
        <SegmentedControl
          aria-label="Bill status"
          data={[...STATUS_OPTIONS]}
          value={status}
          onChange={(value) => updateFilter({ status: value })}
        />
        <ListSearchInput
          label="Search bills"
          placeholder="Search by supplier, invoice number or ABN"
        />
      </Group>
      <QueryBoundary query={billsQuery}>
        {({ bills, ...pageInfo }) =>
          bills.length === 0 ? (
            <EmptyState {...EMPTY_STATES[text === "" ? status : "noMatch"]} />
          ) : (
            <>
              <BillTable bills={bills} />
              <PageFooter noun="bill" pageInfo={pageInfo} onPageChange={setPage} />
            </>
          )
        }
      </QueryBoundary>
    </>
  );
}

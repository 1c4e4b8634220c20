import { Button, Group, SegmentedControl } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { DownloadSimpleIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";

import { ListSearchInput } from "../ui/ListSearchInput";
import { PageHeader } from "../ui/PageHeader";
import { useListParams } from "../ui/useListParams";
import { IssuedInvoices } from "./IssuedInvoices";
import { ReadyJobs } from "./ReadyJobs";
import { XeroExportModal } from "./XeroExportModal";

const STATUS_OPTIONS = [
  { value: "ready", label: "Ready to invoice" },
  { value: "issued", label: "Issued" },
];

export function InvoicesPage(): ReactNode {
  const { status: requestedStatus, updateFilter } = useListParams();
  const status = requestedStatus === "issued" ? "issued" : "ready";
  const [isExporting, exportModal] = useDisclosure();
  return (
    <>
      <PageHeader title="Invoices">
        <Button
          variant="default"
          leftSection={<DownloadSimpleIcon weight="bold" />}
          onClick={exportModal.open}
        >
          Export to Xero
        </Button>
      </PageHeader>
      <Group gap="sm" data-print="hidden">
        <SegmentedControl
          aria-label="Invoice status"
          data={STATUS_OPTIONS}
          value={status}
          onChange={(value) => updateFilter({ status: value })}
        />
        {status === "issued" && (
          <ListSearchInput
            label="Search invoices"
            placeholder="Search by number, customer, job or reference"
          />
        )}
      </Group>
      {status === "issued" ? <IssuedInvoices /> : <ReadyJobs />}
      {isExporting && <XeroExportModal onClose={exportModal.close} />}
    </>
  );
}

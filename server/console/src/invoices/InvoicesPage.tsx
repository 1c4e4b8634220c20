import { Button, Group, SegmentedControl, TextInput } from "@mantine/core";
import { useDisclosure } from "@mantine/hooks";
import { DownloadSimpleIcon, MagnifyingGlassIcon } from "@phosphor-icons/react";
import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import type { ReactNode } from "react";

import { PageHeader } from "../ui/PageHeader";
import { IssuedInvoices } from "./IssuedInvoices";
import { ReadyJobs } from "./ReadyJobs";
import { useInvoiceFilter } from "./useInvoiceFilter";
import { XeroExportModal } from "./XeroExportModal";

const VIEW_OPTIONS = [
  { value: "ready", label: "Ready to invoice" },
  { value: "issued", label: "Issued" },
];

export function InvoicesPage(): ReactNode {
  const [filter, updateFilter] = useInvoiceFilter();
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
      <Group gap="sm" mih={44} data-print="hidden">
        <SegmentedControl
          aria-label="View"
          data={VIEW_OPTIONS}
          value={filter.view}
          onChange={(value) => updateFilter({ view: value === "issued" ? "issued" : "ready" })}
        />
        {filter.view === "issued" && (
          <TextInput
            type="search"
            aria-label="Search invoices"
            placeholder="Search by number, customer, job or reference"
            flex="1 1 16rem"
            maxLength={MAX_DESCRIPTION_LENGTH}
            leftSection={<MagnifyingGlassIcon />}
            value={filter.text}
            onChange={(event) => updateFilter({ text: event.currentTarget.value })}
          />
        )}
      </Group>
      {filter.view === "issued" ? (
        <IssuedInvoices filter={filter} onFilterChange={updateFilter} />
      ) : (
        <ReadyJobs page={filter.page} onPageChange={(page) => updateFilter({ page })} />
      )}
      {isExporting && <XeroExportModal onClose={exportModal.close} />}
    </>
  );
}

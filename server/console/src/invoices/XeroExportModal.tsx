import { Button, Checkbox, Modal, SimpleGrid, Stack, Text } from "@mantine/core";
import { useInputState } from "@mantine/hooks";
import { CheckCircleIcon, DownloadSimpleIcon, WarningIcon } from "@phosphor-icons/react";
import { getLocalDate, type LocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { DateInput } from "../ui/DateInput";
import { DialogFooter } from "../ui/DialogFooter";
import { Notice } from "../ui/Notice";
import { QueryBoundary } from "../ui/QueryBoundary";
import { getDefaultPeriod, getPeriodCounts } from "./exportPeriod";

interface ExportFieldsProps {
  unexportedDates: LocalDate[];
  onDownload: () => void;
}

function ExportFields({ unexportedDates, onDownload }: ExportFieldsProps): ReactNode {
  const defaultPeriod = getDefaultPeriod(unexportedDates, getLocalDate(new Date()));
  const [fromDate, setFromDate] = useInputState(defaultPeriod.fromDate);
  const [toDate, setToDate] = useInputState(defaultPeriod.toDate);
  const [shouldIncludeExported, setShouldIncludeExported] = useInputState(false);
  const period = { fromDate, toDate };
  const { data, error } = api.useQuery("get", "/api/invoices/export/count", {
    params: { query: period },
  });
  const invoiceCount = data?.count ?? 0;
  const { unexportedCount, exportedCount, outsidePeriodCount } = getPeriodCounts(
    period,
    invoiceCount,
    unexportedDates,
  );
  const downloadCount = shouldIncludeExported ? invoiceCount : unexportedCount;

  function downloadFile(): void {
    const query = { ...period, shouldOmitExported: String(!shouldIncludeExported) };
    window.location.assign(`/api/invoices/export?${new URLSearchParams(query)}`);
    onDownload();
  }

  return (
    <Stack>
      <Text c="dimmed">
        Import the file into Xero as sales invoices, with prices set to tax exclusive. Void invoices
        are left out.
      </Text>
      <SimpleGrid cols={2}>
        <DateInput label="From" value={fromDate} onChange={setFromDate} />
        <DateInput label="To" value={toDate} onChange={setToDate} />
      </SimpleGrid>
      {outsidePeriodCount > 0 ? (
        <Notice tone="warning" icon={WarningIcon} role="alert">
          These dates leave out {formatCount(outsidePeriodCount, "invoice")} that you haven’t
          exported.
        </Notice>
      ) : (
        <Notice tone="success" icon={CheckCircleIcon}>
          {unexportedCount > 0
            ? "These dates cover every invoice that you haven’t exported."
            : "No invoices are waiting to be exported."}
        </Notice>
      )}
      {exportedCount > 0 && (
        <Checkbox
          label={`Include ${formatCount(exportedCount, "invoice")} that you’ve already exported`}
          checked={shouldIncludeExported}
          onChange={setShouldIncludeExported}
        />
      )}
      <DialogFooter>
        <Text role="status" size="sm" c="dimmed" flex={1}>
          {error?.message ?? `${formatCount(downloadCount, "invoice")} in this file`}
        </Text>
        <Button
          autoFocus
          data-autofocus
          disabled={error !== null || downloadCount === 0}
          leftSection={<DownloadSimpleIcon weight="bold" />}
          onClick={downloadFile}
        >
          Download CSV
        </Button>
      </DialogFooter>
    </Stack>
  );
}

export function XeroExportModal({ onClose }: { onClose: () => void }): ReactNode {
  // A cached result would set the default dates from before the latest invoice or export.
  const unexportedQuery = api.useQuery("get", "/api/invoices/unexported", {}, { gcTime: 0 });
  return (
    <Modal opened title="Export to Xero" onClose={onClose}>
      <QueryBoundary query={unexportedQuery}>
        {(invoices) => (
          <ExportFields
            unexportedDates={invoices.map((invoice) => invoice.issueDate)}
            onDownload={onClose}
          />
        )}
      </QueryBoundary>
    </Modal>
  );
}

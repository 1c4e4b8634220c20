import { Box, Button } from "@mantine/core";
import { DownloadSimpleIcon, PrinterIcon } from "@phosphor-icons/react";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";
import { Link, useLocation, useParams } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { showError } from "../ui/notifications";
import { PageHeader } from "../ui/PageHeader";
import { RecordBoundary } from "../ui/RecordBoundary";
import { InvoiceDocument } from "./InvoiceDocument";
import { InvoiceStatusChip } from "./InvoiceStatusChip";

function InvoiceContent({ invoice }: { invoice: Schemas["Invoice"] }): ReactNode {
  const { search: listSearch } = useLocation();
  const voidInvoice = api.useMutation("post", "/api/invoices/{id}/void", { onError: showError });

  function confirmVoid(): void {
    confirmAction({
      title: `Void invoice ${invoice.number}?`,
      message:
        "Its lines go back on the job, to be changed or invoiced again under a new number. This can’t be undone. If it’s already in Xero, void it there too.",
      confirmLabel: "Void invoice",
      tone: "danger",
      onConfirm: () => voidInvoice.mutate({ params: { path: { id: invoice.id } } }),
    });
  }

  return (
    <>
      <Box data-print="hidden" maw="56rem">
        <PageHeader
          parentPath={`/invoices${listSearch}`}
          title={`Invoice ${invoice.number}`}
          subtitle={joinDetails(invoice.buyerName, invoice.jobNumber)}
          status={<InvoiceStatusChip invoice={invoice} />}
        >
          <Button variant="default" component={Link} to={`/jobs/${invoice.jobId}`}>
            Open job
          </Button>
          {invoice.voidedAt === null && (
            <>
              <Button variant="default" loading={voidInvoice.isPending} onClick={confirmVoid}>
                Void
              </Button>
              <Button
                variant="default"
                component="a"
                href={`/api/invoices/${invoice.id}/export`}
                download
                leftSection={<DownloadSimpleIcon weight="bold" />}
              >
                Xero CSV
              </Button>
            </>
          )}
          <Button leftSection={<PrinterIcon weight="bold" />} onClick={() => window.print()}>
            Print
          </Button>
        </PageHeader>
      </Box>
      <InvoiceDocument invoice={invoice} />
    </>
  );
}

export function InvoicePage(): ReactNode {
  const { id = "" } = useParams();
  const invoiceQuery = api.useQuery("get", "/api/invoices/{id}", { params: { path: { id } } });
  return (
    <RecordBoundary query={invoiceQuery}>
      {(invoice) => <InvoiceContent invoice={invoice} />}
    </RecordBoundary>
  );
}

import { Anchor, Button, Stack } from "@mantine/core";
import { ChecksIcon, WalletIcon, WrenchIcon } from "@phosphor-icons/react";
import { getDueDate } from "@utebook/domain/billRules";
import type { ReactNode } from "react";
import { Link, useLocation } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { confirmAction } from "../ui/confirmAction";
import { Detail } from "../ui/Detail";
import { formatDate, formatRelativeTime } from "../ui/formats";
import { Notice } from "../ui/Notice";
import { showError } from "../ui/notifications";
import { PageHeader } from "../ui/PageHeader";
import { BillDetails } from "./BillDetails";
import { formatBillSource, getBillTexts, TERMS_LABELS } from "./billLabels";
import { BillLayout } from "./BillLayout";
import { BillStatusChip } from "./BillStatusChip";

/** An approved or discarded bill. */
export function DecidedBill({ bill }: { bill: Schemas["Bill"] }): ReactNode {
  const listSearch = useLocation().search || `?status=${bill.status}`;
  const reopenBill = api.useMutation("post", "/api/bills/{id}/reopen", { onError: showError });
  const texts = getBillTexts(bill);
  const isOnJob = bill.status === "approved" && bill.jobId !== null;

  function confirmReopen(): void {
    const sentences = [
      "It becomes a draft again.",
      isOnJob && bill.isChargedToCustomer && "Its charge comes off the job until you approve it.",
      bill.exportId !== null && "It will be in a later export, so delete the old bill in Xero.",
    ];
    confirmAction({
      title: "Reopen this bill?",
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: "Reopen",
      tone: bill.exportId === null ? "neutral" : "warning",
      onConfirm: () => reopenBill.mutate({ params: { path: { id: bill.id } } }),
    });
  }

  return (
    <>
      <PageHeader
        parentPath={`/bills${listSearch}`}
        title={bill.supplierName || "Bill"}
        subtitle={formatBillSource(bill)}
        status={<BillStatusChip bill={bill} />}
      >
        <Button variant="default" loading={reopenBill.isPending} onClick={confirmReopen}>
          Reopen
        </Button>
      </PageHeader>
      <BillLayout bill={bill}>
        <Stack>
          <BillDetails bill={bill}>
            <Detail label="Terms" value={TERMS_LABELS[bill.terms]} />
            <Detail
              label="Due"
              value={bill.invoiceDate ? formatDate(getDueDate(bill.invoiceDate, bill.terms)) : ""}
            />
            <Detail label="Account code" value={bill.accountCode} />
          </BillDetails>
          {isOnJob && (
            <Notice tone="neutral" icon={WrenchIcon}>
              {bill.isChargedToCustomer ? texts.chargedResult : texts.unchargedResult}{" "}
              <Anchor component={Link} to={`/jobs/${bill.jobId}`}>
                job {bill.jobNumber}
              </Anchor>
              .
            </Notice>
          )}
          {bill.isPaidByWorker && (
            <Notice tone="info" icon={WalletIcon}>
              {bill.workerName} {texts.workerPayment}, so it goes to Xero as {texts.workerDebt}.
            </Notice>
          )}
          {bill.exportedAt !== null && (
            <Notice tone="success" icon={ChecksIcon}>
              Exported {formatRelativeTime(bill.exportedAt)}.{" "}
              <Anchor href={`/api/bill-exports/${bill.exportId}`} download>
                Download that file again
              </Anchor>
            </Notice>
          )}
        </Stack>
      </BillLayout>
    </>
  );
}

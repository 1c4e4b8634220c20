import { Anchor, SimpleGrid, Textarea, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { InfoIcon, WarningIcon } from "@phosphor-icons/react";
import type { InvoiceLine } from "@utebook/domain/invoice";
import { getLocalDate } from "@utebook/domain/localDate";
import { formatCount } from "@utebook/domain/textFormats";
import { type ReactNode, useState } from "react";
import { Link, useNavigate } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DateInput } from "../ui/DateInput";
import { FormModal } from "../ui/FormModal";
import { Notice } from "../ui/Notice";
import { getBuyer, getDefaultBuyer, isSameBuyer } from "./buyers";
import { ReviewedLines } from "./ReviewedLines";

interface CreateInvoiceModalProps {
  billing: Schemas["JobBilling"];
  /** The selected lines as they are now. */
  lines: InvoiceLine[];
  onCreated: () => void;
  onClose: () => void;
}

export function CreateInvoiceModal({
  billing,
  lines,
  onCreated,
  onClose,
}: CreateInvoiceModalProps): ReactNode {
  const { job, settings } = billing;
  const [lastInvoice] = billing.invoices;
  const navigate = useNavigate();
  const createInvoice = api.useMutation("post", "/api/invoices");
  // Polling must not change what the owner is about to approve.
  const [reviewedLines, setReviewedLines] = useState(lines);
  const form = useForm({
    initialValues: {
      ...getDefaultBuyer(billing),
      reference: "",
      issueDate: getLocalDate(new Date()),
    },
  });
  const isOutdated = !form.submitting && JSON.stringify(lines) !== JSON.stringify(reviewedLines);
  const unpricedCount = billing.materials.filter((item) => item.status === "unpriced").length;

  async function issueInvoice(values: typeof form.values): Promise<void> {
    const invoice = await createInvoice.mutateAsync({
      body: { ...values, jobId: job.id, lines: reviewedLines },
    });
    onCreated();
    await navigate(`/invoices/${invoice.id}`);
  }

  return (
    <FormModal
      title={`New invoice ${settings.nextInvoiceNumber}`}
      submitLabel="Create invoice"
      form={form}
      onSubmit={issueInvoice}
      onClose={onClose}
    >
      {unpricedCount > 0 && (
        <Notice tone="warning" icon={WarningIcon}>
          This leaves off {formatCount(unpricedCount, "material")} with no price yet.
        </Notice>
      )}
      {settings.accountNumber === "" && (
        <Notice tone="info" icon={InfoIcon}>
          It won’t show a bank account to pay into.{" "}
          <Anchor component={Link} to={`/settings?jobId=${job.id}`}>
            Add one in Settings
          </Anchor>
        </Notice>
      )}
      <TextInput label="Bill to" data-autofocus {...form.getInputProps("buyerName")} />
      <Textarea label="Billing address" rows={2} {...form.getInputProps("buyerAddress")} />
      {lastInvoice && !isSameBuyer(lastInvoice, getDefaultBuyer(billing)) && (
        <Notice tone="neutral" icon={InfoIcon}>
          Void invoice {lastInvoice.number} was to {lastInvoice.buyerName}.{" "}
          <Anchor
            component="button"
            type="button"
            onClick={() => form.setValues(getBuyer(lastInvoice))}
          >
            Use its name and address
          </Anchor>
        </Notice>
      )}
      <SimpleGrid cols={2}>
        <DateInput label="Invoice date" {...form.getInputProps("issueDate")} />
        <TextInput label="Their reference (optional)" {...form.getInputProps("reference")} />
      </SimpleGrid>
      <ReviewedLines lines={reviewedLines} />
      {isOutdated && (
        <Notice tone="warning" icon={WarningIcon} role="alert">
          This job has changed since you opened this.{" "}
          <Anchor component="button" type="button" onClick={() => setReviewedLines(lines)}>
            Show the latest lines
          </Anchor>
        </Notice>
      )}
    </FormModal>
  );
}

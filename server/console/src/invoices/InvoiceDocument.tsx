import { Divider, Group, Stack, Text, Title } from "@mantine/core";
import { formatAbn } from "@utebook/domain/abn";
import { formatBsb } from "@utebook/domain/bankAccount";
import { formatCents } from "@utebook/domain/money";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { formatLongDate } from "../ui/formats";
import classes from "./InvoiceDocument.module.css";
import { InvoiceLineTable } from "./InvoiceLineTable";

interface InvoiceProps {
  invoice: Schemas["Invoice"];
}

/** A label and its value on one line. An empty value prints nothing. */
function Field({ label, value }: { label: string; value: string }): ReactNode {
  return value === "" ? null : (
    <Group justify="space-between" align="flex-start" wrap="nowrap" py={2}>
      <Text c="dimmed" flex="none">
        {label}
      </Text>
      <Text fw={600} ta="right">
        {value}
      </Text>
    </Group>
  );
}

function InvoiceSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section>
      <Title order={3} fz="xs" c="dimmed" tt="uppercase" lts="0.03em" mb={4}>
        {title}
      </Title>
      {children}
    </section>
  );
}

function InvoiceHeading({ invoice }: InvoiceProps): ReactNode {
  const { seller } = invoice;
  return (
    <div className={classes.columns}>
      <div>
        <Text fz="xl" fw={800} lh={1.25} mb={4}>
          {seller.businessName}
        </Text>
        <Text>ABN {formatAbn(seller.abn)}</Text>
        <Text c="dimmed">{seller.address}</Text>
        <Text c="dimmed">{joinDetails(seller.phone, seller.email)}</Text>
      </div>
      <div>
        <Title order={2} fz="xl" fw={800} lh={1.25} mb={4}>
          Tax invoice
        </Title>
        <Field label="Number" value={String(invoice.number)} />
        <Field label="Date" value={formatLongDate(invoice.issueDate)} />
        <Field label="Due" value={formatLongDate(invoice.dueDate)} />
        <Field label="Your reference" value={invoice.reference} />
      </div>
      <InvoiceSection title="Bill to">
        <Text fw={700}>{invoice.buyerName}</Text>
        <Text>{invoice.buyerAddress}</Text>
      </InvoiceSection>
      <InvoiceSection title="Job">
        <Text fw={700}>{invoice.jobNumber}</Text>
        <Text>{invoice.jobDescription}</Text>
        <Text c="dimmed">{invoice.siteAddress}</Text>
      </InvoiceSection>
    </div>
  );
}

function InvoiceFooter({ invoice }: InvoiceProps): ReactNode {
  const { seller } = invoice;
  return (
    <div className={classes.columns}>
      <Stack maw="24rem">
        {seller.accountNumber !== "" && (
          <InvoiceSection title="Pay by bank transfer">
            <Field label="Account name" value={seller.accountName} />
            <Field label="BSB" value={formatBsb(seller.bsb)} />
            <Field label="Account number" value={seller.accountNumber} />
            <Field label="Payment reference" value={String(invoice.number)} />
          </InvoiceSection>
        )}
        <Caption>{seller.invoiceFooter}</Caption>
      </Stack>
      <div>
        <Field label="Subtotal ex GST" value={formatCents(invoice.subtotalCents)} />
        <Field label="GST" value={formatCents(invoice.gstCents)} />
        <Divider my={8} size="sm" color="var(--color-text)" />
        <Group justify="space-between" align="baseline" gap={8}>
          <Text fw={700}>Total inc GST</Text>
          <Text fz="xl" fw={800} ml="auto">
            {formatCents(invoice.totalCents)}
          </Text>
        </Group>
      </div>
    </div>
  );
}

/** The tax invoice, as it prints. */
export function InvoiceDocument({ invoice }: InvoiceProps): ReactNode {
  return (
    <article className={classes.document}>
      {invoice.voidedAt !== null && (
        <p className={classes.voidStamp}>
          VOID. This invoice was cancelled on {formatLongDate(invoice.voidedAt)}. Don’t pay it.
        </p>
      )}
      <InvoiceHeading invoice={invoice} />
      <InvoiceLineTable lines={invoice.lines} />
      <InvoiceFooter invoice={invoice} />
    </article>
  );
}

import { Anchor } from "@mantine/core";
import { FileTextIcon } from "@phosphor-icons/react";
import type { ReactNode } from "react";
import { Link } from "react-router";

import type { Schemas } from "../api/types";
import { InvoiceAmount } from "../invoices/InvoiceAmount";
import { InvoiceStatusChip } from "../invoices/InvoiceStatusChip";
import { formatDate } from "../ui/formats";
import { Row, RowGroup } from "../ui/RowGroup";
import { Section } from "../ui/Section";

export function JobInvoices({ invoices }: { invoices: Schemas["InvoiceSummary"][] }): ReactNode {
  return (
    <Section title="Invoices">
      <RowGroup label="Invoices">
        {invoices.map((invoice) => (
          <Row
            key={invoice.id}
            icon={FileTextIcon}
            title={
              <Anchor component={Link} to={`/invoices/${invoice.id}`} inherit>
                Invoice {invoice.number}
              </Anchor>
            }
            subtitle={formatDate(invoice.issueDate)}
          >
            <InvoiceStatusChip invoice={invoice} />
            <InvoiceAmount invoice={invoice} />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

import { Card, SimpleGrid } from "@mantine/core";
import { formatAbn } from "@utebook/domain/abn";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Detail } from "../ui/Detail";
import { formatDate } from "../ui/formats";
import { formatBillAmount } from "./billLabels";

/** A bill's printed fields, read-only. `children` are further `Detail` elements. */
export function BillDetails({
  bill,
  children,
}: {
  bill: Schemas["Bill"];
  children?: ReactNode;
}): ReactNode {
  return (
    <Card p="lg">
      <SimpleGrid
        component="dl"
        m={0}
        style={{ gridTemplateColumns: "repeat(3, auto)", overflowWrap: "anywhere" }}
      >
        <Detail label="Invoice number" value={bill.invoiceNumber} />
        <Detail label="Date" value={bill.invoiceDate ? formatDate(bill.invoiceDate) : ""} />
        <Detail label="ABN" value={formatAbn(bill.abn)} />
        <Detail label="Ex GST" value={formatBillAmount(bill, bill.subtotalCents)} />
        <Detail label="GST" value={formatBillAmount(bill, bill.gstCents)} />
        <Detail label="Total" value={formatBillAmount(bill, bill.totalCents)} />
        {children}
      </SimpleGrid>
    </Card>
  );
}

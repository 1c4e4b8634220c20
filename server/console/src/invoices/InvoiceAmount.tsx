import { Text } from "@mantine/core";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";

export function InvoiceAmount({ invoice }: { invoice: Schemas["InvoiceSummary"] }): ReactNode {
  const amount = formatCents(invoice.totalCents);
  return invoice.voidedAt === null ? (
    <Text fw={700}>{amount}</Text>
  ) : (
    <Text c="dimmed" td="line-through">
      {amount}
    </Text>
  );
}

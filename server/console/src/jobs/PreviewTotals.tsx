import { Group, Text, Title } from "@mantine/core";
import { getInvoiceTotals, type InvoiceLine } from "@utebook/domain/invoice";
import { formatCents } from "@utebook/domain/money";
import type { ReactNode } from "react";

function TotalRow({ label, cents }: { label: string; cents: number }): ReactNode {
  return (
    <Group justify="space-between">
      <Text c="dimmed">{label}</Text>
      <Text>{formatCents(cents)}</Text>
    </Group>
  );
}

export function PreviewTotals({ lines }: { lines: InvoiceLine[] }): ReactNode {
  const { gstCents, totalCents } = getInvoiceTotals(lines);

  function getSubtotalCents(kind: InvoiceLine["kind"]): number {
    return getInvoiceTotals(lines.filter((line) => line.kind === kind)).subtotalCents;
  }

  return (
    <>
      <Title order={2}>Ready to invoice</Title>
      <TotalRow label="Labour" cents={getSubtotalCents("labour")} />
      <TotalRow label="Materials" cents={getSubtotalCents("material")} />
      {lines.some((line) => line.kind === "extra") && (
        <TotalRow label="Other lines" cents={getSubtotalCents("extra")} />
      )}
      <TotalRow label="GST" cents={gstCents} />
      <Text role="status" aria-label="Total" fz={{ base: "2rem", lg: "2.5rem" }} fw={800} lh={1.1}>
        {formatCents(totalCents)}
      </Text>
    </>
  );
}

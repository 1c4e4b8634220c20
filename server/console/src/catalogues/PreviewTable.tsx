import { Table } from "@mantine/core";
import { formatBarcode } from "@utebook/domain/barcodes";
import { getItemIdentity } from "@utebook/domain/catalogueShards";
import { formatCount } from "@utebook/domain/textFormats";
import { formatUnitPrice } from "@utebook/domain/unitPrice";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Section } from "../ui/Section";
import { TableCard } from "../ui/TableCard";

export function PreviewTable({ preview }: { preview: Schemas["PriceFilePreview"] }): ReactNode {
  const { items, itemCount } = preview;
  return (
    <Section title="Preview" detail={`${items.length} of ${formatCount(itemCount, "item")}`}>
      <TableCard label="Preview">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Product code</Table.Th>
            <Table.Th>Description</Table.Th>
            <Table.Th>Barcode</Table.Th>
            <Table.Th ta="right">Price ex GST</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {items.map((item) => (
            <Table.Tr key={getItemIdentity(item)}>
              <Table.Td>{item.sku}</Table.Td>
              <Table.Th scope="row" fw={600}>
                {item.description}
              </Table.Th>
              <Table.Td c="dimmed">{item.barcode ? formatBarcode(item.barcode) : "None"}</Table.Td>
              <Table.Td ta="right">{formatUnitPrice(item)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </TableCard>
    </Section>
  );
}

import { Card, NativeSelect, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";

import type { Schemas } from "../api/types";
import { Section } from "../ui/Section";

type FieldName = keyof Schemas["ColumnMapping"]["columns"];

interface MappingFieldsProps {
  columnNames: string[];
  mapping: Schemas["ColumnMapping"];
  onChange: (choice: Schemas["MappingChoiceInput"]) => void;
}

const FIELD_LABELS: [FieldName, string][] = [
  ["sku", "Product code"],
  ["description", "Description"],
  ["barcode", "Barcode"],
  ["unit", "Unit"],
  ["price", "Price you pay"],
  ["unitsPerPrice", "Units per price"],
];

const GST_OPTIONS = [
  { value: "false", label: "Prices are ex GST" },
  { value: "true", label: "Prices include GST" },
];

const QUANTITY_OPTIONS = [
  { value: "1", label: "1 unit" },
  { value: "10", label: "10 units" },
  { value: "100", label: "100 units" },
  { value: "1000", label: "1,000 units" },
];

export function MappingFields({ columnNames, mapping, onChange }: MappingFieldsProps): ReactNode {
  function changeColumn(fieldName: FieldName, columnName: string): void {
    const columns = { ...mapping.columns, [fieldName]: columnName || null };
    // Another price column has its own GST and quantity, which the server reads from its heading.
    onChange(fieldName === "price" ? { columns } : { ...mapping, columns });
  }

  return (
    <Section title="Columns" detail="Remembered for this supplier’s next file">
      <Card>
        <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
          {FIELD_LABELS.map(([fieldName, label]) => (
            <NativeSelect
              key={fieldName}
              label={label}
              data={[{ value: "", label: "Not in this file" }, ...columnNames]}
              value={mapping.columns[fieldName] ?? ""}
              onChange={(event) => changeColumn(fieldName, event.target.value)}
            />
          ))}
          <NativeSelect
            label={
              mapping.columns.unitsPerPrice
                ? "Where that’s blank, a price is for"
                : "Each price is for"
            }
            data={QUANTITY_OPTIONS}
            value={mapping.defaultUnitsPerPrice}
            onChange={(event) =>
              onChange({ ...mapping, defaultUnitsPerPrice: Number(event.target.value) })
            }
          />
          <NativeSelect
            label="GST"
            data={GST_OPTIONS}
            value={String(mapping.isGstIncluded)}
            onChange={(event) =>
              onChange({ ...mapping, isGstIncluded: event.target.value === "true" })
            }
          />
        </SimpleGrid>
      </Card>
    </Section>
  );
}

import { Checkbox, Image, NumberInput, SimpleGrid, Text, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { formatBarcode } from "@utebook/domain/barcodes";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { MoneyInput } from "../ui/MoneyInput";
import { QuantityInput } from "./QuantityInput";

interface MaterialPriceModalProps {
  item: Schemas["MaterialItem"];
  onClose: () => void;
}

interface PriceFormValues {
  description: string;
  qty: number | string;
  unit: string;
  unitPriceCents: number | null;
  unitsPerPrice: number | string;
  shouldAddToCatalogue: boolean;
}

const COST_TEXTS = {
  title: "Edit material",
  priceLabel: "Cost price (ex GST)",
  missingPriceMessage: "Enter what it cost you.",
};
const CREDIT_TEXTS = {
  title: "Edit credit",
  priceLabel: "Credit (ex GST)",
  missingPriceMessage: "Enter what the supplier credited.",
};

export function MaterialPriceModal({ item, onClose }: MaterialPriceModalProps): ReactNode {
  const { id, barcode, description, qty, unit, unitPriceCents, unitsPerPrice } = item.material;
  const supplierText = joinDetails(item.material.supplierName, item.material.sku);
  const texts = (unitPriceCents ?? 0) < 0 ? CREDIT_TEXTS : COST_TEXTS;
  const updatePrice = api.useMutation("put", "/api/material-lines/{id}/price");
  const form = useForm<PriceFormValues>({
    initialValues: {
      description,
      qty,
      unit,
      unitPriceCents: unitPriceCents && Math.abs(unitPriceCents),
      unitsPerPrice,
      shouldAddToCatalogue: false,
    },
    validate: { unitPriceCents: (cents) => (cents === null ? texts.missingPriceMessage : null) },
  });

  function savePrice(values: PriceFormValues): Promise<unknown> {
    const body = {
      ...values,
      qty: form.isDirty("qty") ? Number(values.qty) : undefined,
      unitPriceCents: Number(values.unitPriceCents),
      unitsPerPrice: Number(values.unitsPerPrice),
    };
    return updatePrice.mutateAsync({ params: { path: { id } }, body });
  }

  return (
    <FormModal
      title={unitPriceCents === null ? "Set a price" : texts.title}
      submitLabel="Save"
      form={form}
      onSubmit={savePrice}
      onClose={onClose}
    >
      {item.photoUrl !== null && (
        <Image
          src={item.photoUrl}
          alt={`Photo of ${description}`}
          h={180}
          fit="contain"
          radius="md"
          bg="var(--color-raised)"
          flex="none"
        />
      )}
      {supplierText !== "" && <Text c="dimmed">{supplierText}</Text>}
      <TextInput label="Description" {...form.getInputProps("description")} />
      <SimpleGrid cols={2}>
        <QuantityInput {...form.getInputProps("qty")} />
        <TextInput label="Unit" {...form.getInputProps("unit")} />
        <MoneyInput
          label={texts.priceLabel}
          description="Your markup is added to this."
          data-autofocus
          {...form.getInputProps("unitPriceCents")}
        />
        <NumberInput
          label="Units at that price"
          description="100 for a price per hundred."
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps("unitsPerPrice")}
        />
      </SimpleGrid>
      {barcode && (
        <Checkbox
          label="Add its barcode to the catalogue"
          description={`The next scan of ${formatBarcode(barcode)} gets this description and price.`}
          {...form.getInputProps("shouldAddToCatalogue", { type: "checkbox" })}
        />
      )}
    </FormModal>
  );
}

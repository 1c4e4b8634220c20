import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { getLineTotalCents } from "@utebook/domain/lineTotal";
import { formatCents } from "@utebook/domain/money";
import { parseQuantity } from "@utebook/domain/quantity";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { AccessibilityInfo } from "react-native";

import { Field } from "../ui/Field";
import { FormTextField } from "../ui/FormTextField";
import type { Product } from "./products";
import { QuantityStepper } from "./QuantityStepper";
import type { LineForm } from "./useLineForm";

interface LineFieldsProps {
  control: LineForm["control"];
  product: Pick<Product, "unitPriceCents" | "unitsPerPrice">;
}

/** The quantity, and for an unpriced product the worker's description of it. */
export function LineFields({ control, product }: LineFieldsProps): ReactNode {
  const { field } = useController({ control, name: "qty" });

  function changeQuantity(text: string): void {
    field.onChange(text);
    const qty = parseQuantity(text);
    if (qty !== null) {
      const total =
        product.unitPriceCents === null
          ? "office to price"
          : formatCents(getLineTotalCents({ ...product, qty }));
      AccessibilityInfo.announceForAccessibility(`Quantity ${qty}, ${total}`);
    }
  }

  return (
    <>
      {product.unitPriceCents === null && (
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="What is it, and what size?"
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      )}
      <Field label="Quantity">
        <QuantityStepper text={field.value} onChangeText={changeQuantity} product={product} />
      </Field>
    </>
  );
}

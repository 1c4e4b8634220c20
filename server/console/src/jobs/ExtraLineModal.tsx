import { Checkbox, SimpleGrid, TextInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import type { InvoiceLine } from "@utebook/domain/invoice";
import type { ReactNode } from "react";

import { api } from "../api/client";
import { FormModal } from "../ui/FormModal";
import { MoneyInput } from "../ui/MoneyInput";
import { QuantityInput } from "./QuantityInput";

interface ExtraLineModalProps {
  jobId: string;
  /** Omitted to add a line. */
  line?: InvoiceLine;
  onClose: () => void;
}

interface ExtraLineFormValues {
  description: string;
  qty: number | string;
  priceCents: number | null;
  isDiscount: boolean;
}

export function ExtraLineModal({ jobId, line, onClose }: ExtraLineModalProps): ReactNode {
  const addLine = api.useMutation("post", "/api/jobs/{id}/extra-lines");
  const updateLine = api.useMutation("put", "/api/extra-lines/{id}");
  const form = useForm<ExtraLineFormValues>({
    initialValues: {
      description: line?.description ?? "",
      qty: line?.qty ?? 1,
      priceCents: line ? Math.abs(line.unitPriceCents) : null,
      isDiscount: line ? line.unitPriceCents < 0 : false,
    },
    validate: {
      description: isNotEmpty("Enter a description."),
      priceCents: isNotEmpty("Enter a price."),
    },
  });

  function saveLine(values: ExtraLineFormValues): Promise<unknown> {
    const body = { ...values, qty: Number(values.qty), priceCents: Number(values.priceCents) };
    return line
      ? updateLine.mutateAsync({ params: { path: { id: line.sourceId } }, body })
      : addLine.mutateAsync({ params: { path: { id: jobId } }, body });
  }

  return (
    <FormModal
      title={line ? "Edit line" : "Add a line"}
      submitLabel="Save"
      form={form}
      onSubmit={saveLine}
      onClose={onClose}
    >
      <TextInput
        label="Description"
        description="A call-out fee, equipment hire, a quoted price or a discount."
        data-autofocus
        {...form.getInputProps("description")}
      />
      <SimpleGrid cols={2}>
        <QuantityInput {...form.getInputProps("qty")} />
        <MoneyInput
          label="Price (ex GST)"
          description="No markup is added."
          {...form.getInputProps("priceCents")}
        />
      </SimpleGrid>
      <Checkbox
        label="Take this off the invoice as a discount"
        {...form.getInputProps("isDiscount", { type: "checkbox" })}
      />
    </FormModal>
  );
}

import { Checkbox, SimpleGrid, TextInput } from "@mantine/core";
import type { UseFormReturnType } from "@mantine/form";
import { CheckCircleIcon } from "@phosphor-icons/react";
import { isValidAbn } from "@utebook/domain/abn";
import { removeSeparators } from "@utebook/domain/bankAccount";
import type { ReactNode } from "react";

import { JobSelect } from "../jobs/JobSelect";
import { DateInput } from "../ui/DateInput";
import { MoneyInput } from "../ui/MoneyInput";
import type { BillFormValues } from "./billFormValues";
import classes from "./DocketInputs.module.css";

type BillForm = UseFormReturnType<BillFormValues>;
type FieldProps = ReturnType<BillForm["getInputProps"]> & WarningProps;

interface WarningProps {
  className?: string;
  description?: string;
}

/** The fields that are printed on a docket. A doubtful one is marked until it is edited. */
export function DocketInputs({
  form,
  doubtfulFields,
}: {
  form: BillForm;
  doubtfulFields: string[];
}): ReactNode {
  function getWarningProps(name: keyof BillFormValues, warning: string): WarningProps {
    const isDoubtful = doubtfulFields.includes(name) && !form.isDirty(name);
    return isDoubtful ? { className: classes.doubtful, description: warning } : {};
  }

  function getFieldProps(name: keyof BillFormValues, warning = "Check this one"): FieldProps {
    return { ...form.getInputProps(name), ...getWarningProps(name, warning) };
  }

  function fillEmptySubtotal(): void {
    const { subtotalCents, gstCents, totalCents } = form.getValues();
    if (
      subtotalCents === null &&
      gstCents !== null &&
      totalCents !== null &&
      totalCents > gstCents
    ) {
      form.setFieldValue("subtotalCents", totalCents - gstCents);
    }
  }

  return (
    <>
      <TextInput label="Supplier" {...getFieldProps("supplierName")} />
      <SimpleGrid cols={2} spacing="sm" verticalSpacing="md">
        <TextInput
          label="ABN"
          inputMode="numeric"
          rightSection={isValidAbn(removeSeparators(form.values.abn)) && <CheckCircleIcon />}
          {...getFieldProps("abn")}
        />
        <TextInput label="Invoice number" {...getFieldProps("invoiceNumber")} />
        <DateInput label="Date" {...getFieldProps("invoiceDate")} />
        <JobSelect
          label="Job"
          placeholder="Not for a job"
          styles={{ input: { paddingRight: "3.75rem" } }}
          clearable
          onClear={() => form.getInputNode("jobId")?.focus()}
          clearButtonProps={{ "aria-label": "Remove the job", "aria-hidden": false, tabIndex: 0 }}
          {...getFieldProps("jobId", "The worker chose another job")}
        />
      </SimpleGrid>
      <SimpleGrid cols={3} spacing="sm">
        <MoneyInput label="Ex GST" {...getFieldProps("subtotalCents")} />
        <MoneyInput label="GST" {...getFieldProps("gstCents")} onBlur={fillEmptySubtotal} />
        <MoneyInput
          label="Total"
          styles={{ input: { fontWeight: 700 } }}
          {...getFieldProps("totalCents")}
          onBlur={fillEmptySubtotal}
        />
      </SimpleGrid>
      <Checkbox
        label="This is a credit note or refund"
        {...form.getInputProps("isCredit", { type: "checkbox" })}
        {...getWarningProps("isCredit", "Check that the supplier owes you this amount")}
      />
    </>
  );
}

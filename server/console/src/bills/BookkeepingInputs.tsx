import {
  Checkbox,
  NativeSelect,
  SegmentedControl,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from "@mantine/core";
import type { UseFormReturnType } from "@mantine/form";
import { PAYMENT_TERMS } from "@utebook/domain/billRules";
import type { ReactNode } from "react";

import type { BillFormValues } from "./billFormValues";
import { TERMS_LABELS } from "./billLabels";

const CHARGE_OPTIONS = [
  { value: "onJob", label: "Already on the job" },
  { value: "charge", label: "Charge to customer" },
];
const TERMS_OPTIONS = PAYMENT_TERMS.map((value) => ({ value, label: TERMS_LABELS[value] }));

/** The owner's choices about a bill, as opposed to what its docket says. */
export function BookkeepingInputs({
  form,
  workerName,
}: {
  form: UseFormReturnType<BillFormValues>;
  workerName: string;
}): ReactNode {
  const { jobId, isChargedToCustomer, isPaidByWorker } = form.values;
  return (
    <>
      {jobId !== null && (
        <Stack gap={6}>
          <SegmentedControl
            aria-label="Cost on the job"
            fullWidth
            data={CHARGE_OPTIONS}
            value={isChargedToCustomer ? "charge" : "onJob"}
            onChange={(value) => form.setFieldValue("isChargedToCustomer", value === "charge")}
          />
          <Text size="sm" c="dimmed" ta="center">
            {isChargedToCustomer
              ? "Adds the amount ex GST to the job’s materials, as one line."
              : "The parts were scanned onto the job, so nothing more is added."}
          </Text>
        </Stack>
      )}
      <SimpleGrid cols={2} spacing="sm">
        <NativeSelect label="Terms" data={TERMS_OPTIONS} {...form.getInputProps("terms")} />
        <TextInput label="Xero account code" {...form.getInputProps("accountCode")} />
      </SimpleGrid>
      <Checkbox
        label={`${workerName} paid for this`}
        description={isPaidByWorker && "It goes to Xero as owed to them, not to the supplier."}
        {...form.getInputProps("isPaidByWorker", { type: "checkbox" })}
      />
    </>
  );
}

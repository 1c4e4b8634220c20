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
import { getBillTexts, TERMS_LABELS } from "./billLabels";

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
  const texts = getBillTexts(form.values);
  return (
    <>
      {jobId !== null && (
        <Stack gap={6}>
          <SegmentedControl
            aria-label="Cost on the job"
            fullWidth
            data={[
              { value: "onJob", label: texts.unchargedLabel },
              { value: "charge", label: texts.chargedLabel },
            ]}
            value={isChargedToCustomer ? "charge" : "onJob"}
            onChange={(value) => form.setFieldValue("isChargedToCustomer", value === "charge")}
          />
          <Text size="sm" c="dimmed" ta="center">
            {isChargedToCustomer ? texts.chargedEffect : texts.unchargedEffect}
          </Text>
        </Stack>
      )}
      <SimpleGrid cols={2} spacing="sm">
        <NativeSelect label="Terms" data={TERMS_OPTIONS} {...form.getInputProps("terms")} />
        <TextInput label="Xero account code" {...form.getInputProps("accountCode")} />
      </SimpleGrid>
      <Checkbox
        label={`${workerName} ${texts.workerPayment}`}
        description={isPaidByWorker && `It goes to Xero as ${texts.workerDebt}.`}
        {...form.getInputProps("isPaidByWorker", { type: "checkbox" })}
      />
    </>
  );
}

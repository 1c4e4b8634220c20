import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { router, useLocalSearchParams } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useNewRecordId } from "../device/useNewRecordId";
import { createJob, jobEntity } from "../entities/job";
import { useSession } from "../session/contexts";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { Text } from "../ui/Text";
import { createTextSchema } from "../ui/textSchema";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { useClock } from "./useClock";
import { useOpenShift } from "./useShifts";

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const formSchema = z.object({
  customerName: nameSchema.min(1, "Enter the customer’s name."),
  siteSuburb: nameSchema,
});

export function ProvisionalJobScreen(): ReactNode {
  const { customerName = "" } = useLocalSearchParams<{ customerName?: string }>();
  const { records, workerId } = useSession();
  const { startWorkOn } = useClock();
  const openShift = useOpenShift();
  const runAction = useAction();
  const jobId = useNewRecordId();
  const form = useForm({
    defaultValues: { customerName, siteSuburb: "" },
    resolver: zodResolver(formSchema),
    mode: "onTouched",
  });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  async function startJob(values: z.infer<typeof formSchema>): Promise<void> {
    const job = createJob({
      id: jobId,
      ...values,
      isProvisional: true,
      createdByWorkerId: workerId,
    });
    if (await runAction(() => records.saveRecord(jobEntity, job))) {
      await startWorkOn(job);
      closeScreen(() => router.dismissTo("/"));
    }
  }

  const submitButton = (
    <Button
      label={openShift ? "Switch to this job" : "Clock on to this job"}
      size="large"
      icon={PlayIcon}
      iconWeight="fill"
      isBusy={form.formState.isSubmitting}
      onPress={form.handleSubmit(startJob)}
    />
  );
  return (
    <Screen header={<StackHeader title="Job not listed" />} footer={submitButton}>
      <ScrollBody>
        <Text color="muted">
          Got a call-out? Start on it now. The office gives it a job number after your next sync.
        </Text>
        <FormTextField
          control={form.control}
          name="customerName"
          label="Customer"
          autoCapitalize="words"
          autoComplete="off"
          autoFocus
          onNext={() => form.setFocus("siteSuburb")}
        />
        <FormTextField
          control={form.control}
          name="siteSuburb"
          label="Suburb"
          autoCapitalize="words"
          autoComplete="off"
        />
      </ScrollBody>
    </Screen>
  );
}

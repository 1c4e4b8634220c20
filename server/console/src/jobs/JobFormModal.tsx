import { Checkbox, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DistanceInput } from "../ui/DistanceInput";
import { FormModal } from "../ui/FormModal";
import { showSuccess } from "../ui/notifications";
import { createJobFormValues, type JobFormValues } from "./jobFormValues";

interface JobFormModalProps {
  /** Omitted to create a job. Saving a provisional job confirms it. */
  job?: Schemas["Job"];
  onClose: () => void;
}

function getLabels(job?: Schemas["Job"]): { title: string; submitLabel: string } {
  if (job?.isProvisional) {
    return { title: "Confirm job", submitLabel: "Confirm job" };
  }
  return { title: job ? "Edit job" : "New job", submitLabel: "Save" };
}

export function JobFormModal({ job, onClose }: JobFormModalProps): ReactNode {
  const createJob = api.useMutation("post", "/api/jobs");
  const updateJob = api.useMutation("patch", "/api/jobs/{id}");
  const form = useForm({ initialValues: createJobFormValues(job) });

  async function saveJob(body: JobFormValues): Promise<void> {
    const savedJob = job
      ? await updateJob.mutateAsync({ params: { path: { id: job.id } }, body })
      : await createJob.mutateAsync({ body });
    showSuccess(`Saved job ${savedJob.number}.`);
  }

  return (
    <FormModal {...getLabels(job)} form={form} onSubmit={saveJob} onClose={onClose}>
      <TextInput label="Customer" data-autofocus {...form.getInputProps("customerName")} />
      <TextInput label="Description" {...form.getInputProps("description")} />
      <TextInput label="Site address" {...form.getInputProps("siteAddress")} />
      <SimpleGrid cols={2}>
        <TextInput label="Suburb" {...form.getInputProps("siteSuburb")} />
        <TextInput label="Phone" type="tel" {...form.getInputProps("customerPhone")} />
        <TextInput
          label="Job number"
          description="Leave empty for the next number."
          {...form.getInputProps("number")}
        />
        <DistanceInput
          label="Distance from depot (km)"
          description="One way, for the log book."
          {...form.getInputProps("distanceFromDepotMetres")}
        />
      </SimpleGrid>
      <Checkbox label="Billable" {...form.getInputProps("isBillable", { type: "checkbox" })} />
    </FormModal>
  );
}

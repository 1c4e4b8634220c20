import { Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { showSuccess } from "../ui/notifications";
import { JobSelect } from "./JobSelect";

interface MergeJobModalProps {
  job: Schemas["Job"];
  onClose: () => void;
}

export function MergeJobModal({ job, onClose }: MergeJobModalProps): ReactNode {
  const form = useForm({ initialValues: { targetJobId: "" } });
  const mergeJob = api.useMutation("post", "/api/jobs/{id}/merge");

  async function submitMerge(body: typeof form.values): Promise<void> {
    const targetJob = await mergeJob.mutateAsync({ params: { path: { id: job.id } }, body });
    showSuccess(`Merged into job ${targetJob.number}.`);
  }

  return (
    <FormModal
      title={`Merge ${job.customerName}`}
      submitLabel="Merge job"
      form={form}
      onSubmit={submitMerge}
      onClose={onClose}
    >
      <Text>Everything logged on this job moves to the job you choose. This can’t be undone.</Text>
      <JobSelect label="Merge into" {...form.getInputProps("targetJobId")} />
    </FormModal>
  );
}

import { NativeSelect, SimpleGrid, TextInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { MONDAY } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatWeekday } from "../ui/formats";
import { FormModal } from "../ui/FormModal";
import { MoneyInput } from "../ui/MoneyInput";

interface WorkerFormValues {
  displayName: string;
  payRateCents: number | null;
  weekStartsOn: string;
}

interface WorkerFormModalProps {
  /** Omitted to add a worker. */
  worker?: Schemas["Worker"];
  onClose: () => void;
}

const WEEKDAY_OPTIONS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  value: String(weekday),
  label: formatWeekday(weekday),
}));

export function WorkerFormModal({ worker, onClose }: WorkerFormModalProps): ReactNode {
  const createWorker = api.useMutation("post", "/api/workers");
  const updateWorker = api.useMutation("patch", "/api/workers/{id}");
  const form = useForm<WorkerFormValues>({
    initialValues: {
      displayName: worker?.displayName ?? "",
      payRateCents: worker?.payRateCents ?? null,
      weekStartsOn: String(worker?.weekStartsOn ?? MONDAY),
    },
    validate: {
      displayName: isNotEmpty("Enter the worker’s name."),
      payRateCents: isNotEmpty("Enter an hourly rate."),
    },
  });

  function saveWorker(values: WorkerFormValues): Promise<unknown> {
    const body = {
      displayName: values.displayName,
      payRateCents: Number(values.payRateCents),
      weekStartsOn: Number(values.weekStartsOn),
    };
    return worker
      ? updateWorker.mutateAsync({ params: { path: { id: worker.id } }, body })
      : createWorker.mutateAsync({ body });
  }

  return (
    <FormModal
      title={worker ? "Edit worker" : "Add a worker"}
      submitLabel="Save"
      form={form}
      onSubmit={saveWorker}
      onClose={onClose}
    >
      <TextInput label="Name" data-autofocus {...form.getInputProps("displayName")} />
      <SimpleGrid cols={2}>
        <MoneyInput
          label="Hourly rate"
          description={worker ? "Approved shifts keep their old rate." : "Base pay, before tax."}
          {...form.getInputProps("payRateCents")}
        />
        <NativeSelect
          label="Week starts on"
          data={WEEKDAY_OPTIONS}
          {...form.getInputProps("weekStartsOn")}
        />
      </SimpleGrid>
    </FormModal>
  );
}

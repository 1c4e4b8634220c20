import { SimpleGrid, Text, TextInput, Title } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { CATEGORY_LABELS } from "./categoryLabels";

interface PayrollNamesModalProps {
  settings: Schemas["PayrollSettings"];
  onClose: () => void;
}

export function PayrollNamesModal({ settings, onClose }: PayrollNamesModalProps): ReactNode {
  const { data: workers = [] } = api.useQuery("get", "/api/workers");
  const saveSettings = api.useMutation("put", "/api/payroll/settings");
  const form = useForm({ initialValues: settings });
  return (
    <FormModal
      title="Payroll names"
      submitLabel="Save"
      width="52rem"
      form={form}
      onSubmit={(body) => saveSettings.mutateAsync({ body })}
      onClose={onClose}
    >
      <Text c="dimmed">
        Spell each category exactly as your payroll product does. Changes also apply when you
        download an earlier export again.
      </Text>
      <SimpleGrid cols={{ base: 1, sm: 3 }}>
        {form.values.categories.map(({ category }, index) => (
          <TextInput
            key={category}
            label={CATEGORY_LABELS[category]}
            data-autofocus
            {...form.getInputProps(`categories.${index}.name`)}
          />
        ))}
      </SimpleGrid>
      {form.values.employees.length > 0 && (
        <div>
          <Title order={3} mt={8}>
            Employee IDs (optional)
          </Title>
          <Text c="dimmed" mb="sm">
            MYOB calls this the card ID. Enter it where a name alone might not match.
          </Text>
          <SimpleGrid cols={{ base: 1, sm: 3 }}>
            {form.values.employees.map(({ workerId }, index) => (
              <TextInput
                key={workerId}
                label={workers.find((worker) => worker.id === workerId)?.displayName}
                {...form.getInputProps(`employees.${index}.employeeId`)}
              />
            ))}
          </SimpleGrid>
        </div>
      )}
    </FormModal>
  );
}

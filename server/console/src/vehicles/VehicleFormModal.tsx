import { SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DateInput } from "../ui/DateInput";
import { FormModal } from "../ui/FormModal";

interface VehicleFormModalProps {
  /** Omitted to add a vehicle. */
  vehicle?: Schemas["Vehicle"];
  onClose: () => void;
}

export function VehicleFormModal({ vehicle, onClose }: VehicleFormModalProps): ReactNode {
  const createVehicle = api.useMutation("post", "/api/vehicles");
  const updateVehicle = api.useMutation("put", "/api/vehicles/{id}");
  const details = vehicle?.isPlaceholder ? undefined : vehicle;
  const form = useForm({
    initialValues: {
      make: details?.make ?? "",
      model: details?.model ?? "",
      registration: details?.registration ?? "",
      engineCapacity: details?.engineCapacity ?? "",
      logBookStartDate: details?.logBookStartDate ?? "",
    },
  });

  function saveVehicle(values: typeof form.values): Promise<unknown> {
    const body = { ...values, logBookStartDate: values.logBookStartDate || null };
    return vehicle
      ? updateVehicle.mutateAsync({ params: { path: { id: vehicle.id } }, body })
      : createVehicle.mutateAsync({ body });
  }

  return (
    <FormModal
      title={vehicle ? "Edit vehicle" : "Add a vehicle"}
      submitLabel="Save"
      form={form}
      onSubmit={saveVehicle}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        <TextInput label="Make" data-autofocus {...form.getInputProps("make")} />
        <TextInput label="Model" {...form.getInputProps("model")} />
        <TextInput label="Registration" {...form.getInputProps("registration")} />
        <TextInput
          label="Engine capacity"
          description="For example, 2.8 L."
          {...form.getInputProps("engineCapacity")}
        />
      </SimpleGrid>
      <DateInput
        label="Log book starts (optional)"
        description="Drivers’ phones count the 12 weeks from this day."
        {...form.getInputProps("logBookStartDate")}
      />
    </FormModal>
  );
}

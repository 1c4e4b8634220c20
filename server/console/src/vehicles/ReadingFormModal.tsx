import { NumberInput, SimpleGrid, TextInput } from "@mantine/core";
import { isNotEmpty, useForm } from "@mantine/form";
import { getLocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { DateInput } from "../ui/DateInput";
import { formatTime } from "../ui/formats";
import { FormModal } from "../ui/FormModal";
import { TimeInput } from "../ui/TimeInput";

interface ReadingFormValues {
  km: number | string;
  date: string;
  time: string;
  note: string;
}

interface ReadingFormModalProps {
  vehicleId: string;
  /** Omitted to add a reading. */
  reading?: Schemas["OdometerReading"];
  onClose: () => void;
}

export function ReadingFormModal({
  vehicleId,
  reading,
  onClose,
}: ReadingFormModalProps): ReactNode {
  const addReading = api.useMutation("post", "/api/vehicles/{id}/readings");
  const correctReading = api.useMutation("patch", "/api/odometer-readings/{id}");
  const initialInstant = reading?.at ?? new Date().toISOString();
  const form = useForm<ReadingFormValues>({
    initialValues: {
      km: reading?.km ?? "",
      date: getLocalDate(new Date(initialInstant)),
      time: formatTime(initialInstant),
      note: reading?.note ?? "",
    },
    validate: {
      km: (km) => (km === "" ? "Enter the odometer." : null),
      date: isNotEmpty("Enter the date."),
      time: isNotEmpty("Enter the time."),
    },
  });

  function saveReading(values: ReadingFormValues): Promise<unknown> {
    const body = { km: Number(values.km), note: values.note };
    if (reading) {
      return correctReading.mutateAsync({ params: { path: { id: reading.id } }, body });
    }
    const instant = new Date(`${values.date}T${values.time}`);
    return addReading.mutateAsync({
      params: { path: { id: vehicleId } },
      body: { ...body, at: instant.toISOString(), date: values.date },
    });
  }

  return (
    <FormModal
      title={reading ? "Correct reading" : "Add a reading"}
      submitLabel="Save"
      form={form}
      onSubmit={saveReading}
      onClose={onClose}
    >
      <NumberInput
        label="Odometer (km)"
        allowNegative={false}
        thousandSeparator=","
        data-autofocus
        {...form.getInputProps("km")}
      />
      <SimpleGrid cols={2}>
        <DateInput label="Date" disabled={reading !== undefined} {...form.getInputProps("date")} />
        <TimeInput label="Time" disabled={reading !== undefined} {...form.getInputProps("time")} />
      </SimpleGrid>
      <TextInput label="Note" {...form.getInputProps("note")} />
    </FormModal>
  );
}

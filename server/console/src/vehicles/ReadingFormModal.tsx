import { NumberInput, SimpleGrid, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { getLocalDate } from "@utebook/domain/localDate";
import dayjs from "dayjs";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { formatLongDate } from "../ui/formats";
import { FormModal } from "../ui/FormModal";

interface ReadingFormValues {
  km: number | string;
  /** In local time, as a `datetime-local` input holds it. */
  at: string;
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
  const form = useForm<ReadingFormValues>({
    initialValues: {
      km: reading?.km ?? "",
      at: dayjs(reading?.at).format("YYYY-MM-DDTHH:mm"),
      note: reading?.note ?? "",
    },
    validate: {
      km: (km) => (km === "" ? "Enter the odometer." : null),
      at: (at) => (dayjs(at).isValid() ? null : "Enter the date and time."),
    },
  });

  function saveReading(values: ReadingFormValues): Promise<unknown> {
    const body = { km: Number(values.km), note: values.note };
    if (reading) {
      return correctReading.mutateAsync({ params: { path: { id: reading.id } }, body });
    }
    const instant = new Date(values.at);
    return addReading.mutateAsync({
      params: { path: { id: vehicleId } },
      body: { ...body, at: instant.toISOString(), date: getLocalDate(instant) },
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
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <NumberInput
          label="Odometer (km)"
          allowNegative={false}
          thousandSeparator=","
          data-autofocus
          {...form.getInputProps("km")}
        />
        <TextInput
          type="datetime-local"
          label="Read at"
          description={form.values.at && formatLongDate(form.values.at)}
          disabled={reading !== undefined}
          {...form.getInputProps("at")}
        />
      </SimpleGrid>
      <TextInput label="Note" {...form.getInputProps("note")} />
    </FormModal>
  );
}

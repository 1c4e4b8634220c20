import { Text } from "@mantine/core";
import { useForm } from "@mantine/form";
import { joinDetails } from "@utebook/domain/textFormats";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { ReasonInput } from "./ReasonInput";
import { formatShiftSummary } from "./shiftFormats";

interface VoidShiftModalProps {
  shift: Schemas["TimesheetShift"];
  onClose: () => void;
}

export function VoidShiftModal({ shift, onClose }: VoidShiftModalProps): ReactNode {
  const voidShift = api.useMutation("post", "/api/shifts/{id}/void");
  const form = useForm({ initialValues: { reason: "" } });
  const { id, receivedAt } = shift;
  return (
    <FormModal
      title="Void this shift?"
      submitLabel="Void shift"
      isDestructive
      form={form}
      onSubmit={({ reason }) =>
        voidShift.mutateAsync({ params: { path: { id } }, body: { reason, receivedAt } })
      }
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{joinDetails(shift.jobNumber, shift.customerName)}</Text>
        <Text>{formatShiftSummary(shift)}</Text>
      </div>
      <Text c="dimmed">
        Its hours come off the timesheet and the worker’s phone, and its history stays here. If it
        has gone to payroll, the next export takes it back.
      </Text>
      <ReasonInput data-autofocus {...form.getInputProps("reason")} />
    </FormModal>
  );
}

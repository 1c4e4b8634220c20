import { NativeSelect, NumberInput, SimpleGrid, Textarea, TextInput } from "@mantine/core";
import { useForm } from "@mantine/form";
import { ClockIcon, LockKeyIcon } from "@phosphor-icons/react";
import type { LocalDate } from "@utebook/domain/localDate";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { JobSelect } from "../jobs/JobSelect";
import { DateInput } from "../ui/DateInput";
import { FormModal } from "../ui/FormModal";
import { Notice } from "../ui/Notice";
import { showSuccess } from "../ui/notifications";
import { TimeInput } from "../ui/TimeInput";
import { useWorkerName } from "../workers/useWorkerName";
import { ReasonInput } from "./ReasonInput";
import {
  createEmptyValues,
  createShiftValues,
  describeHours,
  type ShiftFormValues,
} from "./shiftFormValues";

interface ShiftFormModalProps {
  /** Omitted to add a shift, whose fields start as `workerId` and `workDate`. */
  shift?: Schemas["TimesheetShift"];
  workerId?: string;
  workDate?: LocalDate;
  onClose: () => void;
}

function getTitle(shift?: Schemas["TimesheetShift"]): string {
  if (!shift) {
    return "Add a shift";
  }
  return shift.endAt === null ? "Finish shift" : "Correct shift";
}

export function ShiftFormModal({
  shift,
  workerId = "",
  workDate = "",
  onClose,
}: ShiftFormModalProps): ReactNode {
  const { data: workers = [] } = api.useQuery("get", "/api/workers");
  const workerName = useWorkerName(shift?.workerId ?? null);
  const addShift = api.useMutation("post", "/api/shifts");
  const correctShift = api.useMutation("put", "/api/shifts/{id}");
  const form = useForm({
    initialValues: shift ? createShiftValues(shift) : createEmptyValues(workerId, workDate),
  });
  const workerOptions = workers
    .filter((worker) => !worker.isArchived || worker.id === form.values.workerId)
    .map((worker) => ({ value: worker.id, label: worker.displayName }));

  async function saveShift(values: ShiftFormValues): Promise<void> {
    const body = { ...values, breakMinutes: Number(values.breakMinutes) };
    if (shift) {
      const { id, receivedAt } = shift;
      await correctShift.mutateAsync({ params: { path: { id } }, body: { ...body, receivedAt } });
    } else {
      await addShift.mutateAsync({ body });
      showSuccess("Shift added.");
    }
  }

  return (
    <FormModal
      title={getTitle(shift)}
      submitLabel="Save"
      form={form}
      onSubmit={saveShift}
      onClose={onClose}
    >
      <SimpleGrid cols={2}>
        {shift ? (
          <TextInput label="Worker" disabled value={workerName ?? ""} />
        ) : (
          <NativeSelect
            label="Worker"
            data-autofocus
            data={[{ value: "", label: "Choose a worker" }, ...workerOptions]}
            {...form.getInputProps("workerId")}
          />
        )}
        <DateInput label="Date" {...form.getInputProps("workDate")} />
      </SimpleGrid>
      <JobSelect label="Job" {...form.getInputProps("jobId")} />
      <SimpleGrid cols={3}>
        <TimeInput label="Start" {...form.getInputProps("startTime")} />
        <TimeInput label="Finish" data-autofocus {...form.getInputProps("endTime")} />
        <NumberInput
          label="Break (minutes)"
          placeholder="0"
          allowDecimal={false}
          allowNegative={false}
          maxLength={4}
          {...form.getInputProps("breakMinutes")}
        />
      </SimpleGrid>
      <Notice tone="neutral" icon={ClockIcon} role="status">
        {describeHours(form.values, shift) ?? "Enter the times to see the hours."}
      </Notice>
      <Textarea label="Note (optional)" autosize maxRows={4} {...form.getInputProps("note")} />
      <ReasonInput
        description="Shown on the worker’s phone, and kept in the shift’s history."
        {...form.getInputProps("reason")}
      />
      {shift?.isApproved && (
        <Notice tone="info" icon={LockKeyIcon}>
          The shift stays approved. If it has gone to payroll, the next export carries the
          difference.
        </Notice>
      )}
    </FormModal>
  );
}

import { Text, Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { FormModal } from "../ui/FormModal";
import { useWorkerName } from "../workers/useWorkerName";
import { describeRequest } from "./describeRequest";

const DECISION_TEXTS = {
  approved: {
    title: "Approve this request?",
    submitLabel: "Approve",
    effect: "The hours come off the balance now.",
  },
  declined: {
    title: "Decline this request?",
    submitLabel: "Decline",
    effect: "The balance stays as it is.",
  },
  cancelled: {
    title: "Cancel this leave?",
    submitLabel: "Cancel the leave",
    effect:
      "The hours go back on the balance. If you have already exported them, correct your payroll software too.",
  },
};

export interface DraftDecision {
  request: Schemas["LeaveRequest"];
  status: keyof typeof DECISION_TEXTS;
}

export function DecisionModal({
  request,
  status,
  onClose,
}: DraftDecision & { onClose: () => void }): ReactNode {
  const decideRequest = api.useMutation("put", "/api/leave/requests/{id}/decision");
  const workerName = useWorkerName(request.workerId);
  const form = useForm({ initialValues: { reply: "" } });
  const { title, submitLabel, effect } = DECISION_TEXTS[status];
  return (
    <FormModal
      title={title}
      submitLabel={submitLabel}
      form={form}
      onSubmit={({ reply }) =>
        decideRequest.mutateAsync({ params: { path: { id: request.id } }, body: { status, reply } })
      }
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{workerName}</Text>
        <Text>{describeRequest(request)}</Text>
        <Text size="sm" c="dimmed">
          {effect}
        </Text>
      </div>
      <Textarea
        label="Note to the worker (optional)"
        rows={3}
        data-autofocus
        {...form.getInputProps("reply")}
      />
    </FormModal>
  );
}

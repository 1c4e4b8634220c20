import { Text, Textarea } from "@mantine/core";
import { useForm } from "@mantine/form";
import type { ReactNode } from "react";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { Caption } from "../ui/Caption";
import { FormModal } from "../ui/FormModal";
import { showSuccess } from "../ui/notifications";
import { useWorkerName } from "../workers/useWorkerName";
import { describeRequest } from "./describeRequest";
import { useBalanceLookup } from "./useBalanceLookup";

const DECISION_TEXTS = {
  approved: {
    title: "Approve this request?",
    submitLabel: "Approve",
    effect: "The hours come off the balance now.",
    effectWithoutBalance: "No balance is set for this leave, so no hours come off.",
  },
  declined: {
    title: "Decline this request?",
    submitLabel: "Decline",
    effect: "The balance stays as it is.",
    effectWithoutBalance: "",
  },
  cancelled: {
    title: "Cancel this leave?",
    submitLabel: "Cancel the leave",
    effect:
      "The hours go back on the balance. If the leave has gone to payroll, the next export takes it back.",
    effectWithoutBalance: "If the leave has gone to payroll, the next export takes it back.",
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
  const findBalance = useBalanceLookup();
  const { title, submitLabel, effect, effectWithoutBalance } = DECISION_TEXTS[status];
  const isCancellation = status === "cancelled";

  async function submitDecision({ reply }: typeof form.values): Promise<void> {
    await decideRequest.mutateAsync({
      params: { path: { id: request.id } },
      body: { status, reply },
    });
    showSuccess(`Leave ${status}. Their phone shows it after its next sync.`);
  }

  return (
    <FormModal
      title={title}
      submitLabel={submitLabel}
      cancelLabel={isCancellation ? "Keep the leave" : undefined}
      isDestructive={isCancellation}
      form={form}
      onSubmit={submitDecision}
      onClose={onClose}
    >
      <div>
        <Text fw={700}>{workerName}</Text>
        <Text>{describeRequest(request)}</Text>
        <Caption>
          {findBalance(request.workerId, request.type) ? effect : effectWithoutBalance}
        </Caption>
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

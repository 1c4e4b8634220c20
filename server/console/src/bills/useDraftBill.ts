import type { UseFormReturnType } from "@mantine/form";
import { useNavigate } from "react-router";

import { api } from "../api/client";
import type { Schemas } from "../api/types";
import { mapFormErrors } from "../ui/formErrors";
import { showError, showSuccess } from "../ui/notifications";
import type { BillFormValues } from "./billFormValues";
import { getBillTexts } from "./billLabels";
import { useBillForm } from "./useBillForm";

interface DraftBillState {
  form: UseFormReturnType<BillFormValues>;
  isDeciding: boolean;
  saveDraft: (values: BillFormValues) => Promise<void>;
  approveBill: () => Promise<void>;
  discardBill: () => Promise<void>;
}

export function useDraftBill({ bill, nextDraftId }: Schemas["BillReview"]): DraftBillState {
  const navigate = useNavigate();
  const saveMutation = api.useMutation("put", "/api/bills/{id}");
  // `onSuccess` runs before the refetch that would render this bill as decided.
  const decisionOptions = { onSuccess: openNextDraft };
  const approveMutation = api.useMutation("post", "/api/bills/{id}/approve", decisionOptions);
  const discardMutation = api.useMutation("post", "/api/bills/{id}/discard", decisionOptions);
  const form = useBillForm(bill);
  const params = { path: { id: bill.id } };

  async function saveDraft(values: BillFormValues): Promise<void> {
    await saveMutation.mutateAsync({
      params,
      body: { ...values, invoiceDate: values.invoiceDate || null },
    });
    form.resetDirty(values);
    showSuccess("Saved the draft.");
  }

  async function openNextDraft(): Promise<void> {
    form.resetDirty();
    await navigate(nextDraftId === null ? "/bills" : `/bills/${nextDraftId}`, { flushSync: true });
  }

  async function reportDecision(request: Promise<unknown>, successMessage: string): Promise<void> {
    try {
      await request;
      showSuccess(successMessage);
    } catch (error) {
      const { fieldErrors, formError } = mapFormErrors(error, Object.keys(form.values));
      form.setErrors(fieldErrors);
      form.getInputNode(Object.keys(fieldErrors)[0] ?? "")?.focus();
      if (formError !== null) {
        showError({ message: formError });
      }
    }
  }

  function approveBill(): Promise<void> {
    const values = form.getValues();
    const body = {
      ...values,
      invoiceDate: values.invoiceDate || null,
      isChargedToCustomer: values.jobId !== null && values.isChargedToCustomer,
    };
    return reportDecision(
      approveMutation.mutateAsync({ params, body }),
      `Approved the ${getBillTexts(values).noun} from ${values.supplierName}.`,
    );
  }

  return {
    form,
    isDeciding: approveMutation.isPending || discardMutation.isPending,
    saveDraft,
    approveBill,
    discardBill: () =>
      reportDecision(discardMutation.mutateAsync({ params }), "Moved the bill to Discarded."),
  };
}

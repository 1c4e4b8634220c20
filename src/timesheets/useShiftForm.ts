import type { Interval } from "@utebook/domain/hours";
import { type ResolverResult, useForm, type UseFormReturn } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { type Shift, shiftEntity } from "../entities/shift";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { useFormSaver } from "../session/useFormSaver";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { applyDraft, createDraft, type ShiftDraft } from "./shiftDraft";
import { findDraftErrors } from "./shiftDraftErrors";

interface ShiftFormState {
  form: UseFormReturn<ShiftDraft>;
  /** The shift as it would be saved. */
  editedShift: Shift;
  setTimes: (times: Interval) => void;
  saveShift: () => Promise<void>;
  closeScreen: () => void;
}

export function useShiftForm(shift: Shift): ShiftFormState {
  const { clock, system } = useServices();
  const { records } = useSession();
  const saveRecord = useFormSaver(shiftEntity, shift.id);
  const getJob = useJobLookup();
  const runAction = useAction();
  const showToast = useToast();

  function validateDraft(draft: ShiftDraft): ResolverResult<ShiftDraft> {
    const messages = findDraftErrors(draft, {
      shift,
      allShifts: records.listRecords(shiftEntity),
      getCustomerName: (jobId) => getJob(jobId).customerName,
      now: clock.getCurrentTime(),
    });
    const errors = Object.entries(messages)
      .filter(([, message]) => message !== undefined)
      .map(([fieldName, message]) => [fieldName, { type: "validate", message }]);
    return errors.length > 0
      ? { values: {}, errors: Object.fromEntries(errors) }
      : { values: draft, errors: {} };
  }

  const form = useForm({
    defaultValues: createDraft(shift),
    resolver: validateDraft,
    mode: "onTouched",
  });
  const closeScreen = useUnsavedChangesGuard(form.formState.isDirty);

  function setTimes({ startAt, endAt }: Interval): void {
    form.setValue("startAt", startAt, { shouldDirty: true });
    form.setValue("endAt", endAt, { shouldDirty: true });
    void form.trigger(["endAt", "breakMinutes"]);
  }

  async function saveDraft(draft: ShiftDraft): Promise<void> {
    if (await runAction(() => saveRecord(applyDraft(shift, draft, clock.getCurrentTime())))) {
      showToast({ message: "Shift saved" });
      closeScreen();
    }
  }

  return {
    form,
    editedShift: applyDraft(shift, form.watch(), clock.getCurrentTime()),
    setTimes,
    saveShift: form.handleSubmit(saveDraft, () => system.playHaptic("error")),
    closeScreen,
  };
}

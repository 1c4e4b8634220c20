import { zodResolver } from "@hookform/resolvers/zod";
import type { Interval } from "@utebook/domain/hours";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useServices } from "../device/ServicesContext";
import { useErrorHaptic } from "../device/useErrorHaptic";
import { type Shift, shiftEntity } from "../entities/shift";
import { useJobLookup } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { useFormSaver } from "../session/useFormSaver";
import { useToast } from "../ui/Toast";
import { useAction } from "../ui/useAction";
import { useUnsavedChangesGuard } from "../ui/useUnsavedChangesGuard";
import { applyDraft, createDraft, type ShiftDraft } from "./shiftDraft";
import { createDraftSchema } from "./shiftDraftSchema";

interface ShiftFormState {
  form: UseFormReturn<ShiftDraft>;
  /** The shift as it would be saved. */
  editedShift: Shift;
  setTimes: (times: Interval) => void;
  saveShift: () => Promise<void>;
  closeScreen: () => void;
}

export function useShiftForm(shift: Shift): ShiftFormState {
  const { clock } = useServices();
  const { records } = useSession();
  const saveRecord = useFormSaver(shiftEntity, shift.id);
  const getJob = useJobLookup();
  const playErrorHaptic = useErrorHaptic();
  const runAction = useAction();
  const showToast = useToast();

  const schema = createDraftSchema(() => ({
    shift,
    allShifts: records.listRecords(shiftEntity),
    getCustomerName: (jobId) => getJob(jobId).customerName,
    now: clock.getCurrentTime(),
  }));
  const form = useForm({
    defaultValues: createDraft(shift),
    resolver: zodResolver(schema),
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
    saveShift: form.handleSubmit(saveDraft, playErrorHaptic),
    closeScreen,
  };
}

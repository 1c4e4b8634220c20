import { getBreakMinutes, getIntervalMinutes } from "@utebook/domain/hours";
import { type ReactNode, useEffect } from "react";
import { Controller } from "react-hook-form";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalShift, type Shift, shiftEntity } from "../entities/shift";
import { formatJobTitle } from "../jobs/jobLabels";
import { useJobLookup, useOpenJobs } from "../jobs/useJobs";
import { useSession } from "../session/contexts";
import { DeleteRecordButton } from "../session/DeleteRecordButton";
import { RejectionBanner } from "../session/RejectionBanner";
import type { RecordStore } from "../sync/recordStore";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { type Option, SelectField } from "../ui/SelectField";
import { SyncStateChip } from "../ui/SyncStateChip";
import { BreakField } from "./BreakField";
import { OfficeChangeBanner } from "./OfficeChangeBanner";
import { ShiftSummary } from "./ShiftSummary";
import { ShiftTimeFields } from "./ShiftTimeFields";
import { UndoClockOffButton } from "./UndoClockOffButton";
import { useShiftForm } from "./useShiftForm";

interface ShiftFormProps {
  shift: Shift | LocalShift;
  onDirtyChange?: (isDirty: boolean) => void;
}

/** Returns the open jobs, and the shift's own job even if it has since closed. */
function useJobOptions(shiftJobId: string): Option<string>[] {
  const getJob = useJobLookup();
  const jobIds = new Set([shiftJobId, ...useOpenJobs().map((job) => job.id)]);
  jobIds.delete("");
  return [...jobIds].map((jobId) => ({ label: formatJobTitle(getJob(jobId)), value: jobId }));
}

/** Only the office removes a shift that it has, unless it is a mistaken clock-on with no time in it. */
function canDeleteShift(shift: Shift, records: RecordStore, now: string): boolean {
  const officeShift = records.findOfficeRecord({ entity: shiftEntity.name, entityId: shift.id });
  return officeShift === null || getIntervalMinutes(shift, now) === 0;
}

/** Edits a stored shift, or adds one that has not been saved yet. */
export function ShiftForm({ shift, onDirtyChange }: ShiftFormProps): ReactNode {
  const { records } = useSession();
  const now = useCurrentTime();
  const jobOptions = useJobOptions(shift.jobId);
  const { form, editedShift, setTimes, saveShift, closeScreen } = useShiftForm(shift);
  const storedShift = "syncState" in shift ? shift : null;
  const endedBreaks = editedShift.breaks.filter((shiftBreak) => shiftBreak.endAt !== null);
  const endedBreakMinutes = getBreakMinutes({ ...editedShift, breaks: endedBreaks }, now);
  const { isDirty } = form.formState;
  useEffect(() => onDirtyChange?.(isDirty), [isDirty, onDirtyChange]);

  return (
    <Screen
      header={
        <StackHeader title={storedShift ? "Edit shift" : "Add a shift"}>
          {storedShift && <SyncStateChip syncState={storedShift.syncState} />}
        </StackHeader>
      }
      footer={
        <>
          <Button
            label="Save shift"
            size="large"
            isBusy={form.formState.isSubmitting}
            onPress={saveShift}
          />
          {storedShift && canDeleteShift(storedShift, records, now) && (
            <DeleteRecordButton
              entity={shiftEntity}
              recordId={shift.id}
              noun="shift"
              message="Its hours come off your timesheet."
              onDeleted={closeScreen}
            />
          )}
        </>
      }
    >
      <ScrollBody>
        {storedShift && <RejectionBanner rejection={storedShift.rejection} />}
        {storedShift && <OfficeChangeBanner shift={storedShift} />}
        <ShiftSummary shift={editedShift} now={now} />
        <ShiftTimeFields
          shift={editedShift}
          now={now}
          error={form.formState.errors.endAt?.message}
          onChange={setTimes}
        />
        <Controller
          control={form.control}
          name="breakMinutes"
          render={({ field, fieldState }) => (
            <BreakField
              value={field.value ?? String(endedBreakMinutes)}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
        <Controller
          control={form.control}
          name="jobId"
          render={({ field, fieldState }) => (
            <SelectField
              label="Job"
              placeholder="Choose a job"
              options={jobOptions}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="What did you get done?"
          multiline
        />
        {storedShift && !isDirty && <UndoClockOffButton shift={storedShift} onDone={closeScreen} />}
      </ScrollBody>
    </Screen>
  );
}

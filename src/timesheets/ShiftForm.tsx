import { getBreakMinutes, getIntervalMinutes } from "@utebook/domain/hours";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";

import { useCurrentTime } from "../device/useCurrentTime";
import { type LocalShift, type Shift, shiftEntity } from "../entities/shift";
import { formatJobTitle } from "../jobs/jobLabels";
import { useJobLookup, useOpenJobs } from "../jobs/useJobs";
import { DeleteRecordButton } from "../session/DeleteRecordButton";
import { RejectionBanner } from "../session/RejectionBanner";
import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormTextField";
import { StackHeader } from "../ui/Header";
import { Screen, ScrollBody } from "../ui/Screen";
import { type Option, SelectField } from "../ui/SelectField";
import { SyncStateChip } from "../ui/SyncStateChip";
import { BreakField } from "./BreakField";
import { ShiftSummary } from "./ShiftSummary";
import { ShiftTimeFields } from "./ShiftTimeFields";
import { UndoClockOffButton } from "./UndoClockOffButton";
import { useShiftForm } from "./useShiftForm";

/** Returns the open jobs, and the shift's own job even if it has since closed. */
function useJobOptions(shiftJobId: string): Option<string>[] {
  const getJob = useJobLookup();
  const jobIds = new Set([shiftJobId, ...useOpenJobs().map((job) => job.id)]);
  jobIds.delete("");
  return [...jobIds].map((jobId) => ({ label: formatJobTitle(getJob(jobId)), value: jobId }));
}

/** Only the office removes a synced shift, unless it is a mistaken clock-on with no time in it. */
function canDeleteShift(shift: LocalShift, now: string): boolean {
  return shift.syncState !== "synced" || getIntervalMinutes(shift, now) === 0;
}

/** Edits a stored shift, or adds one that has not been saved yet. */
export function ShiftForm({ shift }: { shift: Shift | LocalShift }): ReactNode {
  const now = useCurrentTime();
  const jobOptions = useJobOptions(shift.jobId);
  const { form, editedShift, setTimes, saveShift, closeScreen } = useShiftForm(shift);
  const storedShift = "syncState" in shift ? shift : null;
  const endedBreaks = editedShift.breaks.filter((shiftBreak) => shiftBreak.endAt !== null);
  const endedBreakMinutes = getBreakMinutes({ ...editedShift, breaks: endedBreaks }, now);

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
          {storedShift && canDeleteShift(storedShift, now) && (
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
        {storedShift && !form.formState.isDirty && (
          <UndoClockOffButton shift={storedShift} onDone={closeScreen} />
        )}
      </ScrollBody>
    </Screen>
  );
}

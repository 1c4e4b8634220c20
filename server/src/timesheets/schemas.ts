import { MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { MAX_SHIFT_MINUTES, SHIFT_VIOLATION_MESSAGES } from "@utebook/domain/shiftRules";
import { z } from "zod";

import { createTextSchema, instantSchema, localDateSchema, typedDateSchema } from "../http/schemas";

const MAX_BREAK_COUNT = 100;

// A week of the year 0 starts in a year that a `LocalDate` cannot hold. A reset clock reads 1970.
const phoneDateSchema = localDateSchema.refine((date) => date >= "1900", "Check the year.");

export const shiftPayloadSchema = z.object({
  jobId: z.uuid(),
  workDate: phoneDateSchema,
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  breaks: z
    .array(z.object({ startAt: instantSchema, endAt: instantSchema.nullable() }))
    .max(MAX_BREAK_COUNT, `A shift can have at most ${MAX_BREAK_COUNT} breaks.`),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ShiftPayload = z.infer<typeof shiftPayloadSchema>;

const shiftFieldsSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  ...shiftPayloadSchema.shape,
  state: z.enum(["running", "onBreak", "completed"]),
  locked: z.boolean(),
});

export const officeChangeSchema = z.object({
  action: z.enum(["added", "edited"]),
  reason: z.string(),
});

export const shiftSchema = shiftFieldsSchema
  .extend({
    officeChange: officeChangeSchema
      .optional()
      .describe("Present when the office was the last to add or edit the shift."),
  })
  .meta({ id: "Shift" });

export type Shift = z.infer<typeof shiftSchema>;

export const shiftFlagSchema = z.enum(["long", "overlapping", "late", "closedJob"]).meta({
  id: "ShiftFlag",
  description: "`late` arrived after its week was approved; `closedJob`, after its job was closed.",
});

export type ShiftFlag = z.infer<typeof shiftFlagSchema>;

const overtimeCentihoursSchema = z.int("Enter hours.").min(0, "Enter zero or more hours.");

export const overtimeSchema = z.object({
  timeAndAHalfCentihours: overtimeCentihoursSchema,
  doubleTimeCentihours: overtimeCentihoursSchema,
});

export const reasonSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).min(1, "Enter a reason.");

export const shiftCorrectionSchema = z.object({
  jobId: z.uuid("Choose a job."),
  workDate: typedDateSchema,
  startTime: z.iso.time({ precision: -1, error: "Enter the start time." }),
  endTime: z.iso.time({ precision: -1, error: "Enter the finish time." }),
  breakMinutes: z
    .int("Enter whole minutes.")
    .min(0, "Enter zero or more minutes.")
    .max(MAX_SHIFT_MINUTES, SHIFT_VIOLATION_MESSAGES.breakOutsideShift),
  note: createTextSchema(MAX_NOTE_LENGTH),
  reason: reasonSchema,
});

export type ShiftCorrection = z.infer<typeof shiftCorrectionSchema>;

export const shiftActionSchema = z.enum([
  "added",
  "edited",
  "deleted",
  "approved",
  "unlocked",
  "overtimeMarked",
  "jobMerged",
  "invoiced",
  "invoiceVoided",
]);

export type ShiftAction = z.infer<typeof shiftActionSchema>;

export const shiftHistoryEntrySchema = z
  .object({
    ...shiftPayloadSchema.omit({ breaks: true }).shape,
    id: z.number(),
    shiftId: z.string(),
    workerId: z.string(),
    action: shiftActionSchema,
    actor: z.enum(["worker", "office"]),
    reason: z.string(),
    recordedAt: instantSchema,
    jobNumber: z.string(),
    customerName: z.string(),
    breakMinutes: z.number(),
    centihours: z.number(),
    approvedPayRateCents: z.number().nullable(),
    overtime: overtimeSchema.optional().describe("Present when `action` is `overtimeMarked`."),
  })
  .meta({
    id: "ShiftHistoryEntry",
    description: "An action, and the shift as that action left it.",
  });

export type ShiftHistoryEntry = z.infer<typeof shiftHistoryEntrySchema>;

const timesheetShiftSchema = z
  .object({
    ...shiftFieldsSchema.shape,
    receivedAt: instantSchema,
    jobNumber: z.string(),
    customerName: z.string(),
    breakMinutes: z.number(),
    centihours: z.number().describe("Worked time in hundredths of an hour."),
    isApproved: z.boolean(),
    isInvoiced: z.boolean(),
    overtime: overtimeSchema,
    flags: z.array(shiftFlagSchema),
  })
  .meta({ id: "TimesheetShift" });

export type TimesheetShift = z.infer<typeof timesheetShiftSchema>;

export const timesheetSchema = z
  .object({
    workerId: z.string(),
    workerName: z.string(),
    weekStartDate: localDateSchema,
    lastSyncAt: instantSchema.nullable(),
    centihours: z.number(),
    payCents: z.number(),
    shifts: z.array(timesheetShiftSchema),
    deletedShifts: z.array(shiftHistoryEntrySchema).describe("The last history entry of each."),
  })
  .meta({ id: "Timesheet" });

export type Timesheet = z.infer<typeof timesheetSchema>;

export const unapprovedWeekSchema = z.object({
  weekStartDate: localDateSchema,
  workerCount: z.number(),
});

export type UnapprovedWeek = z.infer<typeof unapprovedWeekSchema>;

export const runningShiftSchema = z
  .object({
    ...shiftFieldsSchema.shape,
    workerName: z.string(),
    jobNumber: z.string(),
    customerName: z.string(),
    isLong: z.boolean(),
  })
  .meta({ id: "RunningShift" });

export type RunningShift = z.infer<typeof runningShiftSchema>;

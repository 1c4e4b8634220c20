import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { createTextSchema, instantSchema, localDateSchema } from "../http/schemas";

const MAX_BREAK_COUNT = 100;

export const shiftPayloadSchema = z.object({
  jobId: z.uuid(),
  workDate: localDateSchema,
  startAt: instantSchema,
  endAt: instantSchema.nullable(),
  breaks: z
    .array(z.object({ startAt: instantSchema, endAt: instantSchema.nullable() }))
    .max(MAX_BREAK_COUNT, `A shift can have at most ${MAX_BREAK_COUNT} breaks.`),
  note: createTextSchema(MAX_NOTE_LENGTH),
});

export type ShiftPayload = z.infer<typeof shiftPayloadSchema>;

export const shiftSchema = z
  .object({
    id: z.string(),
    workerId: z.string(),
    ...shiftPayloadSchema.shape,
    state: z.enum(["running", "onBreak", "completed"]),
    locked: z.boolean(),
  })
  .meta({ id: "Shift" });

export type Shift = z.infer<typeof shiftSchema>;

const shiftFlagSchema = z.enum(["long", "overlapping", "late", "closedJob"]).meta({
  id: "ShiftFlag",
  description: "`late` arrived after its week was approved; `closedJob`, after its job was closed.",
});

export type ShiftFlag = z.infer<typeof shiftFlagSchema>;

const timesheetShiftSchema = z
  .object({
    ...shiftSchema.shape,
    receivedAt: instantSchema,
    jobNumber: z.string(),
    customerName: z.string(),
    breakMinutes: z.number(),
    centihours: z.number().describe("Worked time in hundredths of an hour."),
    isApproved: z.boolean(),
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
  })
  .meta({ id: "Timesheet" });

export type Timesheet = z.infer<typeof timesheetSchema>;

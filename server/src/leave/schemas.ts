import {
  LEAVE_KINDS,
  LEAVE_STATUSES,
  LEAVE_TYPES,
  MAX_LEAVE_CENTIHOURS,
} from "@utebook/domain/leave";
import { LEAVE_HOURS_MESSAGE } from "@utebook/domain/leaveRules";
import { MAX_NOTE_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import { createTextSchema, instantSchema, localDateSchema, typedDateSchema } from "../http/schemas";

const BALANCE_MESSAGE = "Enter fewer than 10,000 hours.";

const leaveTypeSchema = z.enum(LEAVE_TYPES);

export const leaveRequestPayloadSchema = z.object({
  kind: z.enum(LEAVE_KINDS),
  type: leaveTypeSchema,
  fromDate: localDateSchema.nullable(),
  toDate: localDateSchema.nullable(),
  centihours: z.int().min(1, LEAVE_HOURS_MESSAGE).max(MAX_LEAVE_CENTIHOURS, BALANCE_MESSAGE),
  note: createTextSchema(MAX_NOTE_LENGTH),
  status: z.enum(LEAVE_STATUSES).describe("From a phone, any value but `withdrawn` means `sent`."),
  requestedAt: instantSchema,
});

export type LeaveRequestPayload = z.infer<typeof leaveRequestPayloadSchema>;

export const leaveRequestSchema = z
  .object({
    id: z.string(),
    workerId: z.string(),
    ...leaveRequestPayloadSchema.shape,
    reply: z.string(),
    decidedAt: instantSchema.nullable(),
  })
  .meta({ id: "LeaveRequest" });

export type LeaveRequest = z.infer<typeof leaveRequestSchema>;

export const undecidedRequestSchema = leaveRequestSchema
  .extend({
    overlappingRequests: z.array(leaveRequestSchema).describe("Approved leave on the same days."),
    overLimitDay: z
      .object({ date: localDateSchema, centihours: z.int() })
      .nullable()
      .describe("A shared day whose combined hours prevent approval."),
  })
  .meta({ id: "UndecidedLeaveRequest" });

export const leaveBalanceSchema = z
  .object({ type: leaveTypeSchema, centihours: z.number(), asOf: localDateSchema })
  .meta({ id: "LeaveBalance" });

export const leaveBalancesSchema = z
  .object({ id: z.string().describe("The worker’s id."), balances: z.array(leaveBalanceSchema) })
  .meta({ id: "LeaveBalances" });

export type LeaveBalances = z.infer<typeof leaveBalancesSchema>;

export const balanceChangesSchema = z.object({
  asOf: typedDateSchema,
  balances: z.array(
    z.object({
      workerId: z.uuid(),
      type: leaveTypeSchema,
      centihours: z
        .int()
        .min(-MAX_LEAVE_CENTIHOURS, BALANCE_MESSAGE)
        .max(MAX_LEAVE_CENTIHOURS, BALANCE_MESSAGE),
    }),
  ),
});

export type BalanceChanges = z.infer<typeof balanceChangesSchema>;

export const leaveDecisionSchema = z.object({
  status: z.enum(["approved", "declined", "cancelled"]),
  reply: createTextSchema(MAX_NOTE_LENGTH),
});

export type LeaveDecision = z.infer<typeof leaveDecisionSchema>;

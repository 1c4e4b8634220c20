import { LEAVE_KINDS, LEAVE_STATUSES, LEAVE_TYPES } from "@utebook/domain/leave";
import { z } from "zod";

import type { ApiSchemas } from "../api/types";
import type { EntityDefinition, LocalRecord } from "../sync/entityDefinition";

export type LeaveBalance = ApiSchemas["LeaveBalance"];
export type LeaveRequest = ApiSchemas["LeaveRequest"];
export type LocalLeaveRequest = LocalRecord<LeaveRequest>;

export const leaveBalancesEntity: EntityDefinition<ApiSchemas["LeaveBalances"]> = {
  name: "leaveBalances",
  schema: z.object({
    id: z.string(),
    balances: z.array(
      z.object({ type: z.enum(LEAVE_TYPES), centihours: z.number(), asOf: z.string() }),
    ),
  }),
};

export const leaveRequestEntity: EntityDefinition<LeaveRequest> = {
  name: "leaveRequest",
  schema: z.object({
    id: z.string(),
    workerId: z.string(),
    kind: z.enum(LEAVE_KINDS),
    type: z.enum(LEAVE_TYPES),
    fromDate: z.string().nullable(),
    toDate: z.string().nullable(),
    centihours: z.number(),
    note: z.string(),
    status: z.enum(LEAVE_STATUSES),
    reply: z.string(),
    requestedAt: z.string(),
    decidedAt: z.string().nullable(),
  }),
};

export const LEAVE_ENTITIES: EntityDefinition[] = [leaveBalancesEntity, leaveRequestEntity];

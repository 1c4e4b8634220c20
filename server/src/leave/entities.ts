import type { LeaveStatus } from "@utebook/domain/leave";

import type { EntityDefinition } from "../sync/entityDefinition";
import { LEAVE_BALANCES_ENTITY_KEY, listBalances } from "./balances";
import { receiveLeaveRequest } from "./receiveRequest";
import { findLeaveRequest, LEAVE_REQUEST_ENTITY_KEY } from "./requestStore";
import {
  type LeaveBalances,
  leaveBalancesSchema,
  type LeaveRequest,
  type LeaveRequestPayload,
  leaveRequestPayloadSchema,
  leaveRequestSchema,
} from "./schemas";

const LOCK_MESSAGES: Record<LeaveStatus, string | null> = {
  sent: null,
  approved: "The office approved this before your withdrawal arrived. Ask them to cancel it.",
  declined: "The office declined this before your withdrawal arrived.",
  withdrawn: "This request has already been withdrawn.",
  cancelled: "The office has already cancelled this leave.",
};

export const leaveBalancesEntity: EntityDefinition<LeaveBalances> = {
  ...LEAVE_BALANCES_ENTITY_KEY,
  recordSchema: leaveBalancesSchema,
  findRecord: ({ database }, workerId) => ({
    id: workerId,
    balances: listBalances(database, workerId),
  }),
};

export const leaveRequestEntity: EntityDefinition<LeaveRequest, LeaveRequestPayload> = {
  ...LEAVE_REQUEST_ENTITY_KEY,
  recordSchema: leaveRequestSchema,
  findRecord: ({ database }, requestId) => findLeaveRequest(database, requestId),
  writer: {
    payloadSchema: leaveRequestPayloadSchema,
    getLockMessage: (request) => LOCK_MESSAGES[request.status],
    saveRecord: receiveLeaveRequest,
  },
};

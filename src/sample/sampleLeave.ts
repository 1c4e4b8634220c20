import { sumBy } from "@utebook/domain/arithmetic";
import { LEAVE_TYPES } from "@utebook/domain/leave";
import { getLocalDate } from "@utebook/domain/localDate";
import { createSampleLeaveRequests, SAMPLE_LEAVE_CENTIHOURS } from "@utebook/domain/sampleProfile";

import type { RecordChange } from "../api/types";
import { leaveBalancesEntity, type LeaveRequest, leaveRequestEntity } from "../entities/leave";
import { createSampleChange, SAMPLE_WORKER_ID, type SamplePull } from "./sampleSource";

const INITIAL_ID_PREFIX = "sample-leave-";
// Long enough to try withdrawing a request.
const APPROVAL_DELAY_MS = 30_000;

function createBalancesChange(now: Date, approvedRequests: LeaveRequest[]): RecordChange {
  const balances = LEAVE_TYPES.map((type) => {
    const requests = approvedRequests.filter((request) => request.type === type);
    const centihours =
      SAMPLE_LEAVE_CENTIHOURS[type] - sumBy(requests, (request) => request.centihours);
    return { type, centihours, asOf: getLocalDate(now) };
  });
  return createSampleChange(leaveBalancesEntity, { id: SAMPLE_WORKER_ID, balances });
}

function listInitialChanges(now: Date): RecordChange[] {
  const requestChanges = createSampleLeaveRequests(now).map((request, index) =>
    createSampleChange(leaveRequestEntity, {
      ...request,
      id: `${INITIAL_ID_PREFIX}${index}`,
      workerId: SAMPLE_WORKER_ID,
      decidedAt: request.status === "approved" ? request.requestedAt : null,
    }),
  );
  return [createBalancesChange(now, []), ...requestChanges];
}

/** Approves each request made in sample mode after a delay, and reduces the balance. */
export function pullSampleLeave({ now, previousPullAt, records }: SamplePull): RecordChange[] {
  if (!previousPullAt) {
    return listInitialChanges(now);
  }
  const requests = records
    .listRecords(leaveRequestEntity)
    .filter(({ id }) => !id.startsWith(INITIAL_ID_PREFIX));
  const dueRequests = requests.filter(
    ({ status, requestedAt }) =>
      status === "sent" && now.getTime() - Date.parse(requestedAt) >= APPROVAL_DELAY_MS,
  );
  if (dueRequests.length === 0) {
    return [];
  }
  const approvedRequests = requests.filter(({ status }) => status === "approved");
  return [
    createBalancesChange(now, [...approvedRequests, ...dueRequests]),
    ...dueRequests.map((request) =>
      createSampleChange(leaveRequestEntity, {
        ...request,
        status: "approved",
        reply: "The sample office approves every request.",
        decidedAt: now.toISOString(),
      }),
    ),
  ];
}

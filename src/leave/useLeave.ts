import type { LeaveType } from "@utebook/domain/leave";
import { useMemo } from "react";

import {
  type LeaveBalance,
  leaveBalancesEntity,
  leaveRequestEntity,
  type LocalLeaveRequest,
} from "../entities/leave";
import { useSession } from "../session/contexts";
import { useRecordMap, useRecords } from "../session/useRecords";
import { sortRequests } from "./leaveRequests";

/** A type is absent until the office sets its balance. */
export function useLeaveBalances(): ReadonlyMap<LeaveType, LeaveBalance> {
  const record = useRecordMap(leaveBalancesEntity).get(useSession().workerId);
  return new Map(record?.balances.map((balance) => [balance.type, balance]));
}

export function useLeaveRequests(): LocalLeaveRequest[] {
  const requests = useRecords(leaveRequestEntity);
  return useMemo(() => sortRequests(requests), [requests]);
}

import type { LeaveType } from "@utebook/domain/leave";

import { api } from "../api/client";
import type { Schemas } from "../api/types";

type BalanceLookup = (workerId: string, type: LeaveType) => Schemas["LeaveBalance"] | undefined;

/** Returns a function that finds a balance, or undefined for one that the owner has not set. */
export function useBalanceLookup(): BalanceLookup {
  const { data: records } = api.useQuery("get", "/api/leave/balances");
  return (workerId, type) =>
    records?.find(({ id }) => id === workerId)?.balances.find((balance) => balance.type === type);
}

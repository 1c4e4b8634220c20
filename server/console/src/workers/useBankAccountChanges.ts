import { api } from "../api/client";
import type { Schemas } from "../api/types";

/** Returns the bank account changes that the owner has not acknowledged. */
function useBankAccountChanges(): Schemas["BankAccountChange"][] {
  return api.useQuery("get", "/api/bank-account-changes").data ?? [];
}

export function useBankAccountChangeCount(): number {
  return useBankAccountChanges().length;
}

export function useHasBankAccountChange(workerId: string): boolean {
  return useBankAccountChanges().some((change) => change.workerId === workerId);
}

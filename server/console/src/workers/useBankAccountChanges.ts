import { api } from "../api/client";
import type { Schemas } from "../api/types";

/** Returns the bank account changes that the owner has not acknowledged. */
export function useBankAccountChanges(): Schemas["BankAccountChange"][] {
  return api.useQuery("get", "/api/bank-account-changes").data ?? [];
}

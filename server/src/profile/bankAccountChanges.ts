import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { OFFICE_SOURCE } from "../history/service";
import { RequestError } from "../http/errors";
import { bankAccountGroup } from "./bankAccount";
import { appendDetailHistory } from "./detailGroup";
import type { BankAccountChange } from "./schemas";
import { bankAccounts } from "./tables";

/** Returns the changes made on phones that the owner has not acknowledged, one per worker. */
export function listBankAccountChanges(database: Database): BankAccountChange[] {
  return database
    .select({ id: bankAccounts.unacknowledgedChangeId, workerId: bankAccounts.id })
    .from(bankAccounts)
    .all()
    .flatMap(({ id, workerId }) => (id === null ? [] : { id, workerId }));
}

/** Clears the flag only while `changeId` is the latest change, so a newer one stays flagged. */
export function acknowledgeBankAccountChange(context: OfficeContext, changeId: string): void {
  runInTransaction(context.database, () => {
    const [account] = context.database
      .update(bankAccounts)
      .set({ unacknowledgedChangeId: null })
      .where(eq(bankAccounts.unacknowledgedChangeId, changeId))
      .returning({ workerId: bankAccounts.id })
      .all();
    if (!account) {
      const message = "This bank account has changed since you opened it. Check it again.";
      throw new RequestError(409, { code: "bankAccountChanged", message });
    }
    appendDetailHistory(context, bankAccountGroup, {
      workerId: account.workerId,
      action: "acknowledged",
      source: OFFICE_SOURCE,
    });
  });
}

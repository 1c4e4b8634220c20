import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { RequestError, requireRow } from "../http/errors";
import { listActivePhones, revokePhone } from "../phones/service";
import { updateSettings } from "../settings/service";
import type { RestoreConfirmation } from "./schemas";
import { findUnconfirmedRestore } from "./store";
import { unconfirmedRestore } from "./tables";

/** A backup still trusts a phone that was revoked after it was made, so phones wait for the owner. */
export function requireConfirmedRestore(database: Database): void {
  if (findUnconfirmedRestore(database)) {
    const message =
      "The office restored a backup. Sync starts again once that’s confirmed on the office computer. Your work is safe on this phone.";
    throw new RequestError(503, { code: "restoreUnconfirmed", message });
  }
}

export function confirmRestore(
  context: OfficeContext,
  { phoneIds, nextInvoiceNumber }: RestoreConfirmation,
): void {
  const { database } = context;
  runInTransaction(database, () => {
    requireRow(database.delete(unconfirmedRestore).returning().get(), "restore");
    updateSettings(database, { nextInvoiceNumber });
    for (const phone of listActivePhones(database)) {
      if (!phoneIds.includes(phone.id)) {
        revokePhone(context, phone.id);
      }
    }
  });
}

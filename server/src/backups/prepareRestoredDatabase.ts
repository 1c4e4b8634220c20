import { eq, isNotNull } from "drizzle-orm";

import type { Database } from "../database/database";
import { findOffice, getOffice } from "../office/service";
import { office } from "../office/tables";
import { pairingCodes, phones } from "../phones/tables";
import { sessions } from "../sessions/tables";
import { getSettings, updateSettings } from "../settings/service";
import { getBackupState, updateBackupState } from "./store";
import { type UnconfirmedRestore, unconfirmedRestore } from "./tables";

/** Deletes the backup's sessions and pairing codes, and requires the owner's confirmation. */
export function markAsRestored(
  restoredDatabase: Database,
  restore: Omit<UnconfirmedRestore, "id">,
): void {
  restoredDatabase.delete(sessions).run();
  restoredDatabase.delete(pairingCodes).run();
  restoredDatabase.delete(unconfirmedRestore).run();
  restoredDatabase.insert(unconfirmedRestore).values(restore).run();
  // The backup's location is a path on the computer that made it.
  updateBackupState(restoredDatabase, { repositoryDirectory: null, lastBackupAt: null });
}

/**
 * Copies the state that a restore must not revert, if `currentDatabase` is the same business: the
 * password, the backup location, revoked phones and used invoice numbers.
 */
export function copyCurrentState(currentDatabase: Database, restoredDatabase: Database): void {
  const currentOffice = findOffice(currentDatabase);
  if (currentOffice?.computerId !== getOffice(restoredDatabase).computerId) {
    return;
  }
  const { passwordHash, backupKey } = currentOffice;
  restoredDatabase.update(office).set({ passwordHash, backupKey }).run();
  updateBackupState(restoredDatabase, getBackupState(currentDatabase));

  const revokedPhones = currentDatabase
    .select()
    .from(phones)
    .where(isNotNull(phones.revokedAt))
    .all();
  for (const { id, revokedAt } of revokedPhones) {
    restoredDatabase.update(phones).set({ revokedAt }).where(eq(phones.id, id)).run();
  }

  const nextInvoiceNumber = Math.max(
    getSettings(currentDatabase).nextInvoiceNumber,
    getSettings(restoredDatabase).nextInvoiceNumber,
  );
  updateSettings(restoredDatabase, { nextInvoiceNumber });
}

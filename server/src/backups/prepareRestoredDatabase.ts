import { eq, isNotNull } from "drizzle-orm";

import type { Database } from "../database/database";
import { findOffice, getOffice } from "../office/service";
import { office } from "../office/tables";
import { pairingCodes, phones } from "../phones/tables";
import { sessions } from "../sessions/tables";
import { getSettings, updateSettings } from "../settings/service";
import { openEpoch } from "../sync/position";
import { findWorker, listWorkers, saveWorker } from "../workers/service";
import { getBackupState, updateBackupState } from "./store";
import { type UnconfirmedRestore, unconfirmedRestore } from "./tables";

/** Deletes the backup's sessions and pairing codes, and requires the owner's confirmation. */
export function markAsRestored(
  restoredDatabase: Database,
  restore: Omit<UnconfirmedRestore, "id">,
): void {
  // A later write in the backup's epoch would reuse a position that a phone already holds, and that
  // phone would not detect the restore.
  openEpoch(restoredDatabase);
  restoredDatabase.delete(sessions).run();
  restoredDatabase.delete(pairingCodes).run();
  restoredDatabase.delete(unconfirmedRestore).run();
  restoredDatabase.insert(unconfirmedRestore).values(restore).run();
  // The backup's location is a path on the computer that made it.
  updateBackupState(restoredDatabase, { repositoryDirectory: null, lastBackupAt: null });
}

function copyRevocations(currentDatabase: Database, restoredDatabase: Database): void {
  const revokedPhones = currentDatabase
    .select()
    .from(phones)
    .where(isNotNull(phones.revokedAt))
    .all();
  for (const { id, revokedAt } of revokedPhones) {
    restoredDatabase.update(phones).set({ revokedAt }).where(eq(phones.id, id)).run();
  }
}

function copyWorkers(currentDatabase: Database, restoredDatabase: Database): void {
  for (const worker of listWorkers(currentDatabase)) {
    const restoredWorker = findWorker(restoredDatabase, worker.id);
    if (!restoredWorker) {
      // A phone stores its records under its worker's id, which adding the worker again would change.
      saveWorker(restoredDatabase, worker);
    } else if (worker.isArchived && !restoredWorker.isArchived) {
      saveWorker(restoredDatabase, { ...restoredWorker, isArchived: true });
    }
  }
}

function copyMissingPhones(currentDatabase: Database, restoredDatabase: Database): void {
  for (const phone of currentDatabase.select().from(phones).all()) {
    // The restored database has none of a newer phone's work until that phone syncs again.
    restoredDatabase
      .insert(phones)
      .values({ ...phone, lastSyncAt: null })
      .onConflictDoNothing()
      .run();
  }
}

/**
 * Copies the state that a restore must not revert, if `currentDatabase` is the same business: the
 * password, the backup location, used invoice numbers, newer or archived workers, and phones.
 */
export function copyCurrentState(currentDatabase: Database, restoredDatabase: Database): void {
  const currentOffice = findOffice(currentDatabase);
  if (currentOffice?.computerId !== getOffice(restoredDatabase).computerId) {
    return;
  }
  const { passwordHash, backupKey } = currentOffice;
  restoredDatabase.update(office).set({ passwordHash, backupKey }).run();
  // A damaged table in `currentDatabase` stops the later steps, so access is restricted first.
  copyRevocations(currentDatabase, restoredDatabase);
  updateBackupState(restoredDatabase, getBackupState(currentDatabase));

  const nextInvoiceNumber = Math.max(
    getSettings(currentDatabase).nextInvoiceNumber,
    getSettings(restoredDatabase).nextInvoiceNumber,
  );
  updateSettings(restoredDatabase, { nextInvoiceNumber });

  copyWorkers(currentDatabase, restoredDatabase);
  copyMissingPhones(currentDatabase, restoredDatabase);
}

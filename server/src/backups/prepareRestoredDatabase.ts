import { eq } from "drizzle-orm";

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

/** A phone stores its records under its worker's id, which adding the worker again would change. */
function copyMissingWorkers(currentDatabase: Database, restoredDatabase: Database): void {
  for (const worker of listWorkers(currentDatabase)) {
    if (!findWorker(restoredDatabase, worker.id)) {
      saveWorker(restoredDatabase, worker);
    }
  }
}

/** Keeps the pairings and revocations that followed the backup. */
function copyPhones(currentDatabase: Database, restoredDatabase: Database): void {
  for (const phone of currentDatabase.select().from(phones).all()) {
    const { id, revokedAt } = phone;
    // The restored database has none of a newer phone's work until that phone syncs again.
    restoredDatabase
      .insert(phones)
      .values({ ...phone, lastSyncAt: null })
      .onConflictDoNothing()
      .run();
    if (revokedAt !== null) {
      restoredDatabase.update(phones).set({ revokedAt }).where(eq(phones.id, id)).run();
    }
  }
}

/**
 * Copies the state that a restore must not revert, if `currentDatabase` is the same business: the
 * password, the backup location, used invoice numbers, newer workers and the state of each phone.
 */
export function copyCurrentState(currentDatabase: Database, restoredDatabase: Database): void {
  const currentOffice = findOffice(currentDatabase);
  if (currentOffice?.computerId !== getOffice(restoredDatabase).computerId) {
    return;
  }
  const { passwordHash, backupKey } = currentOffice;
  restoredDatabase.update(office).set({ passwordHash, backupKey }).run();
  updateBackupState(restoredDatabase, getBackupState(currentDatabase));

  const nextInvoiceNumber = Math.max(
    getSettings(currentDatabase).nextInvoiceNumber,
    getSettings(restoredDatabase).nextInvoiceNumber,
  );
  updateSettings(restoredDatabase, { nextInvoiceNumber });

  copyMissingWorkers(currentDatabase, restoredDatabase);
  copyPhones(currentDatabase, restoredDatabase);
}

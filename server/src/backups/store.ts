import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { requireRow } from "../http/errors";
import {
  type BackupState,
  backupState,
  type UnconfirmedRestore,
  unconfirmedRestore,
} from "./tables";

const getUnconfirmedRestoreStatement = defineStatement((database) =>
  database.select().from(unconfirmedRestore).prepare(),
);

export function createBackupState(database: Database): void {
  database.insert(backupState).values({}).run();
}

export function getBackupState(database: Database): BackupState {
  return requireRow(database.select().from(backupState).get(), "business");
}

export function updateBackupState(database: Database, changes: Partial<BackupState>): void {
  database.update(backupState).set(changes).run();
}

export function findUnconfirmedRestore(database: Database): UnconfirmedRestore | undefined {
  return getUnconfirmedRestoreStatement(database).get();
}

/** An open database is migrated, so this is also the newest version that this build supports. */
export function getDatabaseVersion(database: Database): number {
  return Number(database.$client.pragma("user_version", { simple: true }));
}

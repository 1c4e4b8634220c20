import path from "node:path";
import { json } from "node:stream/consumers";

import type { Database } from "../database/database";
import { writePrivateFile } from "../files/privateFiles";
import { createFieldError, RequestError } from "../http/errors";
import { deriveBackupKey } from "../office/password";
import type { BackupActivity } from "./activity";
import { DamagedFileError, decryptFile } from "./encryptedFiles";
import { createDamagedBackupError, getErrorCode } from "./errors";
import {
  BACKUP_FORMAT_VERSION,
  type BackupContents,
  contentsSchema,
  ENCRYPTED_CONTENTS_FILE_NAME,
  ENCRYPTED_DATABASE_FILE_NAME,
  getKeyCheck,
  MANIFEST_FILE_NAME,
  manifestSchema,
  manifestVersionsSchema,
} from "./format";
import { type Backup, readJsonFile } from "./repository";
import { runDatabaseTask } from "./runDatabaseTask";
import { getDatabaseVersion } from "./store";

/** Reads the manifest in `directory`, refusing a format newer than this build and its `database`. */
export async function readBackup(database: Database, directory: string): Promise<Backup> {
  const manifestJson = await readJsonFile(path.join(directory, MANIFEST_FILE_NAME));
  const versions = manifestVersionsSchema.safeParse(manifestJson).data;
  if (
    versions &&
    (versions.formatVersion > BACKUP_FORMAT_VERSION ||
      versions.databaseVersion > getDatabaseVersion(database))
  ) {
    const message =
      "A newer Utebook Office made that backup. Nothing was changed. Update this one, then try again.";
    throw new RequestError(422, { code: "backupTooNew", message });
  }
  const manifest = manifestSchema.safeParse(manifestJson);
  if (!manifest.success) {
    throw createDamagedBackupError();
  }
  return { ...manifest.data, directory };
}

/** Writes the backup's database to `databasePath`, checks it, and returns the other contents. */
export async function decryptBackup(
  backup: Backup,
  password: string,
  databasePath: string,
  backupActivity: BackupActivity,
): Promise<BackupContents> {
  const backupKey = await deriveBackupKey(password, backup.passwordSalt);
  if (getKeyCheck(backupKey) !== backup.keyCheck) {
    throw createFieldError("password", "That isn’t the password this backup was made with.");
  }
  const contentsPath = path.join(backup.directory, ENCRYPTED_CONTENTS_FILE_NAME);
  const encryptedDatabasePath = path.join(backup.directory, ENCRYPTED_DATABASE_FILE_NAME);
  try {
    await writePrivateFile(databasePath, decryptFile(backupKey, encryptedDatabasePath));
    await runDatabaseTask(backupActivity, { databasePath });
    return contentsSchema.parse(await json(decryptFile(backupKey, contentsPath)));
  } catch (error) {
    const isDamaged = error instanceof DamagedFileError || getErrorCode(error) === "SQLITE_CORRUPT";
    throw isDamaged ? createDamagedBackupError() : error;
  }
}

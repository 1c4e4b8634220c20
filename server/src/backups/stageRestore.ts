import path from "node:path";

import { DATABASE_FILE_NAME, type OfficeContext } from "../context";
import { type Database, openDatabase } from "../database/database";
import { writePrivateFile } from "../files/privateFiles";
import { CERTIFICATE_FILE_NAME } from "../office/certificate";
import { findOffice } from "../office/service";
import { KEY_FILE_NAME } from "../profile/encryption";
import { commitRestore } from "./applyRestore";
import { restoreFiles } from "./objects";
import { copyCurrentState, markAsRestored } from "./prepareRestoredDatabase";
import { decryptBackup, readBackup } from "./readBackup";
import type { RestoreInput } from "./schemas";
import { runWithTemporaryDirectory } from "./temporaryDirectory";
import { writeBackup } from "./writeBackup";

/** A failure is only logged: the current database may be the damaged one that needs replacing. */
async function preserveCurrentData(
  context: OfficeContext,
  restoredDatabase: Database,
): Promise<void> {
  try {
    if (findOffice(context.database)) {
      copyCurrentState(context.database, restoredDatabase);
      // Nothing is pruned, because the backup that is being restored could expire.
      await writeBackup(context, "restore");
    }
  } catch (error) {
    context.backupActivity.stopSignal.throwIfAborted();
    context.logger.error(error);
  }
}

/**
 * Checks a backup and decrypts it beside the current data, which `applyRestore` replaces when the
 * server next opens. `onRestored` may write to the restored database before then.
 */
export function stageRestore(
  context: OfficeContext,
  { directory, password }: RestoreInput,
  onRestored: (restoredDatabase: Database) => void,
): Promise<void> {
  const stagingDirectory = path.join(context.config.dataDirectory, "restore.tmp");
  const databasePath = path.join(stagingDirectory, DATABASE_FILE_NAME);

  async function writeStagedData(): Promise<void> {
    const backup = await readBackup(context.database, directory);
    const contents = await decryptBackup(backup, password, databasePath, context.backupActivity);
    const keyBytes = Buffer.from(contents.encryptionKey, "hex");
    await writePrivateFile(path.join(stagingDirectory, KEY_FILE_NAME), keyBytes);
    await writePrivateFile(
      path.join(stagingDirectory, CERTIFICATE_FILE_NAME),
      contents.certificatePem,
    );
    const lostFileCount = await restoreFiles(context, path.dirname(directory), contents);

    const restoredDatabase = openDatabase(databasePath);
    try {
      markAsRestored(restoredDatabase, { backupCreatedAt: backup.createdAt, lostFileCount });
      await preserveCurrentData(context, restoredDatabase);
      onRestored(restoredDatabase);
    } finally {
      restoredDatabase.$client.close();
    }
    await commitRestore(context.config, stagingDirectory);
  }

  return context.backupActivity.mutex.runExclusive(() =>
    runWithTemporaryDirectory(stagingDirectory, writeStagedData),
  );
}

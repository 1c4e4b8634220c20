import { randomBytes } from "node:crypto";
import { rename, stat } from "node:fs/promises";
import path from "node:path";

import { sumBy } from "@utebook/domain/arithmetic";
import dayjs from "dayjs";

import type { OfficeContext } from "../context";
import { flushDirectory } from "../files/flushDirectory";
import { writePrivateFile } from "../files/privateFiles";
import { getPasswordSalt } from "../office/password";
import { getOffice } from "../office/service";
import { encryptChunks, readChunks } from "./encryptedFiles";
import {
  BACKUP_FORMAT_VERSION,
  type BackupContents,
  ENCRYPTED_CONTENTS_FILE_NAME,
  ENCRYPTED_DATABASE_FILE_NAME,
  getKeyCheck,
  type Manifest,
  MANIFEST_FILE_NAME,
  OBJECT_INDEX_FILE_NAME,
} from "./format";
import { type BackedUpFile, backUpFiles } from "./objects";
import { prepareRepository } from "./repository";
import { runDatabaseTask } from "./runDatabaseTask";
import { getDatabaseVersion, updateBackupState } from "./store";
import { runWithTemporaryDirectory } from "./temporaryDirectory";

/** Returns the database's size. Its unencrypted snapshot never leaves the data directory. */
function writeDatabase(
  { config, database, backupActivity }: OfficeContext,
  directory: string,
  backupKey: Buffer,
): Promise<number> {
  const snapshotDirectory = path.join(config.dataDirectory, "snapshot.tmp");
  return runWithTemporaryDirectory(snapshotDirectory, async () => {
    const databasePath = path.join(snapshotDirectory, "snapshot.sqlite");
    const task = { sourcePath: database.$client.name, databasePath };
    await runDatabaseTask(backupActivity, task);
    await writePrivateFile(
      path.join(directory, ENCRYPTED_DATABASE_FILE_NAME),
      encryptChunks(backupKey, readChunks(databasePath)),
    );
    return (await stat(databasePath)).size;
  });
}

async function writeContents(
  { certificate, encryptionKey }: OfficeContext,
  directory: string,
  backupKey: Buffer,
  files: BackedUpFile[],
): Promise<void> {
  const contents: BackupContents = {
    certificatePem: certificate.pem,
    encryptionKey: encryptionKey.export().toString("hex"),
    files: files.map(({ name, byteCount }) => ({ name, byteCount })),
  };
  await writePrivateFile(
    path.join(directory, ENCRYPTED_CONTENTS_FILE_NAME),
    encryptChunks(backupKey, [Buffer.from(JSON.stringify(contents))]),
  );
  const objectNames = files.map((file) => file.objectName);
  await writePrivateFile(path.join(directory, OBJECT_INDEX_FILE_NAME), JSON.stringify(objectNames));
}

/**
 * Adds a backup to the repository. It gets its final name only when it is complete and durable. The
 * caller holds `backupActivity.mutex`.
 */
export async function writeBackup(
  context: OfficeContext,
  trigger: Manifest["trigger"],
): Promise<void> {
  const repositoryDirectory = await prepareRepository(context);
  const office = getOffice(context.database);
  const backupKey = Buffer.from(office.backupKey, "hex");
  const createdAt = context.getCurrentTime();
  const directory = path.join(repositoryDirectory, "backup.tmp");

  await runWithTemporaryDirectory(directory, async () => {
    // A file is stored before a row refers to it, so the database is copied first.
    const databaseByteCount = await writeDatabase(context, directory, backupKey);
    const files = await backUpFiles(context, repositoryDirectory);
    await writeContents(context, directory, backupKey, files);
    const manifest: Manifest = {
      formatVersion: BACKUP_FORMAT_VERSION,
      databaseVersion: getDatabaseVersion(context.database),
      createdAt,
      trigger,
      businessName: office.businessName,
      fileCount: files.length,
      byteCount: databaseByteCount + sumBy(files, (file) => file.byteCount),
      passwordSalt: getPasswordSalt(office.passwordHash),
      keyCheck: getKeyCheck(backupKey),
    };
    await writePrivateFile(path.join(directory, MANIFEST_FILE_NAME), JSON.stringify(manifest));
    await flushDirectory(directory);

    const name = `${dayjs(createdAt).format("YYYY-MM-DD-HHmmss")}-${randomBytes(4).toString("hex")}`;
    await rename(directory, path.join(repositoryDirectory, name));
    await flushDirectory(repositoryDirectory);
  });
  updateBackupState(context.database, { lastBackupAt: createdAt });
}

import { readdir, rename, rm } from "node:fs/promises";
import path from "node:path";

import { groupBy } from "@utebook/domain/collections";
import dayjs from "dayjs";
import { z } from "zod";

import { OBJECT_INDEX_FILE_NAME, OBJECTS_DIRECTORY_NAME } from "./format";
import { type Backup, listBackupDirectories, listBackups, readJsonFile } from "./repository";
import { runWithTemporaryDirectory } from "./temporaryDirectory";

type DatedBackup = Pick<Backup, "createdAt" | "trigger">;

const RECENT_BACKUP_COUNT = 5;
const DAILY_BACKUP_COUNT = 14;
const MONTHLY_BACKUP_COUNT = 12;

const objectIndexSchema = z.array(z.string());

function listLastOfEachPeriod(backups: DatedBackup[], unit: "day" | "month"): DatedBackup[] {
  return backups.filter((backup, index) => {
    const newerBackup = backups[index - 1];
    return !newerBackup || !dayjs(backup.createdAt).isSame(newerBackup.createdAt, unit);
  });
}

/** `backups` is newest first. Only periods that have a backup count, so a gap expires nothing. */
export function listExpiredBackups<TBackup extends DatedBackup>(backups: TBackup[]): TBackup[] {
  // Counted by trigger, so that automatic backups never displace the one that undoes a restore.
  const triggerGroups = [...groupBy(backups, (backup) => backup.trigger).values()];
  const retainedBackups = new Set([
    ...triggerGroups.flatMap((group) => group.slice(0, RECENT_BACKUP_COUNT)),
    ...listLastOfEachPeriod(backups, "day").slice(0, DAILY_BACKUP_COUNT),
    ...listLastOfEachPeriod(backups, "month").slice(0, MONTHLY_BACKUP_COUNT),
  ]);
  return backups.filter((backup) => !retainedBackups.has(backup));
}

async function deleteUnusedObjects(repositoryDirectory: string): Promise<void> {
  const objectsDirectory = path.join(repositoryDirectory, OBJECTS_DIRECTORY_NAME);
  const unusedNames = new Set(await readdir(objectsDirectory));
  for (const directory of await listBackupDirectories(repositoryDirectory)) {
    const json = await readJsonFile(path.join(directory, OBJECT_INDEX_FILE_NAME));
    const objectIndex = objectIndexSchema.safeParse(json);
    if (!objectIndex.success) {
      // This backup could use any of the objects.
      return;
    }
    for (const name of objectIndex.data) {
      unusedNames.delete(name);
    }
  }
  for (const name of unusedNames) {
    await rm(path.join(objectsDirectory, name), { force: true });
  }
}

export async function pruneBackups(repositoryDirectory: string): Promise<void> {
  const expiredDirectory = path.join(repositoryDirectory, "expired.tmp");
  // A backup is moved before it is deleted, so that a partly deleted one is never listed.
  await runWithTemporaryDirectory(expiredDirectory, async () => {
    for (const { directory } of listExpiredBackups(await listBackups(repositoryDirectory))) {
      await rename(directory, path.join(expiredDirectory, path.basename(directory)));
    }
  });
  await deleteUnusedObjects(repositoryDirectory);
}

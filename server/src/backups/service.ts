import { access, constants, mkdir, stat } from "node:fs/promises";

import dayjs from "dayjs";

import type { OfficeContext } from "../context";
import { createFieldError, RequestError } from "../http/errors";
import { getPasswordSalt } from "../office/password";
import { getOffice } from "../office/service";
import { pruneArchives } from "./archives";
import { describeFileError } from "./errors";
import type { Manifest } from "./format";
import {
  getRepositoryDirectory,
  listBackups,
  prepareRepository,
  resolveRepository,
} from "./repository";
import { pruneBackups } from "./retention";
import type { BackupList, BackupStatus } from "./schemas";
import { getBackupState, updateBackupState } from "./store";
import { writeBackup } from "./writeBackup";

const OVERDUE_HOURS = 48;

/**
 * Writes a backup once any running one ends, then deletes expired data. The status reports a failure
 * until the next success.
 */
export function createBackup(context: OfficeContext, trigger: Manifest["trigger"]): Promise<void> {
  const { backupActivity, logger } = context;
  return backupActivity.mutex.runExclusive(async () => {
    try {
      await writeBackup(context, trigger);
      await pruneBackups(getRepositoryDirectory(context));
      await pruneArchives(context.config, context.getCurrentTime());
      backupActivity.lastFailure = null;
    } catch (error) {
      // A cancellation must not set `lastFailure`.
      backupActivity.stopSignal.throwIfAborted();
      logger.error(error);
      const message = describeFileError(error);
      backupActivity.lastFailure = { failedAt: context.getCurrentTime(), message };
      throw new RequestError(409, { code: "backupFailed", message });
    }
  });
}

/** Sends later backups to a repository in `parentDirectory`. Earlier ones stay where they are. */
export function setBackupLocation(context: OfficeContext, parentDirectory: string): Promise<void> {
  const { backupActivity, database } = context;
  return backupActivity.mutex.runExclusive(async () => {
    const repositoryDirectory = resolveRepository(context, parentDirectory);
    try {
      await access(parentDirectory);
      await mkdir(repositoryDirectory, { recursive: true });
      await access(repositoryDirectory, constants.W_OK);
    } catch (error) {
      throw createFieldError("directory", describeFileError(error));
    }
    const [lastBackup] = await listBackups(repositoryDirectory);
    updateBackupState(database, {
      repositoryDirectory,
      lastBackupAt: lastBackup?.createdAt ?? null,
    });
    backupActivity.lastFailure = null;
  });
}

function findProblem(context: OfficeContext): BackupStatus["problem"] {
  const { repositoryDirectory, lastBackupAt } = getBackupState(context.database);
  if (context.backupActivity.lastFailure) {
    return "failed";
  }
  if (
    lastBackupAt &&
    dayjs(context.getCurrentTime()).diff(lastBackupAt, "hours") >= OVERDUE_HOURS
  ) {
    return "overdue";
  }
  return repositoryDirectory === null ? "locationNotChosen" : null;
}

/** Reads nothing from the backup drive, so polling it lets that drive sleep. */
export function getBackupStatus(context: OfficeContext): BackupStatus {
  return {
    directory: getRepositoryDirectory(context),
    lastBackupAt: getBackupState(context.database).lastBackupAt,
    isRunning: context.backupActivity.mutex.isLocked(),
    problem: findProblem(context),
    failureMessage: context.backupActivity.lastFailure?.message ?? null,
  };
}

export async function getBackupList(context: OfficeContext): Promise<BackupList> {
  const currentSalt = getPasswordSalt(getOffice(context.database).passwordHash);
  try {
    const directory = await prepareRepository(context);
    const dataDevice = (await stat(context.config.dataDirectory)).dev;
    return {
      backups: (await listBackups(directory)).map((backup) => ({
        ...backup,
        needsOtherPassword: backup.passwordSalt !== currentSalt,
      })),
      isOnDataDrive: (await stat(directory)).dev === dataDevice,
      errorMessage: null,
    };
  } catch (error) {
    return { backups: [], isOnDataDrive: false, errorMessage: describeFileError(error) };
  }
}

import dayjs from "dayjs";

import type { OfficeContext } from "../context";
import type { StopBackgroundWork } from "../feature";
import { RequestError } from "../http/errors";
import { findOffice } from "../office/service";
import { isBackupRequestedAfter } from "./backupRequest";
import { createBackup } from "./service";
import { findUnconfirmedRestore, getBackupState } from "./store";

// Polling covers a computer that is asleep or off at any fixed time.
const POLL_INTERVAL_MS = 60_000;
const RETRY_DELAY_MINUTES = 15;

function isBackupDue(context: OfficeContext): boolean {
  const { database, backupActivity, getCurrentTime } = context;
  if (
    !findOffice(database) ||
    findUnconfirmedRestore(database) ||
    backupActivity.mutex.isLocked()
  ) {
    return false;
  }
  const now = dayjs(getCurrentTime());
  if (backupActivity.lastFailure) {
    return now.diff(backupActivity.lastFailure.failedAt, "minutes") >= RETRY_DELAY_MINUTES;
  }
  const { lastBackupAt } = getBackupState(database);
  return (
    lastBackupAt === null ||
    !now.isSame(lastBackupAt, "day") ||
    isBackupRequestedAfter(context, lastBackupAt)
  );
}

export async function createBackupIfDue(context: OfficeContext): Promise<void> {
  if (isBackupDue(context)) {
    await createBackup(context, "daily");
  }
}

export function startAutomaticBackups(context: OfficeContext): StopBackgroundWork {
  const { backupActivity, logger } = context;
  const timer = setInterval(() => {
    createBackupIfDue(context).catch((error: unknown) => {
      // A `RequestError` is a cancellation, or a failure that `createBackup` has already logged.
      if (!(error instanceof RequestError)) {
        logger.error(error);
      }
    });
  }, POLL_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return backupActivity.stop();
  };
}

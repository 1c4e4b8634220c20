import { RequestError } from "../http/errors";

const DISK_FULL_MESSAGE =
  "The backup drive or this computer’s disk is full. Free some space, or choose another folder.";
const READ_ONLY_MESSAGE = "Utebook Office isn’t allowed to use that folder. Choose another.";
const NOT_FOUND_MESSAGE = "The folder can’t be found. If it’s on another drive, plug that in.";

const FILE_ERROR_MESSAGES: Record<string, string> = {
  ENOSPC: DISK_FULL_MESSAGE,
  EDQUOT: DISK_FULL_MESSAGE,
  SQLITE_FULL: DISK_FULL_MESSAGE,
  EACCES: READ_ONLY_MESSAGE,
  EPERM: READ_ONLY_MESSAGE,
  EROFS: READ_ONLY_MESSAGE,
  ENOENT: NOT_FOUND_MESSAGE,
  ENOTDIR: NOT_FOUND_MESSAGE,
  ENAMETOOLONG: NOT_FOUND_MESSAGE,
  SQLITE_CORRUPT: "This computer’s records are damaged. Restore your latest backup.",
};

export function getErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

/** Returns the owner's message for a failure to read a directory or write a backup. */
export function describeFileError(error: unknown): string {
  return (
    FILE_ERROR_MESSAGES[getErrorCode(error)] ??
    "The folder couldn’t be used. Check its drive, or choose another folder."
  );
}

export function createDamagedBackupError(): RequestError {
  const message = "That backup is damaged or can’t be found. Nothing was changed. Try another one.";
  return new RequestError(422, { code: "backupDamaged", message });
}

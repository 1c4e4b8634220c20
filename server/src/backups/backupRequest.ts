// A request is a file, so that it survives a restart and the `reset-password` process can make one.
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import type { OfficeContext } from "../context";

const REQUEST_FILE_NAME = "backup-requested-at.txt";

/** Makes an automatic backup due now, after a change that must not wait for the daily one. */
export function requestBackup({ config, getCurrentTime }: OfficeContext): void {
  writeFileSync(path.join(config.dataDirectory, REQUEST_FILE_NAME), getCurrentTime());
}

export function isBackupRequestedAfter(
  { config, getCurrentTime }: OfficeContext,
  instant: string,
): boolean {
  const filePath = path.join(config.dataDirectory, REQUEST_FILE_NAME);
  if (!existsSync(filePath)) {
    return false;
  }
  const requestedAt = readFileSync(filePath, "utf8");
  // After the clock is set back, a request in the future would start a backup at every poll.
  return instant < requestedAt && requestedAt <= getCurrentTime();
}

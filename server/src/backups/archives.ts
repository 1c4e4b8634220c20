// An archive is a directory that holds the database, certificate and key that a restore replaced.
import { readdir, rm } from "node:fs/promises";
import path from "node:path";

import dayjs from "dayjs";

import type { Config } from "../config";

const ARCHIVE_NAME_PATTERN = /^replaced-\d{4}-\d\d-\d\d-\d{6}-\d{3}$/;
const RETAINED_ARCHIVE_COUNT = 3;
const RETENTION_DAYS = 90;

/** The names sort chronologically. */
export function getArchiveName(time: dayjs.Dayjs): string {
  return `replaced-${time.format("YYYY-MM-DD-HHmmss-SSS")}`;
}

/** An archive can be the only copy of its data, so the newest ones never expire, whatever their age. */
export async function pruneArchives({ dataDirectory }: Config, now: string): Promise<void> {
  const cutoffName = getArchiveName(dayjs(now).subtract(RETENTION_DAYS, "days"));
  const expiredNames = (await readdir(dataDirectory))
    .filter((name) => ARCHIVE_NAME_PATTERN.test(name))
    .toSorted()
    .slice(0, -RETAINED_ARCHIVE_COUNT)
    .filter((name) => name < cutoffName);
  for (const name of expiredNames) {
    await rm(path.join(dataDirectory, name), { recursive: true });
  }
}

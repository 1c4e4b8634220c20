import Sqlite from "better-sqlite3";

import { serveTasks } from "../processes/serveTasks";

export interface DatabaseTask {
  /** The database whose integrity is checked. */
  databasePath: string;
  /** A live database to copy to `databasePath` first. */
  sourcePath?: string;
}

export interface DatabaseTaskResult {
  /** SQLite's error code, or null on success. */
  errorCode: string | null;
}

// A copy made in several steps starts again whenever the server writes between two of them.
const PAGES_PER_STEP = 2 ** 31 - 1;

async function copyDatabase(sourcePath: string, targetPath: string): Promise<void> {
  const source = new Sqlite(sourcePath, { readonly: true });
  await source.backup(targetPath, { progress: () => PAGES_PER_STEP }).finally(() => source.close());
}

function isDatabaseIntact(databasePath: string): boolean {
  const connection = new Sqlite(databasePath, { fileMustExist: true });
  try {
    return connection.pragma("integrity_check", { simple: true }) === "ok";
  } finally {
    connection.close();
  }
}

serveTasks<DatabaseTask, DatabaseTaskResult>(async ({ databasePath, sourcePath }) => {
  try {
    if (sourcePath !== undefined) {
      await copyDatabase(sourcePath, databasePath);
    }
    return { errorCode: isDatabaseIntact(databasePath) ? null : "SQLITE_CORRUPT" };
  } catch (error) {
    if (error instanceof Sqlite.SqliteError) {
      return { errorCode: error.code };
    }
    throw error;
  }
});

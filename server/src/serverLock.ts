import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import Sqlite from "better-sqlite3";

import { type Config, LOOPBACK_ADDRESS } from "./config";
import { StartupError } from "./startupError";

const LOCK_FILE_NAME = "server.lock";
const CONSOLE_URL_FILE_NAME = "console-url.txt";
// Without a wait, two servers that start together could each be refused by the other.
const LOCK_TIMEOUT_MS = 250;

/** Stores the lock holder's address for a second server, whose own settings may differ. */
export function saveConsoleUrl({ dataDirectory, consolePort }: Config): void {
  const consoleUrl = `http://${LOOPBACK_ADDRESS}:${consolePort}`;
  writeFileSync(path.join(dataDirectory, CONSOLE_URL_FILE_NAME), consoleUrl);
}

function createAlreadyRunningError({ dataDirectory }: Config): StartupError {
  const consoleUrl = readFileSync(path.join(dataDirectory, CONSOLE_URL_FILE_NAME), "utf8");
  return new StartupError(`Utebook Office is already running. Open ${consoleUrl}`);
}

/**
 * Keeps other servers out of the data directory, and returns the function that releases it. The
 * lock is an open transaction on an empty SQLite file, so the OS releases it if the process dies.
 */
export function acquireServerLock(config: Config): () => void {
  mkdirSync(config.dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(path.join(config.dataDirectory, LOCK_FILE_NAME), {
    timeout: LOCK_TIMEOUT_MS,
  });
  try {
    connection.exec("PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE");
  } catch (error) {
    connection.close();
    const isLocked = error instanceof Sqlite.SqliteError && error.code === "SQLITE_BUSY";
    throw isLocked ? createAlreadyRunningError(config) : error;
  }
  saveConsoleUrl(config);
  return () => connection.close();
}

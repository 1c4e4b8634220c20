import Sqlite from "better-sqlite3";

import { TaskProcess } from "../processes/taskProcess";
import type { DatabaseTask, DatabaseTaskResult } from "./databaseTask";

const TASK_MODULE_URL = new URL("./databaseTask.ts", import.meta.url);
const TASK_TIMEOUT_MS = 600_000;

// A restore runs three tasks in a row, which share one child.
const taskProcess = new TaskProcess<DatabaseTask, DatabaseTaskResult>(
  TASK_MODULE_URL,
  TASK_TIMEOUT_MS,
);

/** Copies and checks a database in a child process, because both block the thread that runs them. */
export async function runDatabaseTask(task: DatabaseTask, signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  const stopProcess = (): void => taskProcess.stop();
  signal.addEventListener("abort", stopProcess);
  const { errorCode } = await taskProcess.runTask(task).finally(() => {
    signal.removeEventListener("abort", stopProcess);
    signal.throwIfAborted();
  });
  if (errorCode !== null) {
    throw new Sqlite.SqliteError(`${task.databasePath} failed with ${errorCode}`, errorCode);
  }
}

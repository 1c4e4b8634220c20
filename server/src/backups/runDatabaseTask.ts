import Sqlite from "better-sqlite3";

import type { BackupActivity } from "./activity";
import type { DatabaseTask } from "./databaseTask";

/** Copies and checks a database in a child process, because both block the thread that runs them. */
export async function runDatabaseTask(
  { taskProcess, stopSignal }: BackupActivity,
  task: DatabaseTask,
): Promise<void> {
  stopSignal.throwIfAborted();
  const stopProcess = (): void => taskProcess.stop();
  stopSignal.addEventListener("abort", stopProcess);
  const { errorCode } = await taskProcess.runTask(task).finally(() => {
    stopSignal.removeEventListener("abort", stopProcess);
    stopSignal.throwIfAborted();
  });
  if (errorCode !== null) {
    throw new Sqlite.SqliteError(`${task.databasePath} failed with ${errorCode}`, errorCode);
  }
}

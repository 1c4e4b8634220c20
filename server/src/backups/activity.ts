import { Mutex } from "async-mutex";

import { RequestError } from "../http/errors";
import { TaskProcess } from "../processes/taskProcess";
import type { DatabaseTask, DatabaseTaskResult } from "./databaseTask";

type DatabaseProcess = TaskProcess<DatabaseTask, DatabaseTaskResult>;

const TASK_MODULE_URL = new URL("./databaseTask.ts", import.meta.url);
const TASK_TIMEOUT_MS = 600_000;

export function createDatabaseProcess(): DatabaseProcess {
  return new TaskProcess(TASK_MODULE_URL, TASK_TIMEOUT_MS);
}

/** The in-memory state of backups. It includes the last failure, which a full disk could not store. */
export class BackupActivity {
  private readonly stopController = new AbortController();
  /** Held during a backup, a restore and a change of location. */
  readonly mutex = new Mutex();
  readonly stopSignal = this.stopController.signal;
  lastFailure: { failedAt: string; message: string } | null = null;

  constructor(readonly taskProcess: DatabaseProcess) {}

  /** Cancels the running backup or restore, and resolves once it has removed its temporary files. */
  stop(): Promise<void> {
    const message = "Utebook Office was stopped before this finished. Start it and try again.";
    this.stopController.abort(new RequestError(503, { code: "serverStopped", message }));
    return this.mutex.waitForUnlock();
  }
}

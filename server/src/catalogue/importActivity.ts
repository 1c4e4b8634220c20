import { TaskProcess } from "../processes/taskProcess";
import type { PriceFileResult, PriceFileTask } from "./priceFileTask";

const TASK_MODULE_URL = new URL("./priceFileTask.ts", import.meta.url);
const TASK_TIMEOUT_MS = 180_000;

/** The in-memory state of price file imports, shared by their routes and their queue. */
export class ImportActivity {
  /** Previews and imports use one process, so that an import reuses its preview's parsed file. */
  readonly taskProcess = new TaskProcess<PriceFileTask, PriceFileResult>(
    TASK_MODULE_URL,
    TASK_TIMEOUT_MS,
  );
  progress = { importId: "", fraction: 0 };
  isStopped = false;

  getProgress(importId: string): number {
    return this.progress.importId === importId ? this.progress.fraction : 0;
  }

  stop(): void {
    this.isStopped = true;
    this.taskProcess.stop();
  }
}

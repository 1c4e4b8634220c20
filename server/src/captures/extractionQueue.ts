import { Mutex } from "async-mutex";
import { desc, eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import type { StopBackgroundWork } from "../feature";
import { TaskProcess } from "../processes/taskProcess";
import type { ExtractionResult, ExtractionTask } from "./extractionTask";
import { extractCapture, saveExtractionResult } from "./processCapture";
import { type CaptureRow, captures } from "./tables";

const TASK_MODULE_URL = new URL("./extractionTask.ts", import.meta.url);
// Enough for ten photographed pages on a slow computer.
const TASK_TIMEOUT_MS = 180_000;
const FAILURE_MESSAGE = "The office computer couldn’t open this file.";

/** Cards come first, because a worker waits on screen for each. */
function findNextCapture(database: Database): CaptureRow | undefined {
  return database
    .select()
    .from(captures)
    .where(eq(captures.status, "sent"))
    .orderBy(desc(eq(captures.kind, "card")), captures.uploadedAt)
    .get();
}

/** Processes sent captures one at a time, starting with those that an earlier run left. */
export function startExtractionQueue(context: OfficeContext): StopBackgroundWork {
  const { database, events, logger } = context;
  const taskProcess = new TaskProcess<ExtractionTask, ExtractionResult>(
    TASK_MODULE_URL,
    TASK_TIMEOUT_MS,
  );
  const mutex = new Mutex();
  const stopController = new AbortController();
  const { signal } = stopController;

  /** Rejects with the abort reason after a stop, so that a killed task is not taken as a result. */
  function runTask(task: ExtractionTask): Promise<ExtractionResult> {
    signal.throwIfAborted();
    return taskProcess.runTask(task).finally(() => signal.throwIfAborted());
  }

  async function processCapture(capture: CaptureRow): Promise<void> {
    try {
      await saveExtractionResult(
        context,
        capture.id,
        await extractCapture(context, capture, runTask),
      );
    } catch (error) {
      if (!signal.aborted) {
        logger.error(error);
        await saveExtractionResult(context, capture.id, { failureMessage: FAILURE_MESSAGE });
      }
    }
  }

  async function drainQueue(): Promise<void> {
    while (!signal.aborted) {
      const capture = findNextCapture(database);
      if (!capture) {
        return;
      }
      await processCapture(capture);
    }
  }

  function requestDrain(): void {
    mutex.runExclusive(drainQueue).catch((error: unknown) => logger.error(error));
  }

  events.on("captureSent", requestDrain);
  requestDrain();
  return async () => {
    events.off("captureSent", requestDrain);
    stopController.abort();
    taskProcess.stop();
    await mutex.waitForUnlock();
  };
}

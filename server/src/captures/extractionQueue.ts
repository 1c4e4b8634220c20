import { desc, eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import type { StopBackgroundWork } from "../feature";
import { startQueue } from "../processes/startQueue";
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

export function startExtractionQueue(context: OfficeContext): StopBackgroundWork {
  const { database, logger } = context;
  const taskProcess = new TaskProcess<ExtractionTask, ExtractionResult>(
    TASK_MODULE_URL,
    TASK_TIMEOUT_MS,
  );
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

  return startQueue(context, {
    eventName: "captureSent",
    findNextItem: () => findNextCapture(database),
    processItem: processCapture,
    cancelProcessing() {
      stopController.abort();
      taskProcess.stop();
    },
  });
}

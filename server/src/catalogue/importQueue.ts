import { Mutex } from "async-mutex";

import type { OfficeContext } from "../context";
import type { StopBackgroundWork } from "../feature";
import { deletePriceFile, runPriceFileTask, TASK_FAILURE_MESSAGE } from "./importFiles";
import { findQueuedImportId, getImport, publishImport, updateImport } from "./imports";

/** An import that a stop interrupts stays queued. */
async function runImport(context: OfficeContext, id: string): Promise<void> {
  const { database, importActivity } = context;
  const { supplier, mapping } = getImport(database, id);
  const target = { id, supplier, databasePath: database.$client.name };
  const result = await runPriceFileTask(context, id, { mapping, target });
  if (importActivity.isStopped) {
    return;
  }
  if (result.report) {
    publishImport(context, id, result.report);
  } else {
    const errorMessage = result.errorMessage ?? TASK_FAILURE_MESSAGE;
    updateImport(context, id, { status: "failed", errorMessage });
  }
  await deletePriceFile(context, id);
}

/** Runs queued imports one at a time, starting with those that an earlier run left. */
export function startImportQueue(context: OfficeContext): StopBackgroundWork {
  const { database, events, importActivity, logger } = context;
  const mutex = new Mutex();

  async function drainQueue(): Promise<void> {
    while (!importActivity.isStopped) {
      const importId = findQueuedImportId(database);
      if (importId === undefined) {
        return;
      }
      await runImport(context, importId);
    }
  }

  function requestDrain(): void {
    mutex.runExclusive(drainQueue).catch((error: unknown) => logger.error(error));
  }

  events.on("importQueued", requestDrain);
  requestDrain();
  return async () => {
    events.off("importQueued", requestDrain);
    importActivity.stop();
    await mutex.waitForUnlock();
  };
}

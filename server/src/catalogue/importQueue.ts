import type { OfficeContext } from "../context";
import type { StopBackgroundWork } from "../feature";
import { startQueue } from "../processes/startQueue";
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

export function startImportQueue(context: OfficeContext): StopBackgroundWork {
  return startQueue(context, {
    eventName: "importQueued",
    findNextItem: () => findQueuedImportId(context.database),
    processItem: (importId) => runImport(context, importId),
    cancelProcessing: () => context.importActivity.stop(),
  });
}

import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";

import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";

import type { OfficeContext } from "../context";
import type { ReceivedFile } from "../files/receiveUpload";
import { getStoredFilePath, storeFile } from "../files/storedFiles";
import { createFieldError } from "../http/errors";
import { insertImport } from "./imports";
import type { PriceFileResult, PriceFileTask } from "./priceFileTask";
import type { ColumnMapping, PriceFilePreview } from "./schemas";
import { findOrCreateSupplier } from "./store";

export const TASK_FAILURE_MESSAGE =
  "That file couldn’t be processed. Check that this computer has free disk space, or try it as CSV.";

function getFileName(importId: string): string {
  return `price-file-${importId}`;
}

/** Runs `task` on the import's file. Returns an empty result if the process crashed or timed out. */
export async function runPriceFileTask(
  { config, importActivity, logger }: OfficeContext,
  importId: string,
  task: Omit<PriceFileTask, "filePath">,
): Promise<PriceFileResult> {
  const filePath = getStoredFilePath(config, getFileName(importId));
  try {
    return await importActivity.taskProcess.runTask({ ...task, filePath }, (fraction) => {
      importActivity.progress = { importId, fraction };
    });
  } catch (error) {
    if (!importActivity.isStopped) {
      logger.error(error);
    }
    return {};
  }
}

export async function previewPriceFile(
  context: OfficeContext,
  importId: string,
  mapping: ColumnMapping | null,
): Promise<PriceFilePreview> {
  const { preview, errorMessage } = await runPriceFileTask(context, importId, { mapping });
  if (!preview) {
    throw createFieldError("file", errorMessage ?? TASK_FAILURE_MESSAGE);
  }
  return preview;
}

export function deletePriceFile({ config }: OfficeContext, importId: string): Promise<void> {
  return rm(getStoredFilePath(config, getFileName(importId)), { force: true });
}

/** Keeps an uploaded file and returns the id of its import. An unreadable file is refused. */
export async function addPriceFile(
  context: OfficeContext,
  supplierName: string,
  file: ReceivedFile,
): Promise<string> {
  const id = randomUUID();
  await storeFile(context.config, file.temporaryPath, getFileName(id));
  try {
    await previewPriceFile(context, id, null);
  } catch (error) {
    await deletePriceFile(context, id);
    throw error;
  }
  insertImport(context, {
    id,
    supplierId: findOrCreateSupplier(context.database, supplierName).id,
    fileName: file.fileName.slice(0, MAX_DESCRIPTION_LENGTH),
  });
  return id;
}

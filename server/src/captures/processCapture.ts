import { writeFile } from "node:fs/promises";
import path from "node:path";

import { createDraftBill } from "../bills/createDraftBill";
import type { OfficeContext } from "../context";
import { getStoredFilePath, storeFile } from "../files/storedFiles";
import { listOpenInvoiceableJobs } from "../jobs/store";
import { TaskError } from "../processes/taskProcess";
import { getSettings } from "../settings/service";
import type { ExtractionResult, ExtractionTask } from "./extractionTask";
import { deletePageFiles, getPageFileName, getUploadFileName } from "./files";
import { findCapture, updateCapture } from "./store";
import type { CaptureRow } from "./tables";

type RunTask = (task: ExtractionTask) => Promise<ExtractionResult>;

function getUploadPath({ config }: OfficeContext, capture: CaptureRow, fileIndex = 0): string {
  return getStoredFilePath(config, getUploadFileName(capture, fileIndex));
}

function createReadTask(context: OfficeContext, capture: CaptureRow): ExtractionTask {
  if (capture.kind === "card") {
    return { type: "readCard", filePath: getUploadPath(context, capture) };
  }
  const { businessName, abn } = getSettings(context.database);
  return {
    type: "readDocket",
    filePaths: Array.from({ length: capture.fileCount }, (_, fileIndex) =>
      getUploadPath(context, capture, fileIndex),
    ),
    options: {
      jobNumbers: listOpenInvoiceableJobs(context.database).map((job) => job.number),
      ownBusiness: { name: businessName, abn: abn || null },
    },
  };
}

/** Renders a PDF's pages, then reads the fields. A read that crashes or times out yields no fields. */
export async function extractCapture(
  context: OfficeContext,
  capture: CaptureRow,
  runTask: RunTask,
): Promise<ExtractionResult> {
  const renderResult =
    capture.mime === "application/pdf"
      ? await runTask({ type: "renderPdf", filePath: getUploadPath(context, capture) })
      : {};
  if (renderResult.failureMessage !== undefined) {
    return renderResult;
  }
  try {
    return { ...renderResult, ...(await runTask(createReadTask(context, capture))) };
  } catch (error) {
    if (!(error instanceof TaskError)) {
      throw error;
    }
    context.logger.warn(error, `Extraction of capture ${capture.id} did not finish`);
    return renderResult;
  }
}

async function storePages(
  { config, database }: OfficeContext,
  captureId: string,
  pages: Buffer[],
): Promise<void> {
  const temporaryPath = path.join(config.dataDirectory, "page.tmp");
  for (const [pageIndex, jpeg] of pages.entries()) {
    await writeFile(temporaryPath, jpeg, { flush: true });
    await storeFile(config, temporaryPath, getPageFileName(captureId, pageIndex));
  }
  // The worker can discard the capture at any time, including during these writes.
  if (findCapture(database, captureId)) {
    updateCapture(database, captureId, { pageCount: pages.length });
  } else {
    await deletePageFiles(config, captureId, pages.length);
  }
}

/** Stores `result`, which takes the capture off the queue, unless the worker has discarded it. */
export async function saveExtractionResult(
  context: OfficeContext,
  captureId: string,
  { pages, card, docket, failureMessage }: ExtractionResult,
): Promise<void> {
  const { database } = context;
  if (pages) {
    await storePages(context, captureId, pages);
  }
  const capture = findCapture(database, captureId);
  if (failureMessage !== undefined) {
    updateCapture(database, captureId, { status: "failed", error: failureMessage });
  } else if (capture?.kind === "docket") {
    createDraftBill(context, capture, docket);
  } else if (capture?.kind === "card") {
    updateCapture(database, captureId, {
      status: "processed",
      card: {
        name: card?.name ?? "",
        company: card?.company ?? "",
        role: card?.role ?? "",
        phones: card?.phones ?? [],
        email: card?.email ?? "",
      },
    });
  }
}

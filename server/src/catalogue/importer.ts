import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";

import { MAX_DESCRIPTION_LENGTH } from "@utebook/domain/limits";
import { Mutex } from "async-mutex";

import type { OfficeContext } from "../context";
import type { ReceivedFile } from "../files/receiveUpload";
import { getStoredFilePath, storeFile } from "../files/storedFiles";
import { createFieldError } from "../http/errors";
import { TaskProcess } from "../processes/taskProcess";
import {
  deleteImport,
  findQueuedImportId,
  getImport,
  insertImport,
  publishImport,
  updateImport,
} from "./imports";
import type { PriceFileResult, PriceFileTask } from "./priceFileTask";
import type { ColumnMapping, PriceFilePreview } from "./schemas";
import { findOrCreateSupplier } from "./store";

const TASK_MODULE_URL = new URL("./priceFileTask.ts", import.meta.url);
const TASK_TIMEOUT_MS = 180_000;
const TASK_FAILURE_MESSAGE =
  "That file couldn’t be processed. Check that this computer has free disk space, or try it as CSV.";

function getFileName(importId: string): string {
  return `price-file-${importId}`;
}

/** Previews price files and works through the queued imports, in a child process. */
export class PriceFileImporter {
  private readonly taskProcess = new TaskProcess<PriceFileTask, PriceFileResult>(
    TASK_MODULE_URL,
    TASK_TIMEOUT_MS,
  );
  private readonly queueMutex = new Mutex();
  private progress = { importId: "", fraction: 0 };
  private isStopped = false;

  constructor(private readonly context: OfficeContext) {}

  /** Keeps an uploaded file and returns the id of its import. An unreadable file is refused. */
  async addFile(supplierName: string, file: ReceivedFile): Promise<string> {
    const id = randomUUID();
    await storeFile(this.context.config, file.temporaryPath, getFileName(id));
    try {
      await this.previewFile(id, null);
    } catch (error) {
      await this.discardFile(id);
      throw error;
    }
    insertImport(this.context, {
      id,
      supplierId: findOrCreateSupplier(this.context.database, supplierName).id,
      fileName: file.fileName.slice(0, MAX_DESCRIPTION_LENGTH),
    });
    return id;
  }

  async previewFile(importId: string, mapping: ColumnMapping | null): Promise<PriceFilePreview> {
    const { preview, errorMessage } = await this.runTask(importId, { mapping });
    if (!preview) {
      throw createFieldError("file", errorMessage ?? TASK_FAILURE_MESSAGE);
    }
    return preview;
  }

  async discardFile(importId: string): Promise<void> {
    deleteImport(this.context.database, importId);
    await rm(this.getFilePath(importId), { force: true });
  }

  /** Starts on the queued imports, including any that a restart interrupted. */
  processQueue(): void {
    this.queueMutex
      .runExclusive(() => this.runQueuedImports())
      .catch((error: unknown) => this.context.logger.error(error));
  }

  getProgress(importId: string): number {
    return this.progress.importId === importId ? this.progress.fraction : 0;
  }

  /** A running import stays queued. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.taskProcess.stop();
    await this.queueMutex.waitForUnlock();
  }

  private async runQueuedImports(): Promise<void> {
    while (!this.isStopped) {
      const importId = findQueuedImportId(this.context.database);
      if (importId === undefined) {
        return;
      }
      await this.runImport(importId);
    }
  }

  private async runImport(id: string): Promise<void> {
    const { database } = this.context;
    const { supplier, mapping } = getImport(database, id);
    const target = { id, supplier, databasePath: database.$client.name };
    const result = await this.runTask(id, { mapping, target });
    if (this.isStopped) {
      return;
    }
    if (result.report) {
      publishImport(this.context, id, result.report);
    } else {
      const errorMessage = result.errorMessage ?? TASK_FAILURE_MESSAGE;
      updateImport(this.context, id, { status: "failed", errorMessage });
    }
    await rm(this.getFilePath(id), { force: true });
  }

  /** Returns an empty result when the process crashed or timed out. */
  private async runTask(
    importId: string,
    task: Omit<PriceFileTask, "filePath">,
  ): Promise<PriceFileResult> {
    const filePath = this.getFilePath(importId);
    try {
      return await this.taskProcess.runTask({ ...task, filePath }, (fraction) => {
        this.progress = { importId, fraction };
      });
    } catch (error) {
      if (!this.isStopped) {
        this.context.logger.error(error);
      }
      return {};
    }
  }

  private getFilePath(importId: string): string {
    return getStoredFilePath(this.context.config, getFileName(importId));
  }
}

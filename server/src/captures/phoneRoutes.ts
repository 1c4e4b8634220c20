import { MAX_DOCKET_PAGE_COUNT, MAX_PDF_BYTES } from "@utebook/domain/limits";
import type { FastifyRequest } from "fastify";

import type { OfficeContext } from "../context";
import { type ReceivedFile, receiveUpload } from "../files/receiveUpload";
import { requireJpeg } from "../files/requireJpeg";
import { requirePdf } from "../files/requirePdf";
import { storeFile } from "../files/storedFiles";
import type { OfficeApp } from "../http/configureApp";
import { createFieldError, requireRow } from "../http/errors";
import { idParamsSchema } from "../http/schemas";
import { getAuthenticatedPhone } from "../phones/authentication";
import { toCapture } from "./entity";
import { getUploadFileName } from "./files";
import { captureSchema } from "./schemas";
import { enqueueCapture, findCapture } from "./store";
import type { CaptureRow } from "./tables";

const UPLOAD_LIMITS = { maxFileCount: MAX_DOCKET_PAGE_COUNT, maxFileBytes: MAX_PDF_BYTES };

async function storeCaptureFiles(
  context: OfficeContext,
  capture: CaptureRow,
  files: ReceivedFile[],
): Promise<void> {
  if (files.length !== capture.fileCount) {
    throw createFieldError(
      "file",
      `The office received ${files.length} of ${capture.fileCount} files.`,
    );
  }
  const isPdf = capture.mime === "application/pdf";
  for (const file of files) {
    await (isPdf ? requirePdf(file) : requireJpeg(file));
  }
  for (const [fileIndex, file] of files.entries()) {
    await storeFile(context.config, file.temporaryPath, getUploadFileName(capture, fileIndex));
  }
  // A concurrent upload of the same capture may have finished during the awaits.
  if (findCapture(context.database, capture.id)?.status === "queued") {
    enqueueCapture(context, capture.id, {
      uploadedAt: context.getCurrentTime(),
      pageCount: isPdf ? 0 : files.length,
    });
  }
}

export function registerCapturePhoneRoutes(app: OfficeApp, context: OfficeContext): void {
  const { config, database } = context;

  function getOwnCapture(request: FastifyRequest, captureId: string): CaptureRow {
    const capture = findCapture(database, captureId);
    const isOwnCapture = capture?.workerId === getAuthenticatedPhone(request).workerId;
    return requireRow(isOwnCapture ? capture : undefined, "capture");
  }

  app.post(
    "/captures",
    {
      schema: {
        description:
          "Takes multipart: the `id` of a capture record that has already synced, and each `file` in order. It answers once the files are durable. A repeated upload has no effect.",
        response: { 200: captureSchema },
      },
    },
    (request) =>
      receiveUpload(config, request, UPLOAD_LIMITS, async ({ fields, files }) => {
        const capture = getOwnCapture(request, String(fields.id));
        if (capture.status === "queued") {
          await storeCaptureFiles(context, capture, files);
        }
        return toCapture(database, getOwnCapture(request, capture.id));
      }),
  );

  app.get(
    "/captures/:id",
    { schema: { params: idParamsSchema, response: { 200: captureSchema } } },
    (request) => toCapture(database, getOwnCapture(request, request.params.id)),
  );
}

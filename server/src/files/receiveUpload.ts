import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, rm } from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";

import type { FastifyRequest } from "fastify";

import type { Config } from "../config";
import { RequestError } from "../http/errors";

export interface ReceivedFile {
  temporaryPath: string;
  /** Untrusted: it need not match the content's type. */
  fileName: string;
  byteCount: number;
}

interface ReceivedUpload {
  fields: Record<string, unknown>;
  files: ReceivedFile[];
}

interface UploadLimits {
  maxFileCount: number;
  maxFileBytes: number;
}

// Fields are held in memory, and the parser allows a request 1,000 of them.
const MAX_FIELD_BYTES = 1_024;

function getUploadDirectory(config: Config): string {
  return path.join(config.dataDirectory, "uploads");
}

/** Deletes the temporary files of uploads that an earlier process did not finish. */
export function deleteUnfinishedUploads(config: Config): Promise<void> {
  return rm(getUploadDirectory(config), { recursive: true, force: true });
}

async function saveParts(
  request: FastifyRequest,
  directory: string,
  limits: UploadLimits,
): Promise<ReceivedUpload> {
  const upload: ReceivedUpload = { fields: {}, files: [] };
  let limitMessage: string | null = null;
  const partLimits = { fileSize: limits.maxFileBytes, fieldSize: MAX_FIELD_BYTES };
  // A phone sees a refusal only if its whole request was read, so a limit does not end the loop.
  for await (const part of request.parts({ limits: partLimits })) {
    if (part.type === "field") {
      upload.fields[part.fieldname] = part.value;
      if (part.valueTruncated) {
        limitMessage = `That field is over the limit of ${MAX_FIELD_BYTES / 1024} KB.`;
      }
    } else if (upload.files.length >= limits.maxFileCount) {
      limitMessage = `That is over the limit of ${limits.maxFileCount} files.`;
      part.file.resume();
    } else {
      const temporaryPath = path.join(directory, String(upload.files.length));
      await pipeline(part.file, createWriteStream(temporaryPath, { flush: true }));
      upload.files.push({ temporaryPath, fileName: part.filename, byteCount: part.file.bytesRead });
      if (part.file.truncated) {
        limitMessage = `That file is over the limit of ${limits.maxFileBytes / 1024 ** 2} MB.`;
      }
    }
  }
  if (limitMessage !== null) {
    throw new RequestError(413, { code: "uploadTooLarge", message: limitMessage });
  }
  return upload;
}

/** Streams a multipart request to disk. Files that `handleUpload` does not store are deleted. */
export async function receiveUpload<TResult>(
  config: Config,
  request: FastifyRequest,
  limits: UploadLimits,
  handleUpload: (upload: ReceivedUpload) => Promise<TResult>,
): Promise<TResult> {
  const directory = path.join(getUploadDirectory(config), randomUUID());
  await mkdir(directory, { recursive: true });
  try {
    return await handleUpload(await saveParts(request, directory, limits));
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

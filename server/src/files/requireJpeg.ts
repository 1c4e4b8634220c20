import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from "@utebook/domain/limits";
import sharp from "sharp";

import { RequestError } from "../http/errors";
import type { ReceivedFile } from "./receiveUpload";

function createImageError(statusCode: number, message: string): RequestError {
  return new RequestError(statusCode, { code: "invalidImage", message });
}

/** Refuses a file unless its content is a JPEG within the limits. Only its header is decoded. */
export async function requireJpeg({ temporaryPath, byteCount }: ReceivedFile): Promise<void> {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw createImageError(
      413,
      `That photo is over the limit of ${MAX_IMAGE_BYTES / 1024 ** 2} MB.`,
    );
  }
  const notJpegError = createImageError(415, "That file isn’t a JPEG photo.");
  const { format, width, height } = await sharp(temporaryPath, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(notJpegError));
  if (format !== "jpeg") {
    throw notJpegError;
  }
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw createImageError(
      413,
      `That photo is over the limit of ${MAX_IMAGE_PIXEL_COUNT / 1e6} megapixels.`,
    );
  }
}

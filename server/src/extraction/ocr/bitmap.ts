import { MAX_IMAGE_PIXEL_COUNT } from "@utebook/domain/limits";
import sharp, { type Sharp } from "sharp";

import { UnreadableFileError } from "../outcome";

export const CHANNEL_COUNT = 3;

const MAX_EDGE_PIXELS = 2_400;

/** Interleaved 8-bit red, green and blue. */
export interface Bitmap {
  pixels: Uint8Array;
  width: number;
  height: number;
}

async function toBitmap(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function toSharp({ pixels, width, height }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } });
}

/** Shrinks a large image while decoding it, so that memory does not depend on its dimensions. */
export async function decodeImage(bytes: Buffer): Promise<Bitmap> {
  try {
    return await toBitmap(
      sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: MAX_IMAGE_PIXEL_COUNT })
        .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, { fit: "inside", withoutEnlargement: true })
        .flatten({ background: "white" })
        .toColourspace("srgb"),
    );
  } catch (error) {
    throw new UnreadableFileError("damagedImage", error);
  }
}

export function resizeBitmap(bitmap: Bitmap, width: number, height: number): Promise<Bitmap> {
  return toBitmap(toSharp(bitmap).resize(width, height, { fit: "fill" }));
}

/** Rotates clockwise by `angle` radians. */
export function rotateBitmap(bitmap: Bitmap, angle: number): Promise<Bitmap> {
  return toBitmap(toSharp(bitmap).rotate((angle * 180) / Math.PI, { background: "white" }));
}

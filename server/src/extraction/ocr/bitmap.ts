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

/** A rectangle rotated clockwise about its centre by `angle` radians. */
export interface Box {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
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

/** Resamples `box` bilinearly into a level bitmap of the given size. */
export function cropBitmap(source: Bitmap, box: Box, width: number, height: number): Bitmap {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  const cosine = Math.cos(box.angle);
  const sine = Math.sin(box.angle);

  function getSample(x: number, y: number, channel: number): number {
    const column = Math.min(Math.max(x, 0), source.width - 1);
    const row = Math.min(Math.max(y, 0), source.height - 1);
    return source.pixels[(row * source.width + column) * CHANNEL_COUNT + channel] ?? 0;
  }

  for (let row = 0; row < height; row++) {
    const offsetY = ((row + 0.5) / height - 0.5) * box.height;
    for (let column = 0; column < width; column++) {
      const offsetX = ((column + 0.5) / width - 0.5) * box.width;
      const sourceX = box.centerX + offsetX * cosine - offsetY * sine - 0.5;
      const sourceY = box.centerY + offsetX * sine + offsetY * cosine - 0.5;
      const x = Math.floor(sourceX);
      const y = Math.floor(sourceY);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[(row * width + column) * CHANNEL_COUNT + channel] = interpolateLinearly(
          interpolateLinearly(getSample(x, y, channel), getSample(x + 1, y, channel), sourceX - x),
          interpolateLinearly(
            getSample(x, y + 1, channel),
            getSample(x + 1, y + 1, channel),
            sourceX - x,
          ),
          sourceY - y,
        );
      }
    }
  }
  return { pixels, width, height };
}

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

import { type Bitmap, CHANNEL_COUNT } from "./bitmap";
import type { Box } from "./box";

function interpolateLinearly(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Resamples `box` bilinearly into an upright bitmap of the given size. */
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

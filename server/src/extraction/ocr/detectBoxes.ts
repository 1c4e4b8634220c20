import { type Bitmap, resizeBitmap } from "./bitmap";
import { type Box, getAspectRatio, getMeanAngle } from "./box";
import { runModel } from "./models";
import { findRegions, getBoundingBox, getPrincipalAngle } from "./regions";

const MAX_INPUT_EDGE_PIXELS = 960;
// An A4 page at that length. Inference time is proportional to the area.
const MAX_INPUT_PIXEL_COUNT = 650_000;
const INPUT_STRIDE_PIXELS = 32;
const UNCLIP_RATIO = 1.6;
// The principal axis of a shorter region does not indicate the direction of its text.
const MIN_LINE_ASPECT_RATIO = 4;
const MAX_LINE_DEVIATION_RADIANS = 0.25;

/** Weights `lines` by proximity to `box`, since perspective and curl vary the angle over a page. */
function getLocalAngle(box: Box, lines: readonly Box[]): number {
  return getMeanAngle(lines, (line) => {
    const distance = Math.hypot((line.centerX - box.centerX) / 4, line.centerY - box.centerY);
    return line.width ** 3 / (distance + 2 * box.height) ** 2;
  });
}

/** The model marks the core of a line, so its box is grown to cover whole characters. */
function unclipBox(box: Box): Box {
  const margin = (UNCLIP_RATIO * box.width * box.height) / (2 * (box.width + box.height));
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

/** Finds each run of text in `bitmap`. */
export async function detectBoxes(bitmap: Bitmap): Promise<Box[]> {
  const pixelSize = Math.max(
    Math.max(bitmap.width, bitmap.height) / MAX_INPUT_EDGE_PIXELS,
    Math.sqrt((bitmap.width * bitmap.height) / MAX_INPUT_PIXEL_COUNT),
  );
  const toInputLength = (length: number): number =>
    Math.max(1, Math.round(length / pixelSize / INPUT_STRIDE_PIXELS)) * INPUT_STRIDE_PIXELS;
  const input = await resizeBitmap(
    bitmap,
    toInputLength(bitmap.width),
    toInputLength(bitmap.height),
  );

  const regions = findRegions(await runModel("detection", input), input.width).map((region) => {
    const points = region.map(({ x, y }) => ({
      x: (x * bitmap.width) / input.width,
      y: (y * bitmap.height) / input.height,
    }));
    return { points, box: getBoundingBox(points, getPrincipalAngle(points)) };
  });

  const lines = regions
    .map(({ box }) => box)
    .filter((box) => getAspectRatio(box) >= MIN_LINE_ASPECT_RATIO);
  const pageAngle = getMeanAngle(lines);
  const parallelLines = lines.filter(
    (line) => Math.abs(Math.sin(line.angle - pageAngle)) < MAX_LINE_DEVIATION_RADIANS,
  );
  return regions.map(({ points, box }) =>
    unclipBox(getBoundingBox(points, getLocalAngle(box, parallelLines))),
  );
}

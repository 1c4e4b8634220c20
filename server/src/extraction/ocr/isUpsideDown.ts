import type { Bitmap } from "./bitmap";
import { type Box, invertBox } from "./box";
import { measureLine } from "./measureLine";
import { countCertainCharacters } from "./recognition";
import { recognizeLine, type Resolution } from "./recognizeLine";

const MAX_SAMPLE_COUNT = 6;
const SAMPLE_ASPECT_RATIO = 6;
const SAMPLE_RESOLUTION: Resolution = { heightPixels: 32, timeStepsPerCharacter: 2.5 };
const DECISIVE_CHARACTER_MARGIN = 8;

/** Reads the middle of the first `boxes` at 0° and 180°, until one is clearly more legible. */
export async function isUpsideDown(bitmap: Bitmap, boxes: readonly Box[]): Promise<boolean> {
  let uprightMargin = 0;
  for (const box of boxes.slice(0, MAX_SAMPLE_COUNT)) {
    const width = Math.min(box.width, SAMPLE_ASPECT_RATIO * box.height);
    const sample = measureLine(bitmap, { ...box, width });
    const [upright, inverted] = await Promise.all([
      recognizeLine(bitmap, sample, SAMPLE_RESOLUTION),
      recognizeLine(bitmap, { ...sample, box: invertBox(sample.box) }, SAMPLE_RESOLUTION),
    ]);
    uprightMargin += countCertainCharacters(upright) - countCertainCharacters(inverted);
    if (Math.abs(uprightMargin) >= DECISIVE_CHARACTER_MARGIN) {
      break;
    }
  }
  return uprightMargin < 0;
}

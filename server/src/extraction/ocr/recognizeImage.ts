import { sumBy } from "@utebook/domain/arithmetic";

import { groupIntoRows, type TextFragment, type TextRow } from "../textRows";
import { type Bitmap, decodeImage, rotateBitmap } from "./bitmap";
import { type Box, getMeanAngle, invertBox } from "./box";
import { detectBoxes } from "./detectBoxes";
import { isUpsideDown } from "./isUpsideDown";
import type { RecognizedLine } from "./recognition";
import { recognizeBoxes } from "./recognizeBoxes";
import { selectFieldBoxes } from "./selectFieldBoxes";

// Beyond this angle the detection model merges adjacent lines.
const MAX_SKEW_RADIANS = 0.3;

/** Detects text, rotating `bitmap` so that its lines are near horizontal. It may be upside down. */
async function detectDeskewedBoxes(bitmap: Bitmap): Promise<{ bitmap: Bitmap; boxes: Box[] }> {
  const boxes = await detectBoxes(bitmap);
  const angle = getMeanAngle(boxes);
  if (Math.abs(angle) <= MAX_SKEW_RADIANS) {
    return { bitmap, boxes };
  }
  const rotatedBitmap = await rotateBitmap(bitmap, -angle);
  return { bitmap: rotatedBitmap, boxes: await detectBoxes(rotatedBitmap) };
}

/** Converts the positions of `lines` to those on an upright page. */
function toFragments(lines: readonly RecognizedLine[], isInverted: boolean): TextFragment[] {
  const direction = isInverted ? -1 : 1;
  const pageAngle = getMeanAngle(lines.map(({ box }) => box));
  const pageCenterX = sumBy(lines, ({ box }) => box.centerX) / lines.length;
  return lines.map(({ box, text, probabilities }) => {
    const centerX =
      direction * (box.centerX * Math.cos(pageAngle) + box.centerY * Math.sin(pageAngle));
    return {
      text,
      left: centerX - box.width / 2,
      right: centerX + box.width / 2,
      // The boxes of one row cross the middle of the page at the same height.
      centerY: direction * (box.centerY + (pageCenterX - box.centerX) * Math.tan(box.angle)),
      height: box.height,
      confidence: Math.min(...probabilities),
    };
  });
}

/** Reads the text of a photo at any rotation. */
export async function recognizeImage(bytes: Buffer): Promise<TextRow[]> {
  const { bitmap, boxes } = await detectDeskewedBoxes(await decodeImage(bytes));
  const fieldBoxes = selectFieldBoxes(boxes);
  const isInverted = await isUpsideDown(bitmap, fieldBoxes);
  const lines = await recognizeBoxes(bitmap, isInverted ? fieldBoxes.map(invertBox) : fieldBoxes);
  return groupIntoRows(toFragments(lines, isInverted));
}

import { sumBy } from "@utebook/domain/arithmetic";

import { groupIntoRows, type TextFragment, type TextRow } from "../textRows";
import { type Bitmap, type Box, decodeImage, rotateBitmap } from "./bitmap";
import { detectBoxes, getMeanAngle } from "./detectBoxes";
import { getLegibility, getMeanProbability, type Recognition, recognizeBox } from "./recognizeBox";

// Beyond this tilt the detection model merges adjacent lines.
const MAX_TILT_RADIANS = 0.3;
const MAX_BOX_COUNT = 400;
const MIN_MEAN_PROBABILITY = 0.5;

const MAX_CHARACTERS_PER_HEIGHT = 3.8;
const RETRY_MEAN_PROBABILITY = 0.92;
const MIN_RETRY_ASPECT_RATIO = 2;
const RETRY_HEIGHT_RATIO = 0.75;

const ORIENTATION_SAMPLE_COUNT = 6;
const ORIENTATION_SAMPLE_ASPECT_RATIO = 6;
const DECISIVE_LEGIBILITY_MARGIN = 10;

interface Page {
  bitmap: Bitmap;
  boxes: Box[];
}

/** Detects text, rotating the bitmap until its lines are near horizontal. It may be upside down. */
async function detectLevelPage(bitmap: Bitmap): Promise<Page> {
  const boxes = await detectBoxes(bitmap);
  const angle = getMeanAngle(boxes);
  if (Math.abs(angle) <= MAX_TILT_RADIANS) {
    return { bitmap, boxes };
  }
  const rotatedBitmap = await rotateBitmap(bitmap, -angle);
  return { bitmap: rotatedBitmap, boxes: await detectBoxes(rotatedBitmap) };
}

function invertBox(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI };
}

/** The model drops characters from small print in a loose box, so a poor line is cropped tighter. */
async function recognizeWithRetry(bitmap: Bitmap, box: Box): Promise<Recognition> {
  const recognition = await recognizeBox(bitmap, box);
  const aspectRatio = box.width / box.height;
  const isCrowded = recognition.text.length / aspectRatio > MAX_CHARACTERS_PER_HEIGHT;
  const isUncertain = getMeanProbability(recognition) < RETRY_MEAN_PROBABILITY;
  if (aspectRatio < MIN_RETRY_ASPECT_RATIO || !(isCrowded || isUncertain)) {
    return recognition;
  }
  const retry = await recognizeBox(bitmap, { ...box, height: RETRY_HEIGHT_RATIO * box.height });
  return getLegibility(retry) > getLegibility(recognition) ? retry : recognition;
}

/** Reads the middle of the widest boxes both ways up, until one way is clearly more legible. */
async function isUpsideDown({ bitmap, boxes }: Page): Promise<boolean> {
  let uprightMargin = 0;
  for (const box of boxes
    .toSorted((a, b) => b.width - a.width)
    .slice(0, ORIENTATION_SAMPLE_COUNT)) {
    const sample = {
      ...box,
      width: Math.min(box.width, ORIENTATION_SAMPLE_ASPECT_RATIO * box.height),
    };
    uprightMargin += getLegibility(await recognizeBox(bitmap, sample));
    uprightMargin -= getLegibility(await recognizeBox(bitmap, invertBox(sample)));
    if (Math.abs(uprightMargin) >= DECISIVE_LEGIBILITY_MARGIN) {
      break;
    }
  }
  return uprightMargin < 0;
}

/** Reads the text of a photo at any rotation. */
export async function recognizeImage(bytes: Buffer): Promise<TextRow[]> {
  const page = await detectLevelPage(await decodeImage(bytes));
  const isInverted = await isUpsideDown(page);
  const direction = isInverted ? -1 : 1;
  const pageAngle = getMeanAngle(page.boxes);
  const pageCenterX = sumBy(page.boxes, (box) => box.centerX) / page.boxes.length;

  const fragments: TextFragment[] = [];
  for (const box of page.boxes.toSorted((a, b) => b.width - a.width).slice(0, MAX_BOX_COUNT)) {
    const recognition = await recognizeWithRetry(page.bitmap, isInverted ? invertBox(box) : box);
    if (getMeanProbability(recognition) > MIN_MEAN_PROBABILITY) {
      const centerX =
        direction * (box.centerX * Math.cos(pageAngle) + box.centerY * Math.sin(pageAngle));
      fragments.push({
        text: recognition.text,
        left: centerX - box.width / 2,
        right: centerX + box.width / 2,
        // The boxes of one row cross the middle of the page at the same height.
        centerY: direction * (box.centerY + (pageCenterX - box.centerX) * Math.tan(box.angle)),
        height: box.height,
        confidence: Math.min(...recognition.probabilities),
      });
    }
  }
  return groupIntoRows(fragments);
}

import { sumBy } from "@utebook/domain/arithmetic";

import { type Bitmap, CHANNEL_COUNT } from "./bitmap";
import { type Box, getAspectRatio } from "./box";
import { cropBitmap } from "./cropBitmap";

const SAMPLE_ROW_COUNT = 24;
const CENTRAL_ROW_INDEXES = [8, 10, 13, 15];
const GREEN_CHANNEL = 1;

// A fraction of the range of the rows' gradients.
const MIN_TEXT_GRADIENT = 0.2;
const TEXT_TO_BOX_HEIGHT_RATIO = 0.66;
// Lowercase text with few ascenders would otherwise be cropped to its x-height.
const MIN_HEIGHT_SCALE = 0.7;

const CHARACTERS_PER_BOX_HEIGHT = 1.9;
const CHARACTERS_PER_STROKE = 0.8;

export interface MeasuredLine {
  /** Fitted to the height of the text, since detection leaves wide margins around small print. */
  box: Box;
  estimatedCharacterCount: number;
}

/** Returns the brightness of the pixels in `box`, row by row. */
function sampleRows(bitmap: Bitmap, box: Box): Uint8Array[] {
  const width = Math.ceil(SAMPLE_ROW_COUNT * getAspectRatio(box));
  const { pixels } = cropBitmap(bitmap, box, width, SAMPLE_ROW_COUNT);
  return Array.from({ length: SAMPLE_ROW_COUNT }, (_, y) =>
    new Uint8Array(width).map(
      (_, x) => pixels[(y * width + x) * CHANNEL_COUNT + GREEN_CHANNEL] ?? 0,
    ),
  );
}

/** Sums the absolute horizontal gradient, which shadows and ruled lines barely affect. */
function sumGradient(row: Uint8Array): number {
  return row.reduce((sum, value, x) => sum + Math.abs(value - (row[x - 1] ?? value)), 0);
}

function getHeightScale(rows: readonly Uint8Array[]): number {
  const gradients = rows.map(sumGradient);
  const minimum = Math.min(...gradients);
  const threshold = minimum + MIN_TEXT_GRADIENT * (Math.max(...gradients) - minimum);
  const textRowCount = gradients.filter((gradient) => gradient > threshold).length;
  const scale = textRowCount / rows.length / TEXT_TO_BOX_HEIGHT_RATIO;
  return Math.min(Math.max(scale, MIN_HEIGHT_SCALE), 1);
}

/** Each stroke crosses the mean brightness of `row` twice. */
function countStrokes(row: Uint8Array): number {
  const mean = row.reduce((sum, value) => sum + value, 0) / row.length;
  return row.filter((value, x) => (value - mean) * ((row[x - 1] ?? value) - mean) < 0).length / 2;
}

/** Takes the higher of two estimates: width undercounts a narrow font, and strokes a blurred one. */
export function measureLine(bitmap: Bitmap, detectedBox: Box): MeasuredLine {
  const rows = sampleRows(bitmap, detectedBox);
  const box = { ...detectedBox, height: detectedBox.height * getHeightScale(rows) };
  const centralRows = rows.filter((_, rowIndex) => CENTRAL_ROW_INDEXES.includes(rowIndex));
  const strokeCount = sumBy(centralRows, countStrokes) / centralRows.length;
  return {
    box,
    estimatedCharacterCount: Math.max(
      CHARACTERS_PER_BOX_HEIGHT * getAspectRatio(box),
      CHARACTERS_PER_STROKE * strokeCount,
    ),
  };
}

export function estimateCharacterCount(lines: readonly MeasuredLine[]): number {
  return sumBy(lines, (line) => line.estimatedCharacterCount);
}

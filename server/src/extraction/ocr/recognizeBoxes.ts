import type { Bitmap } from "./bitmap";
import type { Box } from "./box";
import { estimateCharacterCount, type MeasuredLine, measureLine } from "./measureLine";
import { countCertainCharacters, getMeanProbability, type RecognizedLine } from "./recognition";
import { recognizeLine, type Resolution } from "./recognizeLine";
import { selectRetryLines } from "./selectRetryLines";

const MIN_MEAN_PROBABILITY = 0.5;

const TARGET_PAGE_TIME_STEP_COUNT = 1_350;
const MIN_TIME_STEPS_PER_CHARACTER = 2;
const MAX_TIME_STEPS_PER_CHARACTER = 2.6;

const RETRY_RESOLUTION: Resolution = {
  heightPixels: 48,
  timeStepsPerCharacter: MAX_TIME_STEPS_PER_CHARACTER,
};
const RETRY_HEIGHT_SCALE = 0.85;

/** Lowers the resolution for a page with more text, so that it takes little longer to read. */
function selectResolution(lines: readonly MeasuredLine[]): Resolution {
  const timeStepsPerCharacter = Math.min(
    Math.max(
      TARGET_PAGE_TIME_STEP_COUNT / estimateCharacterCount(lines),
      MIN_TIME_STEPS_PER_CHARACTER,
    ),
    MAX_TIME_STEPS_PER_CHARACTER,
  );
  return { heightPixels: 32, timeStepsPerCharacter };
}

/** Reads `line` again from a tighter crop at high resolution, and returns the better result. */
async function retryLine(bitmap: Bitmap, line: RecognizedLine): Promise<RecognizedLine> {
  const box = { ...line.box, height: RETRY_HEIGHT_SCALE * line.box.height };
  const retry = await recognizeLine(bitmap, { ...line, box }, RETRY_RESOLUTION);
  return countCertainCharacters(retry) > countCertainCharacters(line)
    ? { ...line, ...retry }
    : line;
}

/** Reads `boxes` concurrently, and omits those without legible text. */
export async function recognizeBoxes(
  bitmap: Bitmap,
  boxes: readonly Box[],
): Promise<RecognizedLine[]> {
  const measuredLines = boxes.map((box) => measureLine(bitmap, box));
  const resolution = selectResolution(measuredLines);
  const initialLines = await Promise.all(
    measuredLines.map(async (line) => ({
      ...line,
      ...(await recognizeLine(bitmap, line, resolution)),
    })),
  );
  const retryLines = selectRetryLines(initialLines);
  const lines = await Promise.all(
    initialLines.map(async (line) => (retryLines.includes(line) ? retryLine(bitmap, line) : line)),
  );
  return lines.filter((line) => getMeanProbability(line) > MIN_MEAN_PROBABILITY);
}

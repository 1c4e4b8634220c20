import type { Bitmap } from "./bitmap";
import { cropBitmap } from "./cropBitmap";
import { decodeRecognition } from "./decodeRecognition";
import type { MeasuredLine } from "./measureLine";
import { runModel } from "./models";
import type { Recognition } from "./recognition";

// The model emits one class for each time step.
const TIME_STEP_PIXELS = 8;
const MARGIN_TIME_STEP_COUNT = 3;
const MAX_TIME_STEP_COUNT = 300;

/** Inference time is proportional to both values. */
export interface Resolution {
  heightPixels: 32 | 48;
  /** Below 2 the model drops characters, since it needs a blank step between repeated ones. */
  timeStepsPerCharacter: number;
}

export async function recognizeLine(
  bitmap: Bitmap,
  { box, estimatedCharacterCount }: MeasuredLine,
  { heightPixels, timeStepsPerCharacter }: Resolution,
): Promise<Recognition> {
  const timeStepCount = Math.min(
    Math.round(timeStepsPerCharacter * estimatedCharacterCount) + MARGIN_TIME_STEP_COUNT,
    MAX_TIME_STEP_COUNT,
  );
  const input = cropBitmap(bitmap, box, timeStepCount * TIME_STEP_PIXELS, heightPixels);
  return decodeRecognition(await runModel("recognition", input));
}

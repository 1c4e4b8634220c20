import { sumBy } from "@utebook/domain/arithmetic";

import type { MeasuredLine } from "./measureLine";

export interface Recognition {
  text: string;
  /** One for each character of `text` that is not a space. */
  probabilities: number[];
}

export type RecognizedLine = MeasuredLine & Recognition;

export function getMeanProbability({ probabilities }: Recognition): number {
  return sumBy(probabilities, (probability) => probability / probabilities.length);
}

/** Approximates the number of characters that were read with near certainty. */
export function countCertainCharacters({ probabilities }: Recognition): number {
  return sumBy(probabilities, (probability) => probability ** 8);
}

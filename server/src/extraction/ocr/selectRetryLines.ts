import { estimateCharacterCount } from "./measureLine";
import { getMeanProbability, type RecognizedLine } from "./recognition";

const MIN_CERTAIN_MEAN_PROBABILITY = 0.94;
const NUMERIC_DATE_PATTERN = /\d([./-])\d{1,2}\1\d/;
// Bounds the time spent on a faded page, where most lines are uncertain.
const MAX_RETRY_CHARACTER_COUNT = 70;

/**
 * Takes dates first, since no checksum or arithmetic reveals a dropped digit in one. Then takes the
 * shortest uncertain lines, since amounts and their labels are short.
 */
export function selectRetryLines(lines: readonly RecognizedLine[]): RecognizedLine[] {
  const sortedLines = lines
    .filter(({ text }) => text.length > 1)
    .sort((a, b) => a.estimatedCharacterCount - b.estimatedCharacterCount);
  const candidates = new Set([
    ...sortedLines.filter(({ text }) => NUMERIC_DATE_PATTERN.test(text)),
    ...sortedLines.filter((line) => getMeanProbability(line) < MIN_CERTAIN_MEAN_PROBABILITY),
  ]);
  const retryLines: RecognizedLine[] = [];
  for (const line of candidates) {
    if (estimateCharacterCount([...retryLines, line]) <= MAX_RETRY_CHARACTER_COUNT) {
      retryLines.push(line);
    }
  }
  return retryLines;
}

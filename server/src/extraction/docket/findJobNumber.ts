import { groupBy } from "@utebook/domain/collections";

import { toComparisonKey } from "../comparisonKey";
import type { LocatedCell } from "../locateCells";
import { repairDigits } from "./repairDigits";

const LABEL_PATTERN =
  /\b(?:job|order|ref|reference|p\.?\/?o|o\/n|project)\.? ?(?:no|number|ref|id)?[ .:#]*$/i;
// A supplier's own order and reference numbers can equal the digits of a job number.
const BUYER_LABEL_PATTERN = /\b(?:job|your|cust|customer|purchase|p\.?\/?o|o\/n)\b/i;
const MAX_WORD_COUNT = 3;

interface Phrase {
  key: string;
  label: string | undefined;
}

/** Lists each run of up to `MAX_WORD_COUNT` words, with the job label that precedes it. */
function listPhrases(cell: LocatedCell): Phrase[] {
  const words = [...cell.text.matchAll(/[a-z\d]+(?:[.-][a-z\d]+)*/gi)];
  return words.flatMap((word, wordIndex) => {
    const precedingTexts =
      wordIndex === 0 ? [cell.previous?.text, cell.above?.text] : [cell.text.slice(0, word.index)];
    const label = precedingTexts.find((text) => LABEL_PATTERN.test(text ?? ""));
    const phraseWords = words.slice(wordIndex, wordIndex + MAX_WORD_COUNT).map(([text]) => text);
    return phraseWords.map((_, index) => ({
      key: toJobKey(phraseWords.slice(0, index + 1).join(" ")),
      label,
    }));
  });
}

function toJobKey(text: string): string {
  return toComparisonKey(repairDigits(text));
}

/** Returns the one element of `jobNumbers` that the document cites, or null for none or several. */
export function findJobNumber(
  cells: readonly LocatedCell[],
  jobNumbers: readonly string[],
): string | null {
  const phrasesByKey = groupBy(cells.flatMap(listPhrases), ({ key }) => key);

  function isCited(key: string, requiresLabel: boolean): boolean {
    const labelPattern = /^\d+$/.test(key) ? BUYER_LABEL_PATTERN : LABEL_PATTERN;
    return (phrasesByKey.get(key) ?? []).some(
      ({ label }) => !requiresLabel || labelPattern.test(label ?? ""),
    );
  }

  const matchers = [
    (key: string) => isCited(key, true),
    (key: string) => isCited(key.replace(/^\D+/, ""), true),
    // A plain word, a plain number or a short code is too common to count without a label.
    (key: string) => /^[a-z]+\d{3}/.test(key) && isCited(key, false),
  ];
  const matches = matchers
    .map((isMatch) => jobNumbers.filter((jobNumber) => isMatch(toJobKey(jobNumber))))
    .find((candidates) => candidates.length > 0);
  return matches?.length === 1 ? (matches[0] ?? null) : null;
}

import { rankByScore, sumWeights } from "../scoring";
import { MAX_ROUNDING_CENTS } from "./findTotal";
import type { Amount } from "./listAmounts";
import type { Reading } from "./reading";

// An amount needs a GST label or the arithmetic to be accepted, and both to be certain.
const MIN_SCORE = 2;
const MIN_CERTAIN_SCORE = 3;

/** Returns only a printed amount: some items carry no GST, so it cannot be derived from the total. */
export function findGst(amounts: readonly Amount[], totalCents: number): Reading<number> | null {
  const maxGstCents = totalCents / 11 + MAX_ROUNDING_CENTS;
  const candidates = amounts.flatMap(({ cents, kind, rowIndex }, index) => {
    // OCR may merge a narrow GST column into the subtotal's.
    const mayBeGst = kind === "gst" || (cents > 0 && (kind === null || kind === "subtotal"));
    if (cents > maxGstCents || !mayBeGst) {
      return [];
    }
    const isSubtotal = (other: Amount): boolean =>
      Math.abs(other.cents + cents - totalCents) <= MAX_ROUNDING_CENTS;
    const previous = amounts[index - 1];
    const score = sumWeights([
      [kind === "gst", 2],
      [
        kind === "gst" &&
          cents === 0 &&
          amounts.some((other) => other.kind === "gst" && other.cents > 0),
        -2,
      ],
      [Math.abs(cents - totalCents / 11) <= 1, 1.5],
      [amounts.some(isSubtotal), 1],
      [previous?.rowIndex === rowIndex && isSubtotal(previous), 1],
    ]);
    return [{ cents, score }];
  });
  const [best] = rankByScore(candidates);
  return best && best.score >= MIN_SCORE
    ? { value: best.cents, isDoubtful: best.score < MIN_CERTAIN_SCORE }
    : null;
}

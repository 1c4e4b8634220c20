import { groupBy } from "@utebook/domain/collections";

import { rankByScore, sumWeights } from "../scoring";
import type { AmountKind } from "./amountKinds";
import { type Amount, filterByKind } from "./listAmounts";
import { MIN_CONFIDENCE, type Reading } from "./reading";

export const MAX_ROUNDING_CENTS = 4;

// A "Total" label alone is accepted, and is certain once any other evidence agrees with it.
const MIN_SCORE = 3;
const MIN_CERTAIN_SCORE = 4.5;
const MIN_CERTAIN_MARGIN = 1.5;

function listCents(amounts: readonly Amount[], ...kinds: AmountKind[]): number[] {
  return [...new Set(filterByKind(amounts, ...kinds).map(({ cents }) => cents))];
}

function isWithinRounding(a: number, b: number): boolean {
  return Math.abs(a - b) <= MAX_ROUNDING_CENTS;
}

function scoreLabels(occurrences: readonly Amount[]): number {
  const hasKind = (...kinds: AmountKind[]): boolean =>
    filterByKind(occurrences, ...kinds).length > 0;
  return sumWeights([
    [hasKind("finalTotal", "total", "balanceDue"), 3],
    [hasKind("finalTotal", "total"), 0.5],
    [hasKind("finalTotal"), 0.75],
    [hasKind("payment"), 1],
    [hasKind("subtotal"), 1],
    [hasKind("subtotal") && hasKind("payment"), 1],
    [occurrences.every(({ confidence }) => confidence < MIN_CONFIDENCE), -0.5],
  ]);
}

/** Scores how well the document's other amounts add up if its total is `cents`. */
function scoreArithmetic(cents: number, amounts: readonly Amount[]): number {
  const gstAmounts = listCents(amounts, "gst").filter((gst) => gst > MAX_ROUNDING_CENTS);
  const totals = listCents(amounts, "finalTotal", "total", "balanceDue");
  const sums = [...totals, ...listCents(amounts, "subtotal")];
  const payments = listCents(amounts, "payment");
  const netPayments = payments.flatMap((payment) =>
    listCents(amounts, "change").map((change) => payment - change),
  );

  const isSumWithGst = gstAmounts.some((gst) =>
    sums.some((sum) => isWithinRounding(sum + gst, cents)),
  );
  const isElevenTimesGst = gstAmounts.some((gst) => Math.abs(cents / 11 - gst) <= 1);
  const sectionTotals = listCents(amounts, "finalTotal", "total").filter((total) => total > 0);
  const isSumOfSections = sectionTotals.some((a) =>
    sectionTotals.some((b) => a < b && a + b === cents),
  );
  const excludesGst = gstAmounts.some((gst) =>
    totals.some((total) => isWithinRounding(cents + gst, total)),
  );
  return sumWeights([
    [netPayments.some((netPayment) => isWithinRounding(netPayment, cents)), 2],
    [netPayments.includes(cents), 1],
    [isSumWithGst || isElevenTimesGst, 2],
    [excludesGst && !isSumWithGst && !isElevenTimesGst, -2],
    [isRoundedTotal(cents, amounts), 2],
    [isSumOfSections, 3],
  ]);
}

/** Whether `cents` is a total that restates an earlier one, rounded to 5 cents for cash. */
function isRoundedTotal(cents: number, amounts: readonly Amount[]): boolean {
  const sums = filterByKind(amounts, "finalTotal", "total", "balanceDue", "subtotal");
  const index = sums.findIndex((sum) => sum.cents === cents);
  return (
    cents % 5 === 0 &&
    index > 0 &&
    sums.slice(0, index).some((sum) => isWithinRounding(sum.cents, cents))
  );
}

/** Whether the total `cents` is printed as negative or labelled as a refund. */
export function isRefund(cents: number, amounts: readonly Amount[]): boolean {
  return filterByKind(amounts, "finalTotal", "total", "refund").some(
    (amount) => amount.cents === cents && (amount.isNegative || amount.kind === "refund"),
  );
}

/** Returns the printed sum of `cents` and a card surcharge, which is what the buyer paid. */
function findSurchargedTotal(cents: number, amounts: readonly Amount[]): number | undefined {
  const surcharges = listCents(amounts, "surcharge");
  return listCents(amounts, "finalTotal", "total", "payment").find(
    (total) => total > cents && surcharges.includes(total - cents),
  );
}

/** Returns the total without its sign, or null when no amount is better supported than the others. */
export function findTotal(amounts: readonly Amount[]): Reading<number> | null {
  const candidates = filterByKind(
    amounts,
    "finalTotal",
    "total",
    "balanceDue",
    "subtotal",
    "payment",
  ).filter(({ cents }) => cents > 0);
  const [best, ...others] = rankByScore(
    [...groupBy(candidates, ({ cents }) => cents)].map(([cents, occurrences]) => ({
      cents,
      score: scoreLabels(occurrences) + scoreArithmetic(cents, amounts),
    })),
  );
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const margin =
    best.score - (others.find(({ cents }) => !isWithinRounding(cents, best.cents))?.score ?? 0);
  if (margin === 0) {
    return null;
  }
  const surchargedCents = findSurchargedTotal(best.cents, amounts);
  if (surchargedCents !== undefined) {
    // The document prints two totals, and its GST may belong to either.
    return { value: surchargedCents, isDoubtful: true };
  }
  return {
    value: best.cents,
    isDoubtful: best.score < MIN_CERTAIN_SCORE || margin < MIN_CERTAIN_MARGIN,
  };
}

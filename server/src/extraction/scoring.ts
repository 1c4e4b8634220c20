import { sumBy } from "@utebook/domain/arithmetic";

/** Adds the weight of each condition that holds. */
export function sumWeights(conditions: [isMet: boolean, weight: number][]): number {
  return sumBy(conditions, ([isMet, weight]) => (isMet ? weight : 0));
}

/** Sorts by descending score. Equal scores keep their order. */
export function rankByScore<TCandidate extends { score: number }>(
  candidates: readonly TCandidate[],
): TCandidate[] {
  return candidates.toSorted((a, b) => b.score - a.score);
}

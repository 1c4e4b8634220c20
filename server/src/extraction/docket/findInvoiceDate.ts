import { groupBy } from "@utebook/domain/collections";
import type { LocalDate } from "@utebook/domain/localDate";

import type { LocatedCell } from "../locateCells";
import { rankByScore, sumWeights } from "../scoring";
import { listDates } from "./listDates";
import { MIN_CONFIDENCE, type Reading } from "./reading";

const ISSUE_LABEL_PATTERN = /inv|issue|receipt|tax|sale|doc|trans/i;
const DATE_LABEL_PATTERN = /date/i;
// Such a date is near the invoice date, and is used when no better one is printed.
const RELATED_LABEL_PATTERN = /order|deliver|ship|d[ei]spatch|print|return|start|from|period/i;
const EXCLUDED_LABEL_PATTERN =
  /due|expir|\bexp\b|valid|until|before|pay(?:able)? by|warranty|\bends?\b|next|\blast\b|previous/i;
const LABEL_PATTERNS = [
  ISSUE_LABEL_PATTERN,
  DATE_LABEL_PATTERN,
  RELATED_LABEL_PATTERN,
  EXCLUDED_LABEL_PATTERN,
];

function findLabel(cell: LocatedCell, offset: number): string {
  // Text before a number is that number's label.
  return (
    [cell.text.slice(0, offset), cell.previous?.text ?? "", cell.above?.text ?? ""]
      .map((text) => text.replace(/^.*\d/, ""))
      .find((text) => LABEL_PATTERNS.some((pattern) => pattern.test(text))) ?? ""
  );
}

export function findInvoiceDate(cells: readonly LocatedCell[]): Reading<LocalDate> | null {
  const matches = cells
    .flatMap((cell) =>
      listDates(cell.text).map((match) => ({
        ...match,
        cell,
        label: findLabel(cell, match.offset),
      })),
    )
    .filter(({ label }) => !EXCLUDED_LABEL_PATTERN.test(label));
  const matchesByDate = groupBy(matches, ({ date }) => date);
  const [best, ...others] = rankByScore(
    matches.map(({ date, cell, label, isMonthFirst }) => {
      const isRepeated = matchesByDate.get(date)?.length !== 1;
      return {
        date,
        isDoubtful:
          isMonthFirst ||
          RELATED_LABEL_PATTERN.test(label) ||
          (cell.confidence < MIN_CONFIDENCE && !isRepeated),
        score: sumWeights([
          [DATE_LABEL_PATTERN.test(label), 2],
          [ISSUE_LABEL_PATTERN.test(label), 2],
          [RELATED_LABEL_PATTERN.test(label), -2],
          [/\d:\d\d/.test(`${cell.previous?.text} ${cell.text} ${cell.next?.text}`), 1],
          [isRepeated, 0.5],
          [isMonthFirst, -1],
        ]),
      };
    }),
  );
  if (!best) {
    return null;
  }
  const isAmbiguous = others.some(
    ({ date, score }) => date !== best.date && best.score - score < 1,
  );
  return { value: best.date, isDoubtful: best.isDoubtful || isAmbiguous };
}

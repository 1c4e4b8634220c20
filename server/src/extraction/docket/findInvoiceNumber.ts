import type { LocatedCell } from "../locateCells";
import type { TextCell } from "../textRows";
import { listDates } from "./listDates";
import { MIN_CONFIDENCE, type Reading } from "./reading";

const INVOICE = String.raw`\b(?:tax ?)?[il1]nv(?:[o0]ice)?`;
const RECEIPT = String.raw`\b(?:receipt|rcpt|docket|dkt|ticket|doc(?:ument)?|bill)`;
const NUMBER = String.raw`\.? ?(?:number|num|nbr|n[o0](?![a-z])|id\b|ref(?:erence)?\b|#)`;

/** In descending order of preference. */
const LABELS = [
  { source: `${INVOICE}${NUMBER}`, isDoubtful: false },
  { source: `${INVOICE}(?=[:. ]|$)`, isDoubtful: false },
  { source: `${RECEIPT}(?:${NUMBER}|(?=[: ]|$))`, isDoubtful: false },
  { source: String.raw`\b(?=INV-?\d)`, isDoubtful: false },
  {
    source: String.raw`\b(?:trans(?:action)?|txn|sale)(?:${NUMBER}|(?=[: ]))|^(?:number|no\.?:|#)`,
    isDoubtful: true,
  },
].map(({ source, isDoubtful }) => ({ pattern: new RegExp(source, "i"), isDoubtful }));

const VALUE_PATTERN = /^[ .:#]*([a-z\d][a-z\d/-]{0,28}[a-z\d])(?=$|[.,]?(?: |$))(.*)/i;

function readValue(
  cell: TextCell | undefined,
  allowsTrailingText: boolean,
): Reading<string> | null {
  const text = cell?.text.replace(/- (?=\d)/g, "-") ?? "";
  const [, value = "", trailingText = ""] = VALUE_PATTERN.exec(text) ?? [];
  const isDate = listDates(`${value}${trailingText}`).some(({ offset }) => offset === 0);
  const isProse = trailingText !== "" && (!allowsTrailingText || value.length < 3);
  if (!cell || !/\d/.test(value) || isDate || isProse) {
    return null;
  }
  const mayBeMisread =
    cell.confidence < 1 && (/[OI]\d|\d[OI]/.test(value) || /^ \d+$/.test(trailingText));
  return { value, isDoubtful: mayBeMisread || cell.confidence < MIN_CONFIDENCE };
}

export function findInvoiceNumber(cells: readonly LocatedCell[]): Reading<string> | null {
  for (const { pattern, isDoubtful } of LABELS) {
    for (const cell of cells) {
      const match = pattern.exec(cell.text);
      if (!match) {
        continue;
      }
      const text = cell.text.slice(match.index + match[0].length);
      // Any number may be printed below a title, so it counts only with a prefix.
      const isTitle =
        /(?:ice|receipt|docket|bill)$/i.test(cell.text) && /^\d/.test(cell.below?.text ?? "");
      const reading = /\w/.test(text)
        ? readValue({ ...cell, text }, true)
        : (readValue(cell.next, /[:#.]$/.test(cell.text)) ??
          readValue(isTitle ? undefined : cell.below, false));
      if (reading) {
        return { ...reading, isDoubtful: reading.isDoubtful || isDoubtful };
      }
    }
  }
  return null;
}

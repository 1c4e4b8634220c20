import { formatAbn, isValidAbn } from "@utebook/domain/abn";

import type { LocatedCell } from "../locateCells";
import { rankByScore } from "../scoring";
import type { Reading } from "./reading";
import { repairDigits } from "./repairDigits";

// The lookahead finds overlapping runs, since an ABN may follow a postcode or a phone number.
const ELEVEN_DIGITS_PATTERN = /(?<!\d)(?=((?:\d[ .-]?){10}\d)(?!\d))/g;
const LABEL_PATTERN = /A[. ]*[B8][. ]*N|business number/i;
const CUSTOMER_LABEL_PATTERN = /(?:customer|cust|client|your|buyer|recipient)\S* ?A\.?B\.?N\W*$/i;

function listAbns(cell: LocatedCell): string[] {
  return [...repairDigits(cell.text).matchAll(ELEVEN_DIGITS_PATTERN)].flatMap(
    ({ 1: text = "", index }) => {
      const abn = text.replace(/\D/g, "");
      const label = `${cell.previous?.text ?? ""} ${cell.text.slice(0, index)}`;
      // One number in 89 passes the checksum by chance, so it also needs a label or an ABN's spacing.
      const isIdentified =
        LABEL_PATTERN.test(`${cell.above?.text ?? ""} ${label}`) || text === formatAbn(abn);
      return isValidAbn(abn) && isIdentified && !CUSTOMER_LABEL_PATTERN.test(label) ? [abn] : [];
    },
  );
}

/** Approximates the distance between two cells in rows. */
function getDistance(a: LocatedCell, b: LocatedCell): number {
  return Math.abs(a.rowIndex - b.rowIndex) + Math.abs(a.left - b.left) / (4 * a.height);
}

/** Chooses the ABN nearest to `nameCell`, the supplier's name, when the document has several. */
export function findAbn(
  cells: readonly LocatedCell[],
  nameCell: LocatedCell | undefined,
  ownAbn: string,
): Reading<string> | null {
  const [best, ...others] = rankByScore(
    cells
      .flatMap((cell) =>
        listAbns(cell).map((abn) => ({ abn, score: -getDistance(cell, nameCell ?? cell) })),
      )
      .filter(({ abn }) => abn !== ownAbn.replaceAll(" ", "")),
  );
  return best ? { value: best.abn, isDoubtful: others.some(({ abn }) => abn !== best.abn) } : null;
}

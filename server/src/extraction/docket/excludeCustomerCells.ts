import { ABN_LABEL_PATTERN, LEGAL_FORM_PATTERN } from "../businessText";
import { toComparisonKey } from "../comparisonKey";
import { getOverlapWidth, type LocatedCell } from "../locateCells";

const ADDRESSEE_PATTERN =
  /^(?:(?:bill|invoice|charge|sold|ship|deliver|issue)(?:p?e?d)? ?to\b|(?:to|customer|client|buyer|recipient|attn|attention)(?: ?(?:name|details))? ?(?::|$))/i;
const SUPPLIER_HEADING_PATTERN = /^(?:from|supplier|seller|remit to|sold by)\b/i;
const ADDRESS_ROW_COUNT = 4;
const ADDRESS_WITH_ABN_ROW_COUNT = 6;
// A multiple of the text height.
const MAX_VALUE_GAP = 6;

function toNameKey(name: string): string {
  return toComparisonKey(name.replace(LEGAL_FORM_PATTERN, "").replace(/\band\b/gi, ""));
}

/** Returns `heading`, its value and the cells under them, ending at the first ABN. */
function listAddressBlock(heading: LocatedCell, cells: readonly LocatedCell[]): LocatedCell[] {
  const { next } = heading;
  const hasAdjacentValue =
    next &&
    /(?::|\bto)$/i.test(heading.text) &&
    next.left - heading.right < MAX_VALUE_GAP * heading.height;
  const extent = { ...heading, right: hasAdjacentValue ? next.right : heading.right };
  const block: LocatedCell[] = [];
  for (const cell of cells) {
    const rowOffset = cell.rowIndex - heading.rowIndex;
    if (rowOffset < 0 || getOverlapWidth(extent, cell) <= 0) {
      continue;
    }
    if (
      rowOffset >
        (ABN_LABEL_PATTERN.test(cell.text) ? ADDRESS_WITH_ABN_ROW_COUNT : ADDRESS_ROW_COUNT) ||
      SUPPLIER_HEADING_PATTERN.test(cell.text) ||
      ABN_LABEL_PATTERN.test(block.at(-1)?.text ?? "")
    ) {
      break;
    }
    block.push(cell);
  }
  return block;
}

/** Removes the cells that describe the buyer: its name, and each "Bill to" block. */
export function excludeCustomerCells(
  cells: readonly LocatedCell[],
  ownName: string,
): LocatedCell[] {
  const ownKey = toNameKey(ownName);
  const headings = cells.filter((cell) => ADDRESSEE_PATTERN.test(cell.text));
  const customerCells = new Set(headings.flatMap((heading) => listAddressBlock(heading, cells)));
  return cells.filter(
    (cell) =>
      !customerCells.has(cell) &&
      (ownKey === "" || toNameKey(cell.text.replace(/\bABN.*/i, "")) !== ownKey),
  );
}

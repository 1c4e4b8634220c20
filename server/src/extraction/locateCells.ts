import type { TextCell, TextRow } from "./textRows";

/** A cell with the neighbours that may hold its label or its value. */
export interface LocatedCell extends TextCell {
  rowIndex: number;
  previous?: TextCell;
  next?: TextCell;
  above?: TextCell;
  below?: TextCell;
}

export function getOverlapWidth(a: TextCell, b: TextCell): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

function findAlignedCell(row: TextRow | undefined, cell: TextCell): TextCell | undefined {
  return row
    ?.filter((other) => getOverlapWidth(cell, other) > 0)
    .sort((a, b) => getOverlapWidth(cell, b) - getOverlapWidth(cell, a))[0];
}

/** Lists the cells in reading order. One row may be skipped, since adjacent columns interleave. */
export function locateCells(rows: readonly TextRow[]): LocatedCell[] {
  return rows.flatMap((row, rowIndex) =>
    row.map((cell, cellIndex) => ({
      ...cell,
      rowIndex,
      previous: row[cellIndex - 1],
      next: row[cellIndex + 1],
      above: findAlignedCell(rows[rowIndex - 1], cell) ?? findAlignedCell(rows[rowIndex - 2], cell),
      below: findAlignedCell(rows[rowIndex + 1], cell) ?? findAlignedCell(rows[rowIndex + 2], cell),
    })),
  );
}

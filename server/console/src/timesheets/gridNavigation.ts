import type { KeyboardEvent } from "react";

const OFFSETS_BY_KEY: Record<string, { row: number; column: number }> = {
  ArrowUp: { row: -1, column: 0 },
  ArrowDown: { row: 1, column: 0 },
  ArrowLeft: { row: 0, column: -1 },
  ArrowRight: { row: 0, column: 1 },
};

/** Handles an arrow key on a table cell's button by focusing the adjacent cell's button, if any. */
export function focusAdjacentCell(event: KeyboardEvent<HTMLElement>): void {
  const offset = OFFSETS_BY_KEY[event.key];
  const cell = event.currentTarget.closest("td");
  const row = event.currentTarget.closest("tr");
  // With Alt or Command, an arrow key is the browser's Back or Forward.
  if (!offset || !cell || !row || event.altKey || event.metaKey) {
    return;
  }
  event.preventDefault();
  const targetRow = row.closest("table")?.rows[row.rowIndex + offset.row];
  targetRow?.cells[cell.cellIndex + offset.column]?.querySelector("button")?.focus();
}

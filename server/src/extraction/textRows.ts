/** A run of words with no wide gap. Lengths share one unit, which depends on the source. */
export interface TextCell {
  text: string;
  left: number;
  right: number;
  height: number;
  /** The recognition probability, from 0 to 1. */
  confidence: number;
}

/** The cells on one line of a page, from left to right. */
export type TextRow = TextCell[];

export function getRowText(row: TextRow): string {
  return row.map((cell) => cell.text).join("  ");
}

/** A run of words with no wide gap. Lengths share one unit, which depends on the source. */
export interface TextCell {
  text: string;
  left: number;
  right: number;
  height: number;
  /** The recognition probability of the least certain character, from 0 to 1. */
  confidence: number;
}

/** The cells on one line of a page, from left to right. */
export type TextRow = TextCell[];

/** A word or phrase on an upright page, where `centerY` increases downwards. */
export interface TextFragment extends TextCell {
  centerY: number;
}

// Both are multiples of the text height.
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_GAP = 0.7;

function mergeAdjacentFragments(fragments: TextFragment[]): TextRow {
  const row: TextRow = [];
  for (const { centerY, ...cell } of fragments.toSorted((a, b) => a.left - b.left)) {
    const previous = row.at(-1);
    if (
      previous &&
      cell.left - previous.right < MAX_WORD_GAP * Math.min(previous.height, cell.height)
    ) {
      previous.text += ` ${cell.text}`;
      previous.right = cell.right;
      previous.height = Math.max(previous.height, cell.height);
      previous.confidence = Math.min(previous.confidence, cell.confidence);
    } else {
      row.push(cell);
    }
  }
  return row;
}

/** Arranges `fragments` in reading order, so that a label and its value share a row. */
export function groupIntoRows(fragments: readonly TextFragment[]): TextRow[] {
  const groups: TextFragment[][] = [];
  for (const fragment of fragments.toSorted((a, b) => a.centerY - b.centerY)) {
    const group = groups.at(-1);
    const isSameRow = group?.every(
      (member) =>
        fragment.centerY - member.centerY <
        (MAX_ROW_OFFSET * (fragment.height + member.height)) / 2,
    );
    if (group && isSameRow) {
      group.push(fragment);
    } else {
      groups.push([fragment]);
    }
  }
  return groups.map(mergeAdjacentFragments);
}

/** Joins the cells with two spaces, so that a pattern can tell a column gap from a word gap. */
export function getRowText(row: TextRow): string {
  return row.map((cell) => cell.text).join("  ");
}

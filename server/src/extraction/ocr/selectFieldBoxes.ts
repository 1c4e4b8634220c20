import { type Box, getAspectRatio } from "./box";

const MAX_BOX_COUNT = 400;
// A narrower box holds a single character, such as a quantity or a tax code.
const MIN_ASPECT_RATIO = 1;
// About 70 characters.
const MIN_PROSE_ASPECT_RATIO = 28;
// A multiple of the box height.
const MAX_LINE_SPACING = 1.6;

function isProse(box: Box): boolean {
  return getAspectRatio(box) >= MIN_PROSE_ASPECT_RATIO;
}

/** Returns the signed distance of `other` from the centre line of `box`, in heights of `box`. */
function getLineOffset(box: Box, other: Box): number {
  const offsetX = other.centerX - box.centerX;
  const offsetY = other.centerY - box.centerY;
  return (offsetY * Math.cos(box.angle) - offsetX * Math.sin(box.angle)) / box.height;
}

/** A paragraph's first and last lines do not count, since a footer may give the supplier's details. */
function isInsideParagraph(box: Box, boxes: readonly Box[]): boolean {
  const offsets = boxes
    .filter(isProse)
    .map((other) => getLineOffset(box, other))
    .filter((offset) => Math.abs(offset) <= MAX_LINE_SPACING);
  return (
    isProse(box) && offsets.some((offset) => offset < 0) && offsets.some((offset) => offset > 0)
  );
}

/** Returns the boxes that may hold a field, widest first. Terms and conditions are slow to read. */
export function selectFieldBoxes(boxes: readonly Box[]): Box[] {
  return boxes
    .filter((box) => getAspectRatio(box) >= MIN_ASPECT_RATIO && !isInsideParagraph(box, boxes))
    .sort((a, b) => b.width - a.width)
    .slice(0, MAX_BOX_COUNT);
}

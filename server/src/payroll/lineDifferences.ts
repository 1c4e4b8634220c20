import { sumBy } from "@utebook/domain/arithmetic";
import { groupBy } from "@utebook/domain/collections";

import type { PayrollLine } from "./tables";

/** A shift is exported whole, and leave day by day. */
function getExportUnitKey({ sourceType, sourceId, date }: PayrollLine): string {
  return sourceType === "shift" ? sourceId : `${sourceId} ${date}`;
}

function getLineKey({ sourceId, date, category }: PayrollLine): string {
  return `${sourceId} ${date} ${category}`;
}

/** Returns the lines that, added to `exportedLines`, give the hours of `payableLines`. */
export function listLineDifferences(
  payableLines: PayrollLine[],
  exportedLines: PayrollLine[],
): PayrollLine[] {
  const exportedUnitKeys = new Set(exportedLines.map(getExportUnitKey));
  const negatedLines = exportedLines.map((line) => ({ ...line, centihours: -line.centihours }));
  return [...groupBy([...payableLines, ...negatedLines], getLineKey).values()].flatMap((lines) => {
    const [line] = lines;
    const centihours = sumBy(lines, (groupedLine) => groupedLine.centihours);
    if (!line || centihours === 0) {
      return [];
    }
    return { ...line, centihours, isCorrection: exportedUnitKeys.has(getExportUnitKey(line)) };
  });
}

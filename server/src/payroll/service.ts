import { sumBy } from "@utebook/domain/arithmetic";
import { compareStrings, groupBy } from "@utebook/domain/collections";
import type { LocalDate } from "@utebook/domain/localDate";

import type { OfficeContext } from "../context";
import { RequestError } from "../http/errors";
import { countUnapprovedShifts } from "../timesheets/unapprovedShifts";
import { insertExport } from "./exportStore";
import { listUnexportedLeaveLines } from "./leaveLines";
import type { ExportPreview, WorkerTotal } from "./schemas";
import { listUnexportedShiftLines } from "./shiftLines";
import type { PayrollExportRow, PayrollLine } from "./tables";

/** Corrections ignore `toDate`, so both halves of a shift that moved to another day stay together. */
function listNextExportLines(context: OfficeContext, toDate: LocalDate): PayrollLine[] {
  return [...listUnexportedShiftLines(context), ...listUnexportedLeaveLines(context.database)]
    .filter((line) => line.isCorrection || line.date <= toDate)
    .toSorted(
      (left, right) =>
        left.workerName.localeCompare(right.workerName) || compareStrings(left.date, right.date),
    );
}

function sumLines(lines: PayrollLine[]): number {
  return sumBy(lines, (line) => line.centihours);
}

/** Each worker's `lines` must be in date order. */
function listWorkerTotals(lines: PayrollLine[]): WorkerTotal[] {
  return [...groupBy(lines, (line) => line.workerId).values()].flatMap((workerLines) => {
    const firstLine = workerLines.at(0);
    const lastLine = workerLines.at(-1);
    if (!firstLine || !lastLine) {
      return [];
    }
    const centihours = sumLines(workerLines);
    const ordinaryCentihours = sumLines(workerLines.filter((line) => line.category === "ordinary"));
    const leaveCentihours = sumLines(workerLines.filter((line) => line.sourceType !== "shift"));
    return {
      workerId: firstLine.workerId,
      workerName: firstLine.workerName,
      fromDate: firstLine.date,
      toDate: lastLine.date,
      ordinaryCentihours,
      overtimeCentihours: centihours - ordinaryCentihours - leaveCentihours,
      leaveCentihours,
      centihours,
    };
  });
}

export function previewExport(context: OfficeContext, toDate: LocalDate): ExportPreview {
  const lines = listNextExportLines(context, toDate);
  return {
    workerTotals: listWorkerTotals(lines),
    corrections: lines.filter((line) => line.isCorrection),
    unapprovedShiftCount: countUnapprovedShifts(context.database, toDate),
  };
}

export function createExport(context: OfficeContext, toDate: LocalDate): PayrollExportRow {
  const lines = listNextExportLines(context, toDate);
  if (lines.length === 0) {
    const message = "Everything approved up to that date has already been exported.";
    throw new RequestError(409, { code: "nothingToExport", message });
  }
  return insertExport(context, toDate, lines);
}

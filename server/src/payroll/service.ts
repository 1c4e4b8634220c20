import { compareStrings } from "@utebook/domain/collections";
import type { LocalDate } from "@utebook/domain/localDate";

import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { RequestError } from "../http/errors";
import { countUnapprovedShifts } from "../timesheets/unapprovedShifts";
import { listWorkers } from "../workers/service";
import { findLastExport, insertExport, insertLine, summarizeExport } from "./exportStore";
import { countUndecidedLeave, listUnexportedLeaveLines } from "./leaveLines";
import { type ExportPeriod, insertOrdinaryLines, listOrdinarySubtotals } from "./ordinaryShifts";
import type { ExportPreview, ExportSummary } from "./schemas";
import { listUnexportedShiftLines } from "./shiftLines";
import type { PayrollLine } from "./tables";
import { listWorkerTotals } from "./workerTotals";

/** An export holds the new ordinary shifts of `period`, and `otherLines`. */
interface ExportPlan {
  period: ExportPeriod;
  otherLines: PayrollLine[];
}

/** Corrections ignore `toDate`, so both lines of a shift that moved to another day stay together. */
function planExport(context: OfficeContext, toDate: LocalDate): ExportPlan {
  const lastExport = findLastExport(context.database);
  const otherLines = [
    ...listUnexportedShiftLines(context, lastExport),
    ...listUnexportedLeaveLines(context.database, lastExport),
  ].filter((line) => line.isCorrection || line.date <= toDate);
  return { period: { afterDate: lastExport?.toDate ?? "", toDate }, otherLines };
}

function compareLines(left: PayrollLine, right: PayrollLine): number {
  return left.workerName.localeCompare(right.workerName) || compareStrings(left.date, right.date);
}

export function previewExport(context: OfficeContext, toDate: LocalDate): ExportPreview {
  const { database } = context;
  const { period, otherLines } = planExport(context, toDate);
  return {
    workerTotals: listWorkerTotals(listWorkers(database), [
      ...listOrdinarySubtotals(database, period),
      ...otherLines.map((line) => ({ fromDate: line.date, toDate: line.date, ...line })),
    ]),
    corrections: otherLines.filter((line) => line.isCorrection).toSorted(compareLines),
    unapprovedShiftCount: countUnapprovedShifts(database, toDate),
    undecidedLeaveCount: countUndecidedLeave(database, toDate),
  };
}

export function createExport(context: OfficeContext, toDate: LocalDate): ExportSummary {
  const { database } = context;
  return runInTransaction(database, () => {
    const { period, otherLines } = planExport(context, toDate);
    const row = insertExport(context, toDate);
    insertOrdinaryLines(database, row.number, period);
    for (const line of otherLines) {
      insertLine(database, { exportNumber: row.number, ...line });
    }
    const summary = summarizeExport(database, row);
    if (summary.workerCount === 0) {
      const message = "Everything approved up to that date has already been exported.";
      throw new RequestError(409, { code: "nothingToExport", message });
    }
    return summary;
  });
}

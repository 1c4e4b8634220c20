import { getShiftCentihours } from "@utebook/domain/hours";
import { sumOvertime } from "@utebook/domain/overtime";
import { and, inArray, not, sql, type SQLWrapper } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { getJob } from "../jobs/store";
import { getOvertime } from "../timesheets/overtime";
import { SHIFT_ENTITY_KEY } from "../timesheets/shiftStore";
import { shiftOvertime, type ShiftRow, shifts } from "../timesheets/tables";
import { getWorker } from "../workers/service";
import { listSourceLines, selectChangedIds } from "./exportStore";
import { listLineDifferences } from "./lineDifferences";
import { HAS_OVERTIME, matchOrdinaryShifts, matchShiftsAfter } from "./ordinaryShifts";
import type { PayrollExportRow, PayrollLine } from "./tables";

function listPayableLines(
  { database, getCurrentTime }: OfficeContext,
  shift: ShiftRow,
): PayrollLine[] {
  const job = getJob(database, shift.jobId);
  const centihours = getShiftCentihours(shift, getCurrentTime());
  const overtime = getOvertime(database, shift.id, centihours);
  const line: PayrollLine = {
    sourceType: "shift",
    sourceId: shift.id,
    workerId: shift.workerId,
    workerName: getWorker(database, shift.workerId).displayName,
    date: shift.workDate,
    category: "ordinary",
    centihours: centihours - sumOvertime(overtime),
    isCorrection: false,
    payRateCents: shift.approvedPayRateCents,
    jobNumber: job.number,
    customerName: job.customerName,
  };
  return [
    line,
    { ...line, category: "timeAndAHalf", centihours: overtime.timeAndAHalfCentihours },
    { ...line, category: "doubleTime", centihours: overtime.doubleTimeCentihours },
  ];
}

/** The last export covered every shift except those dated after it and those changed since. */
function selectCandidateIds(database: Database, lastExport?: PayrollExportRow): SQLWrapper {
  if (!lastExport) {
    return database.select({ id: shiftOvertime.shiftId }).from(shiftOvertime);
  }
  const laterOvertimeIds = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(matchShiftsAfter(lastExport.toDate), HAS_OVERTIME));
  const changedIds = selectChangedIds(SHIFT_ENTITY_KEY, lastExport);
  return sql`(${changedIds} union all ${laterOvertimeIds.getSQL()})`;
}

/**
 * Returns the approved hours, of any date, that payroll has not received, except those of
 * `ordinaryShifts.ts`. A deleted shift is reversed. An unlocked shift stays as it was exported
 * until it is approved again.
 */
export function listUnexportedShiftLines(
  context: OfficeContext,
  lastExport?: PayrollExportRow,
): PayrollLine[] {
  const { database } = context;
  const candidateIds = selectCandidateIds(database, lastExport);
  const candidateShifts = database
    .select()
    .from(shifts)
    .where(
      and(inArray(shifts.id, candidateIds), not(matchOrdinaryShifts(lastExport?.toDate ?? ""))),
    )
    .orderBy(shifts.startAt)
    .all();
  const unapprovedIds = new Set(
    candidateShifts.filter((shift) => shift.approvedAt === null).map((shift) => shift.id),
  );
  const payableLines = candidateShifts
    .filter((shift) => !unapprovedIds.has(shift.id))
    .flatMap((shift) => listPayableLines(context, shift));
  const exportedLines = listSourceLines(database, "shift", candidateIds).filter(
    (line) => !unapprovedIds.has(line.sourceId),
  );
  return listLineDifferences(payableLines, exportedLines);
}

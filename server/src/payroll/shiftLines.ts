import { getShiftCentihours } from "@utebook/domain/hours";
import { sumOvertime } from "@utebook/domain/overtime";
import { and, eq, gt, inArray } from "drizzle-orm";

import type { OfficeContext } from "../context";
import { historyEntries } from "../history/tables";
import { getJob } from "../jobs/store";
import { getOvertime } from "../timesheets/overtime";
import { SHIFT_ENTITY_KEY } from "../timesheets/shiftStore";
import { type ShiftRow, shifts } from "../timesheets/tables";
import { workers } from "../workers/tables";
import { findLastExport, listLinesWhere } from "./exportStore";
import { listLineDifferences } from "./lineDifferences";
import { type PayrollLine, payrollLines } from "./tables";

function listPayableLines(
  { database, getCurrentTime }: OfficeContext,
  shift: ShiftRow,
  workerName: string,
): PayrollLine[] {
  const job = getJob(database, shift.jobId);
  const centihours = getShiftCentihours(shift, getCurrentTime());
  const overtime = getOvertime(database, shift.id, centihours);
  const line: PayrollLine = {
    sourceType: "shift",
    sourceId: shift.id,
    workerId: shift.workerId,
    workerName,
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

/**
 * Returns the approved hours, of any date, that payroll has not received. A deleted shift is taken
 * back. An unlocked shift stays as it was exported until it is approved again.
 */
export function listUnexportedShiftLines(context: OfficeContext): PayrollLine[] {
  const { database } = context;
  // The last export settled every shift except those dated after it and those changed since.
  const { toDate = "", lastHistoryEntryId = 0 } = findLastExport(database) ?? {};
  const changedShiftIds = database
    .select({ id: historyEntries.entityId })
    .from(historyEntries)
    .where(
      and(
        gt(historyEntries.id, lastHistoryEntryId),
        eq(historyEntries.entity, SHIFT_ENTITY_KEY.name),
      ),
    );
  const unsettledShiftIds = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(gt(shifts.workDate, toDate))
    .unionAll(changedShiftIds);

  const rows = database
    .select({ shift: shifts, workerName: workers.displayName })
    .from(shifts)
    .innerJoin(workers, eq(workers.id, shifts.workerId))
    .where(inArray(shifts.id, unsettledShiftIds))
    .orderBy(shifts.startAt)
    .all();
  const unapprovedIds = new Set(
    rows.filter(({ shift }) => shift.approvedAt === null).map(({ shift }) => shift.id),
  );
  const exportedLines = listLinesWhere(
    database,
    and(eq(payrollLines.sourceType, "shift"), inArray(payrollLines.sourceId, unsettledShiftIds)),
  );
  const payableLines = rows.flatMap((row) => listPayableLines(context, row.shift, row.workerName));
  return listLineDifferences(payableLines, exportedLines).filter(
    (line) => !unapprovedIds.has(line.sourceId),
  );
}

import { isDeepStrictEqual } from "node:util";

import { formatHours, getShiftCentihours } from "@utebook/domain/hours";
import { NO_OVERTIME, type Overtime, sumOvertime } from "@utebook/domain/overtime";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineUpsert } from "../database/statements";
import { OFFICE_SOURCE } from "../history/service";
import { createFieldError, requireRow } from "../http/errors";
import { findShift, recordShiftAction } from "./shiftStore";
import { shiftOvertime } from "./tables";

const upsertOvertime = defineUpsert(shiftOvertime, [shiftOvertime.shiftId]);

const findOvertimeRow = defineFind(shiftOvertime, [shiftOvertime.shiftId]);

/**
 * Returns the overtime of a shift that now lasts `centihours`. Time removed since the marking comes
 * off double time first, then time and a half, so a correction never turns ordinary hours into overtime.
 */
export function getOvertime(database: Database, shiftId: string, centihours: number): Overtime {
  const row = findOvertimeRow(database, shiftId);
  if (!row) {
    return NO_OVERTIME;
  }
  const removedCentihours = Math.max(0, row.shiftCentihours - centihours);
  const totalCentihours = Math.max(0, sumOvertime(row) - removedCentihours);
  const timeAndAHalfCentihours = Math.min(row.timeAndAHalfCentihours, totalCentihours);
  return { timeAndAHalfCentihours, doubleTimeCentihours: totalCentihours - timeAndAHalfCentihours };
}

/** Replaces the overtime of every given shift, or of none of them. */
export function markOvertime(context: OfficeContext, entries: (Overtime & { id: string })[]): void {
  const { database } = context;
  runInTransaction(database, () => {
    for (const [index, { id, ...overtime }] of entries.entries()) {
      const fieldName = `shifts.${index}.timeAndAHalfCentihours`;
      const shift = requireRow(findShift(database, id), "shift");
      if (shift.endAt === null) {
        throw createFieldError(fieldName, "This shift is still running.");
      }
      const shiftCentihours = getShiftCentihours(shift, shift.endAt);
      if (sumOvertime(overtime) > shiftCentihours) {
        throw createFieldError(fieldName, `The shift is only ${formatHours(shiftCentihours)}.`);
      }
      if (!isDeepStrictEqual(overtime, getOvertime(database, id, shiftCentihours))) {
        upsertOvertime(database, { shiftId: id, shiftCentihours, ...overtime });
        recordShiftAction(context, { ...shift, overtime }, "overtimeMarked", OFFICE_SOURCE);
      }
    }
  });
}

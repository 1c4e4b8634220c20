import { and, eq, inArray, max, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { historyEntries } from "../history/tables";
import { officeChangeSchema, type Shift } from "./schemas";
import { SHIFT_ENTITY_KEY, toShift } from "./shiftStore";
import { shifts } from "./tables";

// One statement, because a push reads back every shift that it saves.
const getShiftRecordStatement = defineStatement((database) => {
  const lastEditId = database
    .select({ id: max(historyEntries.id) })
    .from(historyEntries)
    .where(
      and(
        eq(historyEntries.entity, SHIFT_ENTITY_KEY.name),
        eq(historyEntries.entityId, shifts.id),
        inArray(historyEntries.action, officeChangeSchema.shape.action.options),
      ),
    );
  return database
    .select({
      shift: shifts,
      officeChange: { action: historyEntries.action, reason: historyEntries.reason },
    })
    .from(shifts)
    .leftJoin(
      historyEntries,
      and(eq(historyEntries.id, lastEditId), eq(historyEntries.isReasonShared, true)),
    )
    .where(eq(shifts.id, sql.placeholder("shiftId")))
    .prepare();
});

/** Returns a shift as its worker's phone receives it. */
export function findShiftRecord(database: Database, shiftId: string): Shift | undefined {
  const row = getShiftRecordStatement(database).get({ shiftId });
  if (!row) {
    return undefined;
  }
  const shift = toShift(row.shift);
  return row.officeChange
    ? { ...shift, officeChange: officeChangeSchema.parse(row.officeChange) }
    : shift;
}

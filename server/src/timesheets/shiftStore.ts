import { addDays, type LocalDate } from "@utebook/domain/localDate";
import type { Overtime } from "@utebook/domain/overtime";
import { areIntervalsOverlapping, getShiftState } from "@utebook/domain/shiftRules";
import { and, between, eq, sql } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { defineFind, defineStatement, defineUpsert } from "../database/statements";
import { appendHistoryEntry, type ChangeSource, OFFICE_SOURCE } from "../history/service";
import type { EntityKey } from "../sync/entityDefinition";
import { publishState, type RecordReference } from "../sync/recordVersions";
import type { Shift, ShiftAction } from "./schemas";
import { type ShiftRow, shifts } from "./tables";

export const SHIFT_ENTITY_KEY: EntityKey = { name: "shift", isShared: false };

const upsertShift = defineUpsert(shifts, [shifts.id]);

export const findShift = defineFind(shifts, [shifts.id]);

const getWorkerShiftsStatement = defineStatement((database) =>
  database
    .select()
    .from(shifts)
    .where(
      and(
        eq(shifts.workerId, sql.placeholder("workerId")),
        between(shifts.workDate, sql.placeholder("fromDate"), sql.placeholder("toDate")),
      ),
    )
    .orderBy(shifts.startAt)
    .prepare(),
);

export function toShift(row: ShiftRow): Shift {
  const locked = row.approvedAt !== null || row.invoiceId !== null;
  return { state: getShiftState(row), locked, ...row };
}

export function getShiftReference(shift: ShiftRow): RecordReference {
  return { entity: SHIFT_ENTITY_KEY, entityId: shift.id, ownerWorkerId: shift.workerId };
}

/** Returns a worker's shifts in start order. Both dates are inclusive. */
export function listWorkerShifts(
  database: Database,
  filter: { workerId: string; fromDate: LocalDate; toDate: LocalDate },
): ShiftRow[] {
  return getWorkerShiftsStatement(database).all(filter);
}

/** Returns the same worker's other shifts that overlap `shift`, on any job. */
export function listOverlappingShifts(database: Database, shift: ShiftRow): ShiftRow[] {
  return listWorkerShifts(database, {
    workerId: shift.workerId,
    fromDate: addDays(shift.workDate, -1),
    toDate: addDays(shift.workDate, 1),
  }).filter((other) => other.id !== shift.id && areIntervalsOverlapping(shift, other));
}

export function listJobShifts(database: Database, jobId: string): ShiftRow[] {
  return database
    .select()
    .from(shifts)
    .where(eq(shifts.jobId, jobId))
    .orderBy(shifts.startAt)
    .all();
}

export function recordShiftAction(
  context: OfficeContext,
  shift: ShiftRow & { overtime?: Overtime },
  action: ShiftAction,
  source: ChangeSource,
): void {
  const entity = SHIFT_ENTITY_KEY.name;
  appendHistoryEntry(context, { entity, entityId: shift.id, action, snapshot: shift, ...source });
}

/** Adds or edits a shift. The caller publishes the change. */
export function saveShift(context: OfficeContext, shift: ShiftRow, source: ChangeSource): void {
  const previousShift = findShift(context.database, shift.id);
  upsertShift(context.database, shift);
  recordShiftAction(context, shift, previousShift ? "edited" : "added", source);
  context.events.emit("workDayChanged", shift);
  if (previousShift && previousShift.workDate !== shift.workDate) {
    context.events.emit("workDayChanged", previousShift);
  }
}

/** Deletes a shift; its history keeps the last state. The caller publishes the change. */
export function deleteShift(context: OfficeContext, shift: ShiftRow, source: ChangeSource): void {
  context.database.delete(shifts).where(eq(shifts.id, shift.id)).run();
  recordShiftAction(context, shift, "deleted", source);
  context.events.emit("workDayChanged", shift);
}

/** Saves and publishes an office change that leaves the worker's times as they were. */
export function saveShiftState(context: OfficeContext, shift: ShiftRow, action: ShiftAction): void {
  upsertShift(context.database, shift);
  recordShiftAction(context, shift, action, OFFICE_SOURCE);
  publishState(context.database, getShiftReference(shift));
}

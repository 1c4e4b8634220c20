import { getBreakMinutes } from "@utebook/domain/hours";
import type { LocalDate } from "@utebook/domain/localDate";
import { sumShiftCentihours } from "@utebook/domain/shiftRules";
import { and, between, eq, sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "../database/database";
import { historyEntries, type HistoryEntry } from "../history/tables";
import { getJob } from "../jobs/store";
import {
  overtimeSchema,
  shiftActionSchema,
  type ShiftHistoryEntry,
  shiftPayloadSchema,
} from "./schemas";
import { findShift, SHIFT_ENTITY_KEY } from "./shiftStore";

const IS_SHIFT_ENTRY = eq(historyEntries.entity, SHIFT_ENTITY_KEY.name);

const snapshotSchema = shiftPayloadSchema.extend({
  workerId: z.string(),
  approvedPayRateCents: z.number().nullable(),
  overtime: overtimeSchema.optional(),
});

function toShiftHistoryEntry(database: Database, entry: HistoryEntry): ShiftHistoryEntry {
  const shift = snapshotSchema.parse(entry.snapshot);
  const job = getJob(database, shift.jobId);
  return {
    ...entry,
    ...shift,
    shiftId: entry.entityId,
    action: shiftActionSchema.parse(entry.action),
    jobNumber: job.number,
    customerName: job.customerName,
    breakMinutes: getBreakMinutes(shift, entry.recordedAt),
    centihours: sumShiftCentihours([shift], entry.recordedAt),
  };
}

/** Returns the oldest entry first. A deleted shift keeps its history. */
export function listShiftHistory(database: Database, shiftId: string): ShiftHistoryEntry[] {
  return database
    .select()
    .from(historyEntries)
    .where(and(IS_SHIFT_ENTRY, eq(historyEntries.entityId, shiftId)))
    .orderBy(historyEntries.id)
    .all()
    .map((entry) => toShiftHistoryEntry(database, entry));
}

/** Returns the last entry of each shift that is still deleted. Both dates are inclusive. */
export function listDeletedShifts(
  database: Database,
  fromDate: LocalDate,
  toDate: LocalDate,
): ShiftHistoryEntry[] {
  const workDate = sql`${historyEntries.snapshot} ->> 'workDate'`;
  const entries = database
    .select()
    .from(historyEntries)
    .where(
      and(
        IS_SHIFT_ENTRY,
        eq(historyEntries.action, "deleted"),
        between(workDate, fromDate, toDate),
      ),
    )
    .orderBy(historyEntries.id)
    .all();
  // A conflict resolved with the phone's version restores a voided shift, which can be voided again.
  const lastEntries = new Map(entries.map((entry) => [entry.entityId, entry]));
  return [...lastEntries.values()]
    .filter((entry) => !findShift(database, entry.entityId))
    .map((entry) => toShiftHistoryEntry(database, entry));
}

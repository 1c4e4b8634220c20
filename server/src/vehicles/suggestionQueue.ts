import { and, desc, eq, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { tripSuggestionQueue, type WorkDay } from "./tables";

const BATCH_SIZE = 50;

const getInsertStatement = defineStatement((database) =>
  database
    .insert(tripSuggestionQueue)
    .values({ workerId: sql.placeholder("workerId"), workDate: sql.placeholder("workDate") })
    .onConflictDoNothing()
    .prepare(),
);

const getBatchStatement = defineStatement((database) =>
  database
    .select()
    .from(tripSuggestionQueue)
    .orderBy(desc(tripSuggestionQueue.workDate))
    .limit(BATCH_SIZE)
    .prepare(),
);

const getDeleteStatement = defineStatement((database) =>
  database
    .delete(tripSuggestionQueue)
    .where(
      and(
        eq(tripSuggestionQueue.workerId, sql.placeholder("workerId")),
        eq(tripSuggestionQueue.workDate, sql.placeholder("workDate")),
      ),
    )
    .prepare(),
);

/** Runs inside `POST /sync` for every shift, so it does nothing but one prepared insert. */
export function enqueueWorkDay(database: Database, workDay: WorkDay): void {
  getInsertStatement(database).run(workDay);
}

/** Returns the next batch of days, latest first. */
export function listQueuedWorkDays(database: Database): WorkDay[] {
  return getBatchStatement(database).all();
}

export function dequeueWorkDay(database: Database, workDay: WorkDay): void {
  getDeleteStatement(database).run(workDay);
}

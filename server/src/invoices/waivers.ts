import { eq, inArray, sql } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineStatement } from "../database/statements";
import { waivers } from "./tables";

const getWaiverStatement = defineStatement((database) =>
  database
    .select()
    .from(waivers)
    .where(eq(waivers.sourceId, sql.placeholder("sourceId")))
    .prepare(),
);

export function isWaived(database: Database, sourceId: string): boolean {
  return getWaiverStatement(database).get({ sourceId }) !== undefined;
}

export function addWaivers(database: Database, sourceIds: string[]): void {
  database
    .insert(waivers)
    .values(sourceIds.map((sourceId) => ({ sourceId })))
    .onConflictDoNothing()
    .run();
}

export function removeWaivers(database: Database, sourceIds: string[]): void {
  database.delete(waivers).where(inArray(waivers.sourceId, sourceIds)).run();
}

import { inArray } from "drizzle-orm";

import type { Database } from "../database/database";
import { defineFind } from "../database/statements";
import { waivers } from "./tables";

const findWaiver = defineFind(waivers, [waivers.sourceId]);

export function isWaived(database: Database, sourceId: string): boolean {
  return findWaiver(database, sourceId) !== undefined;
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

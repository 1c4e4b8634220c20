import { randomUUID } from "node:crypto";

import { isNull } from "drizzle-orm";
import { z } from "zod";

import { type Database, runInTransaction } from "../database/database";
import { defineFind, defineStatement } from "../database/statements";
import { RequestError } from "../http/errors";
import { getLastSequence } from "./recordVersions";
import { epochs } from "./tables";

export const positionSchema = z
  .string()
  .regex(/^[0-9a-f-]{36}:\d{1,15}$/)
  .describe("A point in the office’s history, as `epochId:sequence`.");

const getOpenEpochStatement = defineStatement((database) =>
  database.select().from(epochs).where(isNull(epochs.lastSequence)).prepare(),
);

const findEpoch = defineFind(epochs, [epochs.id]);

/** Closes the current epoch and opens another. It runs at every start and after a restore. */
export function openEpoch(database: Database): void {
  runInTransaction(database, () => {
    const lastSequence = getLastSequence(database);
    database.update(epochs).set({ lastSequence }).where(isNull(epochs.lastSequence)).run();
    database.insert(epochs).values({ id: randomUUID() }).run();
  });
}

export function getPosition(database: Database): string {
  const epoch = getOpenEpochStatement(database).get();
  if (!epoch) {
    throw new Error("getPosition requires an open epoch: call openEpoch first");
  }
  return `${epoch.id}:${getLastSequence(database)}`;
}

/** Refuses a position that this database never reached, which means that a backup was restored. */
export function requireKnownPosition(database: Database, position: string | undefined): void {
  if (position === undefined) {
    return;
  }
  const [epochId = "", sequence] = position.split(":");
  const epoch = findEpoch(database, epochId);
  if (!epoch || Number(sequence) > (epoch.lastSequence ?? getLastSequence(database))) {
    throw new RequestError(409, { code: "restored", message: "The office restored a backup." });
  }
}

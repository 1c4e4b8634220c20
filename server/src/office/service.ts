import { randomUUID } from "node:crypto";

import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { RequestError, requireRow } from "../http/errors";
import { createTextSchema } from "../http/schemas";
import { hashPassword } from "./password";
import { office, type OfficeRow } from "./tables";

export const setupInputSchema = z.object({
  businessName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter your business name."),
  computerName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name for this computer."),
  password: z
    .string()
    .min(10, "Use 10 characters or more.")
    .max(200, "Use 200 characters or fewer."),
});

export function findOffice(database: Database): OfficeRow | undefined {
  return database.select().from(office).get();
}

export function getOffice(database: Database): OfficeRow {
  return requireRow(findOffice(database), "business");
}

export async function setUpOffice(
  { database, events }: OfficeContext,
  { password, ...names }: z.infer<typeof setupInputSchema>,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  runInTransaction(database, () => {
    if (findOffice(database)) {
      const message = "Utebook Office is already set up. Sign in instead.";
      throw new RequestError(409, { code: "alreadySetUp", message });
    }
    database
      .insert(office)
      .values({ computerId: randomUUID(), passwordHash, ...names })
      .run();
    events.emit("officeSetUp");
  });
}

import { randomUUID } from "node:crypto";

import { MAX_NAME_LENGTH } from "@utebook/domain/limits";
import { z } from "zod";

import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError, requireRow } from "../http/errors";
import { createTextSchema } from "../http/schemas";
import { createCredentials, verifyPassword } from "./password";
import { office, type OfficeRow } from "./tables";

const passwordSchema = z
  .string()
  .min(10, "Use 10 characters or more.")
  .max(200, "Use 200 characters or fewer.");

export const officeNamesSchema = z.object({
  businessName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter your business name."),
  computerName: createTextSchema(MAX_NAME_LENGTH).min(1, "Enter a name for this computer."),
});

export const setupInputSchema = officeNamesSchema.extend({ password: passwordSchema });

export const passwordChangeSchema = z.object({
  currentPassword: z.string(),
  newPassword: passwordSchema,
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
  const credentials = await createCredentials(password);
  runInTransaction(database, () => {
    if (findOffice(database)) {
      const message = "Utebook Office is already set up. Sign in instead.";
      throw new RequestError(409, { code: "alreadySetUp", message });
    }
    database
      .insert(office)
      .values({ computerId: randomUUID(), ...credentials, ...names })
      .run();
    events.emit("officeSetUp");
  });
}

export function renameOffice(database: Database, names: z.infer<typeof officeNamesSchema>): void {
  database.update(office).set(names).run();
}

export async function changePassword(
  database: Database,
  { currentPassword, newPassword }: z.infer<typeof passwordChangeSchema>,
): Promise<void> {
  if (!(await verifyPassword(currentPassword, getOffice(database).passwordHash))) {
    throw createFieldError("currentPassword", "That password isn’t right.");
  }
  const credentials = await createCredentials(newPassword);
  database.update(office).set(credentials).run();
}

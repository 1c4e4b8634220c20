import { randomUUID } from "node:crypto";

import { requestBackup } from "../backups/backupRequest";
import type { OfficeContext } from "../context";
import { type Database, runInTransaction } from "../database/database";
import { createFieldError, RequestError, requireRow } from "../http/errors";
import { createCredentials, verifyPassword } from "./password";
import type { OfficeNames, PasswordChange, SetupInput } from "./schemas";
import { office, type OfficeRow } from "./tables";

export function findOffice(database: Database): OfficeRow | undefined {
  return database.select().from(office).get();
}

export function getOffice(database: Database): OfficeRow {
  return requireRow(findOffice(database), "business");
}

export async function setUpOffice(
  { database, events }: OfficeContext,
  { password, ...names }: SetupInput,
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

export function renameOffice(database: Database, names: OfficeNames): void {
  database.update(office).set(names).run();
}

/** Replaces the owner's password and requests a backup, because the new one opens no earlier backup. */
export async function changePassword(
  context: OfficeContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const { database } = context;
  if (!(await verifyPassword(currentPassword, getOffice(database).passwordHash))) {
    throw createFieldError("currentPassword", "That password isn’t right.");
  }
  const credentials = await createCredentials(newPassword);
  requestBackup(context);
  database.update(office).set(credentials).run();
}

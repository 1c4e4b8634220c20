import { requestBackup } from "../backups/backupRequest";
import type { OfficeContext } from "../context";
import { runInTransaction } from "../database/database";
import { createCredentials } from "../office/password";
import { office } from "../office/tables";
import { sessions } from "./tables";

/** Replaces the owner's password, ends every console session and requests a backup. */
export async function resetPassword(context: OfficeContext, password: string): Promise<void> {
  const { database } = context;
  const credentials = await createCredentials(password);
  runInTransaction(database, () => {
    database.update(office).set(credentials).run();
    database.delete(sessions).run();
  });
  requestBackup(context);
}

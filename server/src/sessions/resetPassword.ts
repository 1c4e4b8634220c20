import { type Database, runInTransaction } from "../database/database";
import { createCredentials } from "../office/password";
import { office } from "../office/tables";
import { sessions } from "./tables";

/** Replaces the owner's password and ends every console session. Phones stay paired. */
export async function resetPassword(database: Database, password: string): Promise<void> {
  const credentials = await createCredentials(password);
  runInTransaction(database, () => {
    database.update(office).set(credentials).run();
    database.delete(sessions).run();
  });
}

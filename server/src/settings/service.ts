import { max } from "drizzle-orm";

import { type Database, runInTransaction } from "../database/database";
import { createFieldError, requireRow } from "../http/errors";
import { invoices } from "../invoices/tables";
import { getOffice, renameOffice } from "../office/service";
import type { Settings } from "./schemas";
import { settings } from "./tables";

export function createDefaultSettings(database: Database): void {
  database.insert(settings).values({}).run();
}

export function getSettings(database: Database): Settings {
  const { businessName, computerName } = getOffice(database);
  const row = requireRow(database.select().from(settings).get(), "business");
  return { ...row, businessName, computerName };
}

function requireUnusedInvoiceNumber(database: Database, nextInvoiceNumber: number): void {
  const lastNumber =
    database
      .select({ value: max(invoices.number) })
      .from(invoices)
      .get()?.value ?? 0;
  if (nextInvoiceNumber <= lastNumber) {
    const message = `Invoice ${lastNumber} already exists. Enter ${lastNumber + 1} or higher.`;
    throw createFieldError("nextInvoiceNumber", message);
  }
}

function requireCompleteBankAccount({ bsb, accountNumber }: Settings): void {
  if (bsb === "" && accountNumber !== "") {
    throw createFieldError("bsb", "Enter the BSB for this account.");
  }
  if (bsb !== "" && accountNumber === "") {
    throw createFieldError("accountNumber", "Enter the account number for this BSB.");
  }
}

export function updateSettings(database: Database, changes: Partial<Settings>): Settings {
  const nextSettings = { ...getSettings(database), ...changes };
  requireCompleteBankAccount(nextSettings);
  requireUnusedInvoiceNumber(database, nextSettings.nextInvoiceNumber);
  const { businessName, computerName, ...row } = nextSettings;
  runInTransaction(database, () => {
    renameOffice(database, { businessName, computerName });
    database.update(settings).set(row).run();
  });
  return nextSettings;
}

import { randomUUID } from "node:crypto";

import { getAccountLastDigits } from "@utebook/domain/bankAccount";
import { NEW_BSB_MESSAGE } from "@utebook/domain/personalDetailRules";
import { eq } from "drizzle-orm";

import type { OfficeContext } from "../context";
import type { Database } from "../database/database";
import { defineUpsert } from "../database/statements";
import { OFFICE_SOURCE } from "../history/service";
import { createFieldError, requireRow } from "../http/errors";
import { RejectionError } from "../sync/entityDefinition";
import { appendDetailHistory, type DetailGroup, saveDetails } from "./detailGroup";
import { decryptText, encryptText } from "./encryption";
import {
  type BankAccount,
  type BankAccountPayload,
  bankAccountPayloadSchema,
  bankAccountSchema,
} from "./schemas";
import { type BankAccountRow, bankAccounts } from "./tables";

const upsertBankAccount = defineUpsert(bankAccounts, [bankAccounts.id]);

export function findBankAccount(database: Database, workerId: string): BankAccountRow | undefined {
  return database.select().from(bankAccounts).where(eq(bankAccounts.id, workerId)).get();
}

/** A masked payload keeps the stored number, and is refused unless it refers to that number. */
function resolveNumber(
  context: OfficeContext,
  workerId: string,
  { accountNumber, numberId, bsb }: BankAccountPayload,
): Pick<BankAccountRow, "encryptedNumber" | "lastDigits"> {
  if (accountNumber !== undefined) {
    return {
      encryptedNumber: encryptText(context.encryptionKey, workerId, accountNumber),
      lastDigits: getAccountLastDigits(accountNumber),
    };
  }
  const stored = findBankAccount(context.database, workerId);
  if (stored?.numberId !== numberId || stored.bsb !== bsb) {
    const message = "The office doesn’t have this account number. Enter it again.";
    throw new RejectionError("numberRequired", message);
  }
  return { encryptedNumber: stored.encryptedNumber, lastDigits: stored.lastDigits };
}

export const bankAccountGroup: DetailGroup<BankAccount, BankAccountPayload> = {
  name: "bankAccount",
  recordSchema: bankAccountSchema,
  payloadSchema: bankAccountPayloadSchema,
  findRow: findBankAccount,
  saveRow(context, workerId, payload, source) {
    const storedChangeId = findBankAccount(context.database, workerId)?.unacknowledgedChangeId;
    upsertBankAccount(context.database, {
      ...resolveNumber(context, workerId, payload),
      id: workerId,
      accountName: payload.accountName,
      bsb: payload.bsb,
      numberId: payload.numberId,
      unacknowledgedChangeId: source.actor === "worker" ? randomUUID() : (storedChangeId ?? null),
      updatedAt: context.getCurrentTime(),
    });
  },
};

export function saveOfficeBankAccount(
  context: OfficeContext,
  workerId: string,
  fields: Omit<BankAccountPayload, "numberId">,
): void {
  const stored = findBankAccount(context.database, workerId);
  const storedNumberId = stored?.bsb === fields.bsb ? stored.numberId : undefined;
  const numberId = fields.accountNumber === undefined ? storedNumberId : randomUUID();
  if (numberId === undefined) {
    throw createFieldError("accountNumber", NEW_BSB_MESSAGE);
  }
  saveDetails(context, bankAccountGroup, { workerId, payload: { ...fields, numberId } });
}

/** Returns the whole account number, and records in the worker's history that it was shown. */
export function revealAccountNumber(context: OfficeContext, workerId: string): string {
  const row = requireRow(findBankAccount(context.database, workerId), "bank account");
  const accountNumber = decryptText(context.encryptionKey, workerId, row.encryptedNumber);
  appendDetailHistory(context, bankAccountGroup, {
    workerId,
    action: "revealed",
    source: OFFICE_SOURCE,
  });
  return accountNumber;
}

import { randomUUID } from "node:crypto";

import { getAccountLastDigits } from "@utebook/domain/bankAccount";
import { NEW_BSB_MESSAGE } from "@utebook/domain/personalDetailRules";

import type { OfficeContext } from "../context";
import { defineFind, defineUpsert } from "../database/statements";
import { createFieldError } from "../http/errors";
import { RejectionError } from "../sync/entityDefinition";
import { type DetailGroup, saveDetails } from "./detailGroup";
import { encryptText } from "./encryption";
import {
  type BankAccount,
  type BankAccountPayload,
  bankAccountPayloadSchema,
  bankAccountSchema,
} from "./schemas";
import { type BankAccountRow, bankAccounts } from "./tables";

const upsertBankAccount = defineUpsert(bankAccounts, [bankAccounts.id]);

export const findBankAccount = defineFind(bankAccounts, [bankAccounts.id]);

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
  const storedAccount = findBankAccount(context.database, workerId);
  if (storedAccount?.numberId !== numberId || storedAccount.bsb !== bsb) {
    const message = "The office doesn’t have this account number. Enter it again.";
    throw new RejectionError("numberRequired", message);
  }
  return { encryptedNumber: storedAccount.encryptedNumber, lastDigits: storedAccount.lastDigits };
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
  const storedAccount = findBankAccount(context.database, workerId);
  const storedNumberId = storedAccount?.bsb === fields.bsb ? storedAccount.numberId : undefined;
  const numberId = fields.accountNumber === undefined ? storedNumberId : randomUUID();
  if (numberId === undefined) {
    throw createFieldError("accountNumber", NEW_BSB_MESSAGE);
  }
  saveDetails(context, bankAccountGroup, { workerId, payload: { ...fields, numberId } });
}

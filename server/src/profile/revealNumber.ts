import type { OfficeContext } from "../context";
import { OFFICE_SOURCE } from "../history/service";
import { requireRow } from "../http/errors";
import { bankAccountGroup, findBankAccount } from "./bankAccount";
import { appendDetailHistory } from "./detailGroup";
import { decryptText } from "./encryption";
import { findTaxDetails, taxDetailsGroup } from "./taxDetails";

const ENCRYPTED_FIELDS = {
  tfn: { group: taxDetailsGroup, findRow: findTaxDetails, label: "tax file number" },
  accountNumber: { group: bankAccountGroup, findRow: findBankAccount, label: "bank account" },
};

/** Returns the decrypted number, and records in the worker's history that it was revealed. */
export function revealNumber(
  context: OfficeContext,
  workerId: string,
  fieldName: keyof typeof ENCRYPTED_FIELDS,
): string {
  const { group, findRow, label } = ENCRYPTED_FIELDS[fieldName];
  const { encryptedNumber } = requireRow(findRow(context.database, workerId), label);
  const number = decryptText(context.encryptionKey, workerId, encryptedNumber);
  appendDetailHistory(context, group, { workerId, action: "revealed", source: OFFICE_SOURCE });
  return number;
}
